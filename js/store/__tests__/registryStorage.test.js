import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildRegistryProduct} from '../../../dev/testing/registryFactories';
import {createAccountStorage} from '../createAccountStorage';
import {readRegistry, writeCatalog} from '../registryStorage';

function buildCatalog(productCount) {
  return {products: Array.from({length: productCount}, () => buildRegistryProduct()), etag: '"1"', fetchedAt: null};
}

test('a catalog of 10,000 products has no value near 2 MB', async () => {
  const storage = createFakeStorage();

  await writeCatalog(createAccountStorage(storage, 'user'), buildCatalog(10000));

  expect(Math.max(...[...storage.values.values()].map((text) => text.length))).toBeLessThan(500000);
});

test('a smaller catalog replaces a larger one', async () => {
  const accountStorage = createAccountStorage(createFakeStorage(), 'user');
  const catalog = buildCatalog(300);
  await writeCatalog(accountStorage, buildCatalog(1000));

  await writeCatalog(accountStorage, catalog);

  expect(await readRegistry(accountStorage)).toEqual({...catalog, lookups: []});
});
