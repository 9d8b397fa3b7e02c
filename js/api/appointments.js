/** @typedef {import('./schema').components['schemas']} Schemas */
import {requestData} from './createApiClient';

/** @returns {Promise<Schemas['AppointmentCode']>} */
export function createCode(client) {
  return requestData(client, {method: 'post', url: '/codes'});
}

/** @returns {Promise<Schemas['AppointmentCode'] | null>} The latest code in any state, or null when none exists. */
export async function fetchCurrentCode(client) {
  try {
    return await requestData(client, {url: '/codes/current'});
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

export function cancelCode(client) {
  return requestData(client, {method: 'delete', url: '/codes/current'});
}

/**
 * Answers the version of `item` that the patient sees.
 * @param {Schemas['ReviewRequest']} answer
 * @returns {Promise<Schemas['Application']>}
 */
export function reviewItem(client, item, answer) {
  const data = {...answer, expectedVersion: item.version};
  return requestData(client, {method: 'patch', url: `/applications/${item.id}`, data});
}

/** @returns {Promise<Schemas['Application']>} */
export function replaceDuplicate(client, item, duplicateId) {
  const data = {duplicateId, expectedVersion: item.version};
  return requestData(client, {method: 'post', url: `/applications/${item.id}/replacement`, data});
}

/** @returns {Promise<Schemas['ClinicLink']>} */
export function setLinkRevoked(client, clinicId, revoked) {
  return requestData(client, {method: 'patch', url: `/me/clinics/${clinicId}`, data: {revoked}});
}
