import {AxiosHeaders} from 'axios';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {v4 as createUuid} from 'uuid';
import {convertToApiError} from '../api/ApiError';

export const DOWNLOAD_IDLE_TIMEOUT_MS = 30000;
// On Android, `Share.open` resolves when the user selects an app, which is before that app has read the file.
export const SHARED_FILE_RETENTION_MS = 10 * 60 * 1000;

async function removePath(path) {
  // On Android, `unlink` rejects for a missing path.
  if (await ReactNativeBlobUtil.fs.exists(path)) {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}

/** On Android the library's `timeout` does not cover reading a file response, so a stalled one would never end. */
function cancelWhenIdle(task) {
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => task.cancel(), DOWNLOAD_IDLE_TIMEOUT_MS);
  }
  restartTimer();
  task.progress(restartTimer);
  return task.finally(() => clearTimeout(timer));
}

async function downloadToPath(path, url, headers) {
  const response = await cancelWhenIdle(ReactNativeBlobUtil.config({path}).fetch('GET', url, headers)).catch(
    ({message}) => Promise.reject(convertToApiError({message})),
  );
  const {status, headers: responseHeaders} = response.info();
  if (status !== 200) {
    throw convertToApiError({
      message: `The download returned the status ${status}.`,
      response: {
        status,
        // The case of a header name depends on the HTTP version.
        headers: {'retry-after': new AxiosHeaders(responseHeaders).get('retry-after')},
        // The error page of a proxy is not JSON.
        data: await response.json().catch(() => null),
      },
    });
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
      createFile(description, (path) => downloadToPath(path, url, headers)),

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
