/** Sets the result of every later system prompt. See js/native/biometrics.js. */
export function setPromptResult(page, result) {
  return page.evaluate((value) => window.services.biometrics.setResult(value), result);
}

/** Profile must be open. */
export async function enableAppLock(page, label) {
  await page.getByRole('switch', {name: label}).click();
  await page.getByRole('switch', {name: label, checked: true}).waitFor();
}

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Puts the app in the background for `durationMs` of the device's clock. */
export async function leaveAndReturn(page, durationMs) {
  await setVisibilityState(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + durationMs);
  await setVisibilityState(page, 'visible');
}
