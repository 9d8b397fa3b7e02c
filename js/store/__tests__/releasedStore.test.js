// The fixture is a store of the first release. Never regenerate it: add a fixture for a later release instead.
import {createFakeStorage} from '../../../dev/fakes/storage';
import storedValues from '../../../dev/testing/fixtures/store-v1.json';
import {COLLECTION_NAMES} from '../collections';
import {createAccountStorage} from '../createAccountStorage';
import {createStore} from '../createStore';

function openReleasedStore() {
  const storage = createFakeStorage(new Map(Object.entries(storedValues)));
  return createStore({accountStorage: createAccountStorage(storage, 'user')});
}

test('every record loads', async () => {
  const store = await openReleasedStore();

  expect(Object.fromEntries(COLLECTION_NAMES.map((name) => [name, store.listRecords(name).length]))).toMatchObject({
    applications: 6,
    photos: 2,
    homeProducts: 1,
    routineChecks: 1,
    reminderSettings: 1,
    clinicLinks: 1,
    visits: 1,
    guidelines: 1,
  });
});

test('the waiting and the failed change are still queued', async () => {
  const store = await openReleasedStore();

  expect(store.listQueue()).toMatchObject([
    {record: {batch: 'EDITADO'}, serverRecord: {batch: 'L2291'}},
    {record: {productName: 'Recusado Exemplo'}, error: {code: 'validation_failed'}},
  ]);
});
