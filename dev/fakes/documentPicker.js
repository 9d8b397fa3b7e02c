/** `setNextFile({name, text})` sets what the user selects next. Without it, the user cancels. */
export function createFakeDocumentPicker() {
  let nextFile = null;
  return {
    setNextFile(file) {
      nextFile = file;
    },
    async selectTextFile({maxByteCount}) {
      const file = nextFile;
      nextFile = null;
      if (file && new Blob([file.text]).size > maxByteCount) {
        throw Object.assign(new Error(`The document exceeds ${maxByteCount} bytes.`), {code: 'document_too_large'});
      }
      return file;
    },
  };
}
