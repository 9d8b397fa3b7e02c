/** @typedef {import('./schema').components['schemas']} Schemas */
import {addBearerToken, requestData} from './createApiClient';

/** @param {Schemas['MagicLinkRequest']} data */
export function requestMagicLink(client, data) {
  return requestData(client, {method: 'post', url: '/auth/magic', data});
}

/**
 * @param {Schemas['EmailVerificationRequest']} data
 * @returns {Promise<Schemas['EmailVerification']>}
 */
export function verifyEmail(client, data) {
  return requestData(client, {method: 'post', url: '/auth/magic/verify', data});
}

/**
 * @param {Schemas['SignupRequest']} data
 * @returns {Promise<Schemas['Session']>}
 */
export function signUp(client, data) {
  return requestData(client, {method: 'post', url: '/auth/signup', data});
}

/**
 * @param {Schemas['LoginRequest']} data
 * @returns {Promise<Schemas['Session']>}
 */
export function signIn(client, data) {
  return requestData(client, {method: 'post', url: '/auth/login', data});
}

export function revokeSession(publicClient, refreshToken) {
  return requestData(publicClient, addBearerToken({method: 'post', url: '/auth/logout'}, refreshToken));
}

/** @returns {Promise<Schemas['User']>} */
export function fetchProfile(client) {
  return requestData(client, {url: '/me'});
}

/**
 * @param {Schemas['ProfileRequest']} data
 * @returns {Promise<Schemas['User']>}
 */
export function updateProfile(client, data) {
  return requestData(client, {method: 'patch', url: '/me', data});
}

/** @param {Schemas['PasswordRequest']} data */
export function changePassword(client, data) {
  return requestData(client, {method: 'put', url: '/me/password', data});
}
