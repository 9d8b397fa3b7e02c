import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {v4 as createUuid} from 'uuid';
import {ApiError} from '../api/ApiError';

const DOWNLOAD_TIMEOUT_MS = 30000;
// On Android, `Share.open` resolves when the user selects an app, which is before that app has read the file.
export const SHARED_FILE_RETENTION_MS = 10 * 60 * 1000;

async function removePath(path) {
  // On Android, `unlink` rejects for a missing path.
  if (await ReactNativeBlobUtil.fs.exists(path)) {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}

/**
 * Temporary files that leave the app through the share sheet. A file is `{uri, fileName, mimeType, directory}`.
 * `fileName` is what the recipient sees. It becomes part of a URI, so it must contain only URI-safe ASCII.
 */
export function createExportFiles() {
  const {fs} = ReactNativeBlobUtil;
  // The file provider of react-native-share can expose the cache directory, and no backup includes it.
  const rootDirectory = `${fs.dirs.CacheDir}/exports`;
  const sharedFiles = new WeakSet();

  /** Calls `writeContent(path)`, and removes the partial file when that rejects. */
  async function createFile({fileName, mimeType}, writeContent) {
    const directory = `${rootDirectory}/${createUuid()}`;
    const path = `${directory}/${fileName}`;
    try {
      await writeContent(path);
    } catch (error) {
      await removePath(directory);
      throw error;
    }
    return {uri: `file://${path}`, fileName, mimeType, directory};
  }

  return {
    /** `encoding` is `utf8` or `base64`, and describes `content`. */
    writeFile: ({content, encoding, ...description}) =>
      createFile(description, (path) => fs.writeFile(path, content, encoding)),

    /** Streams a GET response to disk. Rejects with an ApiError unless the status is 200. */
    downloadFile: ({url, headers, ...description}) =>
      createFile(description, async (path) => {
        const response = await ReactNativeBlobUtil.config({path, timeout: DOWNLOAD_TIMEOUT_MS})
          .fetch('GET', url, headers)
          .catch(({message}) => Promise.reject(new ApiError({code: 'network', message})));
        const {status} = response.info();
        if (status !== 200) {
          throw new ApiError({code: 'unknown', status, message: `The download returned the status ${status}.`});
        }
      }),

    /** Opens the share sheet. It also resolves when the user cancels. */
    async shareFile(file) {
      sharedFiles.add(file);
      await Share.open({url: file.uri, type: file.mimeType, failOnCancel: false});
    },

    /** Removes `file` now, or after SHARED_FILE_RETENTION_MS when it was shared. `removeAllFiles` covers a failure. */
    removeFile(file) {
      const delayMs = sharedFiles.has(file) ? SHARED_FILE_RETENTION_MS : 0;
      setTimeout(() => removePath(file.directory).catch(() => {}), delayMs);
    },

    removeAllFiles: () => removePath(rootDirectory),
  };
}
