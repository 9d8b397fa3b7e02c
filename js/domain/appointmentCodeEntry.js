import {parseDeepLink} from './parseDeepLink';

const CODE_LENGTH = 6;
const SEPARATORS = /[\s\u200b\u2010-\u2015-]/g;
const LOOK_ALIKE_CHARACTERS = /[01ILO]/;

/** Returns the code in an appointment link, or null when `url` is anything else. */
export function parseAppointmentLink(url) {
  const link = parseDeepLink(url.trim());
  return link?.kind === 'appointmentCode' ? link.value : null;
}

/**
 * Parses a typed code or a pasted link. Returns `{code}`, or `{error}` with a `validation` key.
 * Text that cannot be a code never reaches the server, where it would count toward the lockout.
 */
export function parseAppointmentCode(text) {
  const code = (parseAppointmentLink(text) ?? text).replace(SEPARATORS, '').toUpperCase();
  if (/[^A-Z0-9]/.test(code)) {
    return {error: 'codeCharacters'};
  }
  if (LOOK_ALIKE_CHARACTERS.test(code)) {
    return {error: 'codeLookAlike'};
  }
  return code.length === CODE_LENGTH ? {code} : {error: 'codeLength'};
}
