import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {removePickerCopies} from './selectPhoto';

function readBlobAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * Returns one account's photo files, by name. The system never purges this directory, and no backup includes it.
 * A name must not end in `.jpg` or `.png`: iOS would decode and re-encode such a file when it is a request body.
 * Writes must not overlap.
 */
export function openPhotoDirectory(userId) {
  const {fs, ios} = ReactNativeBlobUtil;
  // The iOS container moves on an app update, so this path is never stored.
  const directory = `${fs.dirs.DocumentDir}/photos/${userId}`;
  const getPath = (name) => `${directory}/${name}`;
  const getUri = (name) => `file://${encodeURI(getPath(name))}`;

  async function createDirectory() {
    if (!(await fs.exists(directory))) {
      await fs.mkdir(directory);
    }
    // On Android, the manifest turns backups off.
    if (Platform.OS === 'ios') {
      await ios.excludeFromBackupKey(encodeURI(directory));
    }
  }

  return {
    getUri,
    listNames: async () => ((await fs.exists(directory)) ? fs.ls(directory) : []),
    readBase64: (name) => fs.readFile(getPath(name), 'base64'),
    createRequestBody: async (name) => ({uri: getUri(name)}),
    removeFile: (name) => fs.unlink(getPath(name)),

    async moveFile(sourcePath, name) {
      await createDirectory();
      await fs.mv(sourcePath, getPath(name));
    },

    /** An interrupted write leaves no file under `name`. */
    async writeBlob(name, blob) {
      await createDirectory();
      const partialPath = getPath(`partial.${name}`);
      await fs.writeFile(partialPath, await readBlobAsBase64(blob), 'base64');
      await fs.mv(partialPath, getPath(name));
    },

    async eraseFiles() {
      await removePickerCopies();
      if (await fs.exists(directory)) {
        await fs.unlink(directory);
      }
    },
  };
}
