// The registry products on the device: `{products, etag, fetchedAt}` of the catalog, and the user's `lookups`.
const KEY_PREFIX = 'registry/';
const CATALOG_KEY = `${KEY_PREFIX}catalog`;
const LOOKUPS_KEY = `${KEY_PREFIX}lookups`;
// A product takes under 1 KB.
const PRODUCTS_PER_SHARD = 250;

export const EMPTY_REGISTRY = {products: [], etag: null, fetchedAt: null, lookups: []};

const getShardKey = (index) => `${KEY_PREFIX}shard/${index}`;

export async function readRegistry(accountStorage) {
  const values = await accountStorage.readValues(KEY_PREFIX);
  const {shardCount = 0, ...catalog} = values[CATALOG_KEY] ?? {};
  const products = Array.from({length: shardCount}, (_, index) => values[getShardKey(index)]).flat();
  return {...EMPTY_REGISTRY, ...catalog, products, lookups: values[LOOKUPS_KEY] ?? []};
}

/** Replaces the catalog in one write, so an ETag is never stored without its products. */
export function writeCatalog(accountStorage, {products, etag, fetchedAt}) {
  const shardCount = Math.ceil(products.length / PRODUCTS_PER_SHARD);
  const shardEntries = Array.from({length: shardCount}, (_, index) => [
    getShardKey(index),
    products.slice(index * PRODUCTS_PER_SHARD, (index + 1) * PRODUCTS_PER_SHARD),
  ]);
  return accountStorage.writeValues({
    ...Object.fromEntries(shardEntries),
    [CATALOG_KEY]: {etag, fetchedAt, shardCount},
  });
}

export function writeLookups(accountStorage, lookups) {
  return accountStorage.writeValues({[LOOKUPS_KEY]: lookups});
}
