function getBase64(dataUri) {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

async function convertToDataUri(blob) {
  const characters = Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) => String.fromCharCode(byte));
  return `data:${blob.type};base64,${btoa(characters.join(''))}`;
}

/** Returns a fake `openPhotoDirectory`. A path is a data URI, and `values` holds them under `<userId>/<name>`. */
export function createFakeOpenPhotoDirectory(values = new Map()) {
  return function openPhotoDirectory(userId) {
    const prefix = `${userId}/`;
    const listKeys = () => [...values.keys()].filter((key) => key.startsWith(prefix));
    const getUri = (name) => values.get(prefix + name);
    return {
      getUri,
      listNames: async () => listKeys().map((key) => key.slice(prefix.length)),
      readBase64: async (name) => getBase64(getUri(name)),
      createRequestBody: async (name) =>
        Uint8Array.from(atob(getBase64(getUri(name))), (character) => character.charCodeAt(0)).buffer,
      removeFile: async (name) => values.delete(prefix + name),
      moveFile: async (sourcePath, name) => values.set(prefix + name, sourcePath),
      writeBlob: async (name, blob) => values.set(prefix + name, await convertToDataUri(blob)),
      eraseFiles: async () => listKeys().forEach((key) => values.delete(key)),
    };
  };
}
