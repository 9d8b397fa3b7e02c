/** @typedef {import('./schema').components['schemas']} Schemas */
import {requestData} from './createApiClient';

// The user waits for this answer with the package in hand, and can type the product instead.
const GTIN_LOOKUP_TIMEOUT_MS = 6000;

/** @returns {Promise<Schemas['RegistryProduct'][]>} */
export async function searchRegistry(client, {query, includeExpired}) {
  return (await requestData(client, {url: '/registry', params: {q: query, includeExpired}})).products;
}

/**
 * Resolves with the product of `gtin`, or null. It may be one whose registration is no longer active.
 * @returns {Promise<Schemas['RegistryProduct'] | null>}
 */
export async function fetchProductByGtin(client, gtin) {
  const {products} = await requestData(client, {
    url: '/registry',
    params: {gtin, includeExpired: true},
    timeout: GTIN_LOOKUP_TIMEOUT_MS,
  });
  return products[0] ?? null;
}

/**
 * Resolves with null when the catalog still has `etag`.
 * @returns {Promise<(Schemas['RegistryCatalog'] & {etag: string}) | null>}
 */
export async function fetchCatalog(client, etag) {
  const response = await client.request({
    url: '/registry/catalog',
    headers: etag ? {'If-None-Match': etag} : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304 ? null : {...response.data, etag: response.headers.etag};
}
