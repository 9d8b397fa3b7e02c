const LINK_PATTERNS = {
  signIn: /^semblante:\/\/auth\/?\?token=([\w.-]+)/i,
  appointmentCode: /^semblante:\/\/code\/([a-z0-9]+)/i,
};

/** Returns `{kind, value}`, or null when `url` is not a link of the app. */
export function parseDeepLink(url) {
  for (const [kind, pattern] of Object.entries(LINK_PATTERNS)) {
    const match = pattern.exec(url);
    if (match) {
      return {kind, value: match[1]};
    }
  }
  return null;
}
