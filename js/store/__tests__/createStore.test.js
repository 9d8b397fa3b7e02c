import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildApplication} from '../../../dev/testing/factories';
import {createAccountStorage} from '../createAccountStorage';
import {createStore} from '../createStore';
import {readState} from '../shards';

const NOW = Date.parse('2027-01-10T12:00:00Z');

function openStore(storage, userId = 'user') {
  return createStore({accountStorage: createAccountStorage(storage, userId), getTime: () => NOW});
}

async function createPulledStore(applications) {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  await store.applyPulledPage({changes: {applications}, cursor: 'page-1'});
  return {storage, store};
}

test('a saved record is still queued after a restart', async () => {
  const {storage, store} = await createPulledStore([]);
  await store.saveRecord('applications', buildApplication({id: 'new'}));

  expect((await openStore(storage)).listQueue().map(({record}) => record.id)).toEqual(['new']);
});

test('saving one of 2,000 applications writes one shard', async () => {
  const applications = Array.from({length: 2000}, () => buildApplication());
  const {storage, store} = await createPulledStore(applications);
  const setMany = jest.spyOn(storage, 'setMany');

  await store.saveRecord('applications', {id: applications[1234].id, batch: 'NEW'});

  expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([['account/user/store/applications/49']]);
});

test('no value reaches 1 MB when every application has the longest notes', async () => {
  const notes = 'ç'.repeat(5000);
  const {storage} = await createPulledStore(
    Array.from({length: 100}, () => buildApplication({notes, patientNote: notes})),
  );

  expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1e6);
});

test('a failed write changes nothing, and the next write works', async () => {
  const {storage, store} = await createPulledStore([]);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await expect(store.saveRecord('applications', buildApplication({id: 'lost'}))).rejects.toThrow('disk full');
  await store.saveRecord('applications', buildApplication({id: 'saved'}));

  expect([store.getRecord('applications', 'lost'), store.listRecords('applications').length]).toEqual([undefined, 1]);
});

test('an edit is stamped after its previous version, even when the clock is behind', async () => {
  const {store} = await createPulledStore([buildApplication({id: 'a', updatedAt: '2027-01-10T12:03:00Z'})]);

  await store.saveRecord('applications', {id: 'a', batch: 'NEW'});

  expect(store.getRecord('applications', 'a').updatedAt).toBe('2027-01-10T12:03:00.001Z');
});

test('a pulled record does not replace a queued edit', async () => {
  const {store} = await createPulledStore([buildApplication({id: 'a'})]);
  await store.saveRecord('applications', {id: 'a', batch: 'LOCAL'});

  await store.applyPulledPage({
    changes: {applications: [buildApplication({id: 'a', batch: 'REMOTE'})]},
    cursor: 'page-2',
  });

  expect(store.getRecord('applications', 'a').batch).toBe('LOCAL');
});

test('discarding an edit restores the version pulled meanwhile', async () => {
  const {store} = await createPulledStore([buildApplication({id: 'a'})]);
  await store.saveRecord('applications', {id: 'a', batch: 'LOCAL'});
  await store.applyPulledPage({
    changes: {applications: [buildApplication({id: 'a', batch: 'REMOTE'})]},
    cursor: 'page-2',
  });

  await store.discardChange('applications', 'a');

  expect(store.getRecord('applications', 'a').batch).toBe('REMOTE');
});

test("discarding a deletion resets the cursor, so that the record's children are pulled again", async () => {
  const {store} = await createPulledStore([buildApplication({id: 'a'})]);
  await store.deleteRecord('applications', 'a');

  await store.discardChange('applications', 'a');

  expect(store.getCursor()).toBe('');
});

test('the history is the same array while no application changes', async () => {
  const {store} = await createPulledStore([buildApplication()]);
  const history = store.listHistory();

  await store.applyPulledPage({changes: {}, cursor: 'page-2'});

  expect(store.listHistory()).toBe(history);
});

test('a collection that this app does not know is ignored', async () => {
  const {store} = await createPulledStore([]);

  await store.applyPulledPage({changes: {future: [{id: 'a'}]}, cursor: 'page-2'});

  expect(store.getCursor()).toBe('page-2');
});

test("one account's store has nothing of another's", async () => {
  const {storage} = await createPulledStore([buildApplication()]);

  expect((await openStore(storage, 'other')).listRecords('applications')).toEqual([]);
});

test('a missing shard is an error, never an emptier store', async () => {
  const {storage} = await createPulledStore(Array.from({length: 60}, () => buildApplication()));
  storage.values.delete('account/user/store/applications/1');

  await expect(openStore(storage)).rejects.toThrow('missing or malformed');
});

test('a store of a newer app is refused', async () => {
  const {storage} = await createPulledStore([]);
  storage.values.set('account/user/store/metadata', JSON.stringify({schemaVersion: 99}));

  await expect(openStore(storage)).rejects.toThrow('schema version 99');
});

test('a migration keeps the records and resets the cursor', async () => {
  const {storage} = await createPulledStore([buildApplication()]);

  const {metadata, entries} = await readState(createAccountStorage(storage, 'user'), [(values) => values]);

  expect([metadata, entries.applications.length]).toEqual([{schemaVersion: 2, cursor: ''}, 1]);
});

test('a write after erasure is refused', async () => {
  const accountStorage = createAccountStorage(createFakeStorage(), 'user');
  await accountStorage.eraseValues();

  await expect(accountStorage.writeValues({draft: 1})).rejects.toThrow('erased');
});
