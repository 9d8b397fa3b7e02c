import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';

const COPY_FILE_NAME = 'document';

function assertByteCount(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    const message = `The document has ${byteCount} bytes, and maxByteCount is ${maxByteCount}.`;
    throw Object.assign(new Error(message), {code: 'document_too_large'});
  }
}

/** Resolves with null when the user cancels. */
async function pickDocument() {
  try {
    // No type filter: Android providers often report a JSON file as application/octet-stream.
    const [selection] = await pick({mode: 'import'});
    return selection;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  /**
   * Resolves with `{name, text}`, or with null when the user cancels. Rejects with the code `document_too_large` or
   * `document_unreadable`. For invalid UTF-8, `text` is empty on iOS and contains U+FFFD on Android.
   */
  async selectTextFile({maxByteCount}) {
    const {fs} = ReactNativeBlobUtil;
    const selection = await pickDocument();
    if (!selection) {
      return null;
    }
    assertByteCount(selection.size ?? 0, maxByteCount);
    const [copy] = await keepLocalCopy({
      files: [{uri: selection.uri, fileName: COPY_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw Object.assign(new Error(copy.copyError), {code: 'document_unreadable'});
    }
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    try {
      // A provider may not report `size`.
      assertByteCount((await fs.stat(path)).size, maxByteCount);
      return {name: selection.name, text: (await fs.readFile(path, 'utf8')) ?? ''};
    } finally {
      // `keepLocalCopy` creates one directory for each call.
      await fs.unlink(path.slice(0, path.lastIndexOf('/')));
    }
  },
};
