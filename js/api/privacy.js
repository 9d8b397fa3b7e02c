/** @typedef {import('./schema').components['schemas']} Schemas */
import {requestData} from './createApiClient';

// These two responses are files, which the app streams to disk.
export const DATA_EXPORT_PATH = '/me/export';
export const ARCHIVE_FILE_PATH = '/me/export/archive/file';

/** @returns {Promise<Schemas['Controller']>} */
export function fetchController(client) {
  return requestData(client, {url: '/privacy-controller'});
}

/** @returns {Promise<Schemas['ArchiveState']>} */
export function fetchArchiveState(client) {
  return requestData(client, {url: '/me/export/archive'});
}

/** @returns {Promise<Schemas['ArchiveState']>} */
export function requestArchive(client) {
  return requestData(client, {method: 'post', url: '/me/export/archive'});
}

export function requestDeletion(client) {
  return requestData(client, {method: 'post', url: '/me/deletion'});
}
