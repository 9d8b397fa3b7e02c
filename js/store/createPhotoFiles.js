import {v4 as createUuid} from 'uuid';
import {createStore as createObservableState} from 'zustand/vanilla';
import {createSerialQueue} from '../domain/createSerialQueue';
import {createPhotoError, MAX_PHOTOS_PER_APPLICATION, selectApplicationPhotos} from '../domain/photos';

function getFileName(photoId, variant) {
  return `${photoId}.${variant}`;
}

/**
 * Keeps the files in `directory` consistent with the `photos` collection of `store`. A file's variant is `original`,
 * which came from the picker, or `image` or `thumbnail`, which came from the server.
 */
export async function createPhotoFiles({directory, store}) {
  const storedNames = await directory.listNames();
  const state = createObservableState(() => ({names: new Set(storedNames)}));
  const enqueueWrite = createSerialQueue();
  let isClosed = false;

  function runExclusively(write) {
    return enqueueWrite(() => {
      if (isClosed) {
        throw new Error('The photo directory is closed.');
      }
      return write();
    });
  }

  function addName(name) {
    state.setState(({names}) => ({names: new Set(names).add(name)}));
  }

  async function removeByName(name) {
    await directory.removeFile(name);
    state.setState(({names}) => ({names: new Set([...names].filter((otherName) => otherName !== name))}));
  }

  /** Returns the name of the first of `variants` that is on this device, or undefined. */
  function findName(photoId, variants) {
    return variants.map((variant) => getFileName(photoId, variant)).find((name) => state.getState().names.has(name));
  }

  async function removeOrphans() {
    for (const name of state.getState().names) {
      if (!store.getRecord('photos', name.split('.')[0])) {
        await removeByName(name);
      }
    }
  }

  // A failure leaves the file listed, so the next change or launch tries again.
  const requestOrphanRemoval = () => runExclusively(removeOrphans).catch(() => {});
  requestOrphanRemoval();
  const unsubscribeFromStore = store.subscribe(requestOrphanRemoval);

  /** Takes over the file at `sourcePath`. The file comes first, so that a record never lacks it. */
  async function addPhoto({applicationId, kind, sourcePath}) {
    if (!store.getRecord('applications', applicationId)) {
      throw createPhotoError('not_found', `The application ${applicationId} is deleted.`);
    }
    if (selectApplicationPhotos(store.listRecords('photos'), applicationId).length >= MAX_PHOTOS_PER_APPLICATION) {
      throw createPhotoError('photo_limit_reached', `The application has ${MAX_PHOTOS_PER_APPLICATION} photos.`);
    }
    const id = createUuid();
    const name = getFileName(id, 'original');
    await directory.moveFile(sourcePath, name);
    addName(name);
    await store.saveRecord('photos', {id, applicationId, kind, createdAt: new Date().toISOString(), uploadedAt: null});
    return id;
  }

  /** Drops a download that finishes after its photo was deleted. */
  async function saveDownload(photoId, variant, blob) {
    if (store.getRecord('photos', photoId) && !findName(photoId, [variant])) {
      await directory.writeBlob(getFileName(photoId, variant), blob);
      addName(getFileName(photoId, variant));
    }
  }

  async function removeVariant(photoId, variant) {
    if (findName(photoId, [variant])) {
      await removeByName(getFileName(photoId, variant));
    }
  }

  /** Refuses later writes, such as that of a download which is still running. */
  function closeDirectory() {
    isClosed = true;
    unsubscribeFromStore();
  }

  function eraseFiles() {
    closeDirectory();
    return enqueueWrite(() => directory.eraseFiles());
  }

  return {
    subscribe: state.subscribe,
    hasFile: (photoId, variants) => Boolean(findName(photoId, variants)),
    /** Returns the URI of the first of `variants` that is on this device, or undefined. */
    findUri(photoId, variants) {
      const name = findName(photoId, variants);
      return name && directory.getUri(name);
    },
    readBase64: (photoId, variant) => directory.readBase64(getFileName(photoId, variant)),
    createRequestBody: (photoId, variants) => directory.createRequestBody(findName(photoId, variants)),
    addPhoto: (photo) => runExclusively(() => addPhoto(photo)).finally(requestOrphanRemoval),
    saveDownload: (photoId, variant, blob) => runExclusively(() => saveDownload(photoId, variant, blob)),
    removeVariant: (photoId, variant) => runExclusively(() => removeVariant(photoId, variant)),
    closeDirectory,
    eraseFiles,
  };
}
