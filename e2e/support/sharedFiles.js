/** Waits until the share sheet has received its file number `index`, and returns `{fileName, mimeType, bytes}`. */
export async function readSharedFile(page, index = 0) {
  const handle = await page.waitForFunction((fileIndex) => window.services.exportFiles.sharedFiles[fileIndex], index);
  const {fileName, mimeType, content, encoding} = await handle.jsonValue();
  return {fileName, mimeType, bytes: Buffer.from(content, encoding)};
}
