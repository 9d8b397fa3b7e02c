/** @typedef {import('./schema').components['schemas']} Schemas */
import {requestData} from './createApiClient';

/** @returns {Promise<Schemas['Pull']>} */
export function pullChanges(client, cursor) {
  return requestData(client, {url: '/sync', params: {since: cursor}});
}

/**
 * @param {Schemas['PushRequest']['changes']} changes
 * @returns {Promise<Schemas['Push']>}
 */
export function pushChanges(client, changes) {
  return requestData(client, {method: 'post', url: '/sync', data: {changes}});
}
