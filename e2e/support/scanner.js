/** Shows `code`, which is `{format, value}`, to the fake camera for `frameCount` frames, once the camera runs. */
export async function showCode(page, code, frameCount = 1) {
  await page.waitForFunction(() => window.services.scanner.camera);
  await page.evaluate(
    (codes) => codes.forEach((frameCode) => window.services.scanner.emitCode(frameCode)),
    Array(frameCount).fill(code),
  );
}

/** `status` is `granted`, `denied` or `unavailable`. */
export function setCameraAccess(page, status) {
  return page.evaluate((newStatus) => window.services.scanner.setAccess(newStatus), status);
}
