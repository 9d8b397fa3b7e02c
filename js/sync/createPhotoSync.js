import {createStore as createObservableState} from 'zustand/vanilla';
import {downloadPhotoFile, uploadPhotoImage} from '../api/photos';
import {createPhotoError} from '../domain/photos';
import {createSyncLoop} from './createSyncLoop';

// After a server restore, the server's own image is the only copy left on a device.
const UPLOADABLE_VARIANTS = ['original', 'image'];
const REFUSAL_CODES_BY_STATUS = {413: 'image_too_large', 422: 'invalid_image'};

/**
 * Transfers the bytes of photos, beside the sync engine, so that a slow upload delays no record.
 * There is no stored queue: a photo waits while its `uploadedAt` is null and this device has its file.
 */
export function createPhotoSync({client, store, photoFiles, syncEngine, isOffline = () => false}) {
  // `[{collection, record, isUpload, error?}]`, in the shape of the store's queue, for the photos that are not in it.
  const uploads = createObservableState(() => []);
  const refusalsByPhotoId = new Map();
  const loop = createSyncLoop({sync: transferPhotos, hasWaitingWork: () => listTransfers().length > 0, isOffline});
  let unsubscribers = [];
  let isStopped = false;

  function listUploads() {
    const queuedIds = new Set(store.listQueue().map((change) => change.record.id));
    return store
      .listRecords('photos')
      .filter(({id, uploadedAt}) => !uploadedAt && !queuedIds.has(id) && photoFiles.hasFile(id, UPLOADABLE_VARIANTS))
      .map((record) => ({collection: 'photos', record, isUpload: true, error: refusalsByPhotoId.get(record.id)}));
  }

  function publishUploads() {
    const currentUploads = listUploads();
    if (currentUploads.length > 0 || uploads.getState().length > 0) {
      uploads.setState(currentUploads, true);
    }
  }

  async function uploadPhoto(photoId) {
    try {
      const body = await photoFiles.createRequestBody(photoId, UPLOADABLE_VARIANTS);
      const record = await uploadPhotoImage(client, photoId, body);
      // The response must not bring back a photo that was deleted during the upload.
      if (store.getRecord('photos', photoId)) {
        await store.applyServerRecord('photos', record);
      }
    } catch (error) {
      const code = error.code === 'image_too_large' ? error.code : REFUSAL_CODES_BY_STATUS[error.status];
      if (!code) {
        throw error;
      }
      refusalsByPhotoId.set(photoId, {code, message: error.message});
      publishUploads();
    }
  }

  /** Resolves when this device has the server's `variant`, which is `image` or `thumbnail`. */
  async function downloadPhoto(photoId, variant) {
    if (photoFiles.hasFile(photoId, [variant])) {
      return;
    }
    if (!store.getRecord('photos', photoId)?.uploadedAt) {
      throw createPhotoError('photo_not_uploaded', `The server has no image for the photo ${photoId}.`);
    }
    await photoFiles.saveDownload(photoId, variant, await downloadPhotoFile(client, photoId, variant));
  }

  /** The original may hold a location, and the server's image holds none. */
  async function replaceOriginal(photoId) {
    await downloadPhoto(photoId, 'image');
    await photoFiles.removeVariant(photoId, 'original');
  }

  function listTransfers() {
    const waitingUploads = listUploads().filter((upload) => !upload.error);
    const replaceablePhotos = store
      .listRecords('photos')
      .filter(({id, uploadedAt}) => uploadedAt && photoFiles.hasFile(id, ['original']));
    return [
      ...waitingUploads.map(({record}) => ({photoId: record.id, transfer: uploadPhoto})),
      ...replaceablePhotos.map(({id}) => ({photoId: id, transfer: replaceOriginal})),
    ];
  }

  /** A photo that fails does not hold back the others, unless the server would refuse them too with 429. */
  async function transferPhotos() {
    const errors = [];
    for (const {photoId, transfer} of listTransfers()) {
      if (isStopped || errors.at(-1)?.status === 429) {
        break;
      }
      if (store.getRecord('photos', photoId)) {
        await transfer(photoId).catch((error) => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /**
   * Resolves with an upright JPEG file without metadata, from this device or the server. Rejects with the code
   * `photo_not_uploaded` while the server has not re-encoded the photo.
   */
  async function readPhotoBase64(photo, variant = 'image') {
    await downloadPhoto(photo.id, variant);
    return photoFiles.readBase64(photo.id, variant);
  }

  /** Transfers after every sync, which covers a new photo, launch, foreground and reconnection. */
  function startSync() {
    publishUploads();
    unsubscribers = [
      store.subscribe(publishUploads),
      syncEngine.status.subscribe(({isSyncing}) => !isSyncing && loop.requestSync()),
    ];
  }

  function stopSync() {
    isStopped = true;
    loop.stopSync();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    status: loop.status,
    uploads,
    requestSync: loop.requestSync,
    downloadPhoto,
    readPhotoBase64,
    startSync,
    stopSync,
  };
}
