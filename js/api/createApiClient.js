import axios from 'axios';
import {convertToApiError} from './ApiError';

const TIMEOUT_MS = 20000;

/**
 * Returns a client whose `request` takes an axios configuration, resolves with the response, and rejects with ApiError.
 * `adapter` replaces axios's transport.
 */
export function createPublicClient({apiUrl, adapter}) {
  const http = axios.create({baseURL: apiUrl, timeout: TIMEOUT_MS, adapter});
  http.interceptors.response.use(undefined, (error) => Promise.reject(convertToApiError(error)));
  return {request: (config) => http.request(config)};
}

export function addBearerToken(config, token) {
  return {...config, headers: {...config.headers, Authorization: `Bearer ${token}`}};
}

/**
 * Returns a client for one signed-in account. After a 401 it refreshes the tokens once and repeats the request.
 * `onSessionEnd` receives `expired` or `deleted`. A refresh that fails for any other reason ends nothing.
 */
export function createApiClient({publicClient, tokens: initialTokens, onTokensChange, onSessionEnd}) {
  let tokens = initialTokens;
  let pendingRefresh = null;

  async function sendWithToken(config, token) {
    try {
      return await publicClient.request(addBearerToken(config, token));
    } catch (error) {
      if (error.code === 'account_deleted') {
        onSessionEnd('deleted');
      }
      throw error;
    }
  }

  async function replaceTokens({accessToken, refreshToken}) {
    await onTokensChange({accessToken, refreshToken});
    tokens = {accessToken, refreshToken};
  }

  async function exchangeRefreshToken() {
    try {
      const response = await sendWithToken({method: 'post', url: '/auth/refresh'}, tokens.refreshToken);
      await replaceTokens(response.data);
    } catch (error) {
      if (error.code === 'invalid_token') {
        onSessionEnd('expired');
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function request(config) {
    const {accessToken} = tokens;
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (tokens.accessToken === accessToken) {
        pendingRefresh ??= exchangeRefreshToken();
        await pendingRefresh;
      }
      return sendWithToken(config, tokens.accessToken);
    }
  }

  return {
    request,
    replaceTokens,
    getAccessToken: () => tokens.accessToken,
    getRefreshToken: () => tokens.refreshToken,
  };
}

/** Sends a request through `client`, and resolves with the response body. */
export async function requestData(client, config) {
  return (await client.request(config)).data;
}
