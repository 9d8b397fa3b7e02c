/** @typedef {import('./schema').components['schemas']} Schemas */
import {requestData} from './createApiClient';

/** @returns {Promise<Schemas['Redemption']>} */
export function redeemCode(client, code) {
  return requestData(client, {method: 'post', url: '/clinic/codes/redeem', data: {code}});
}

/**
 * @param {{cursor?: string, status?: string, batch?: string, isOpen?: boolean, samePatientVisitId?: string}} params
 * @returns {Promise<Schemas['VisitPage']>}
 */
export function fetchVisitPage(client, params) {
  return requestData(client, {url: '/clinic/visits', params});
}

/** @returns {Promise<Schemas['ClinicVisit']>} */
export function fetchVisit(client, visitId) {
  return requestData(client, {url: `/clinic/visits/${visitId}`});
}

/** @returns {Promise<Schemas['ClinicVisit']>} */
export function updateVisitReference(client, visitId, reference) {
  return requestData(client, {method: 'patch', url: `/clinic/visits/${visitId}`, data: {reference}});
}

/**
 * @param {Schemas['SubmissionRequest']} data
 * @returns {Promise<Schemas['ClinicVisit']>}
 */
export function submitItems(client, data) {
  return requestData(client, {method: 'post', url: '/clinic/items', data});
}

/**
 * @param {Schemas['CorrectionRequest']} data
 * @returns {Promise<Schemas['ApplicationFacts']>}
 */
export function correctItem(client, itemId, data) {
  return requestData(client, {method: 'put', url: `/clinic/items/${itemId}`, data});
}

export function withdrawItem(client, itemId) {
  return requestData(client, {method: 'delete', url: `/clinic/items/${itemId}`});
}

export function withdrawCorrection(client, itemId) {
  return requestData(client, {method: 'delete', url: `/clinic/items/${itemId}/correction`});
}

/** @param {Schemas['GuidelineRequest']} data */
export function sendGuideline(client, data) {
  return requestData(client, {method: 'post', url: '/clinic/guidelines', data});
}

/** @returns {Promise<Schemas['Suggestions']>} */
export function fetchSuggestions(client) {
  return requestData(client, {url: '/clinic/suggestions'});
}
