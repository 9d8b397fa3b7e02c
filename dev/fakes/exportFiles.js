import axios from 'axios';
import {convertToApiError} from '../../js/api/ApiError';

function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/**
 * Keeps each file in memory as `{uri, fileName, mimeType, content, encoding}`. `storedFiles` holds those that have not
 * been removed, and `sharedFiles` lists what the share sheet has received.
 */
export function createFakeExportFiles() {
  const storedFiles = new Set();
  const sharedFiles = [];

  async function writeFile({fileName, mimeType, content, encoding}) {
    const data = encoding === 'base64' ? `;base64,${content}` : `,${encodeURIComponent(content)}`;
    const file = {uri: `data:${mimeType}${data}`, fileName, mimeType, content, encoding};
    storedFiles.add(file);
    return file;
  }

  return {
    storedFiles,
    sharedFiles,
    writeFile,
    async downloadFile({url, headers, ...description}) {
      const {data} = await axios
        .get(url, {headers, responseType: 'arraybuffer'})
        .catch((error) => Promise.reject(convertToApiError(error)));
      return writeFile({...description, content: encodeBase64(new Uint8Array(data)), encoding: 'base64'});
    },
    shareFile: async (file) => sharedFiles.push(file),
    removeFile: (file) => storedFiles.delete(file),
    removeAllFiles: async () => storedFiles.clear(),
  };
}
