/** @typedef {import('./schema').components['schemas']} Schemas */
import {requestData} from './createApiClient';

const TRANSFER_TIMEOUT_MS = 120000;

/**
 * `body` comes from the photo directory's `createRequestBody`.
 * @returns {Promise<Schemas['Photo']>}
 */
export function uploadPhotoImage(client, photoId, body) {
  return requestData(client, {
    method: 'put',
    url: `/photos/${photoId}/image`,
    data: body,
    // React Native reads a `{uri}` body from disk. axios's default transform would send that object as JSON.
    transformRequest: [],
    // Android refuses a body without a content type.
    headers: {'Content-Type': 'application/octet-stream'},
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

/**
 * `variant` is `image` or `thumbnail`. React Native keeps the bytes of a Blob outside JavaScript.
 * @returns {Promise<Blob>}
 */
export function downloadPhotoFile(client, photoId, variant) {
  return requestData(client, {
    url: `/photos/${photoId}/${variant}`,
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
