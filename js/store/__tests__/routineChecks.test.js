import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildDailyChecks, buildHomeProduct} from '../../../dev/testing/routineFactories';
import {SLOTS} from '../../domain/homeProducts';
import {createAccountStorage} from '../createAccountStorage';
import {createStore} from '../createStore';

const product = buildHomeProduct({slots: SLOTS});
const checks = buildDailyChecks(product, '1999-01-01', 10000);

let storage;

function openStore() {
  return createStore({accountStorage: createAccountStorage(storage, 'user')});
}

beforeEach(async () => {
  storage = createFakeStorage();
  await (await openStore()).applyPulledPage({changes: {homeProducts: [product], routineChecks: checks}, cursor: '1'});
});

test('30,000 checks load after a restart', async () => {
  expect((await openStore()).listRecords('routineChecks')).toHaveLength(30000);
});

test('no stored value of 30,000 checks is near 2 MB', () => {
  expect(Math.max(...[...storage.values.values()].map((text) => text.length))).toBeLessThan(200000);
});

test('a tap among 30,000 checks writes one shard', async () => {
  const store = await openStore();
  const setMany = jest.spyOn(storage, 'setMany');

  await store.saveRecord('routineChecks', {id: checks[15000].id, doneAt: null});

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
});
