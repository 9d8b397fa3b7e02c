import {createDevice} from '../../../dev/testing/createDevice';
import {buildHomeProduct, buildRoutineCheck} from '../../../dev/testing/routineFactories';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {restoreProduct} from '../../domain/homeProducts';

let server;
let account;
let product;
let check;
let first;
let second;

async function syncInOrder(...devices) {
  for (const device of devices) {
    expect(await device.runSync()).toBeNull();
  }
}

function listChecks(device) {
  return device.store.listRecords('routineChecks');
}

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  account = await server.createAccount();
  product = buildHomeProduct({updatedAt: '2025-01-01T00:00:00Z'});
  check = buildRoutineCheck(product, '2024-12-12');
  await server.pushRecords(account, {homeProducts: [product]});
  first = await createDevice({apiUrl: server.apiUrl, account});
  second = await createDevice({apiUrl: server.apiUrl, account});
  await syncInOrder(first, second);
});

test('two offline devices that check the same product, day and slot end with one check', async () => {
  await first.store.saveRecord('routineChecks', buildRoutineCheck(product, '2024-12-12'));
  await second.store.saveRecord('routineChecks', buildRoutineCheck(product, '2024-12-12'));

  await syncInOrder(first, second, first);

  expect(listChecks(first)).toHaveLength(1);
  expect(listChecks(second)).toEqual(listChecks(first));
});

test('an uncheck reaches the other device', async () => {
  await first.store.saveRecord('routineChecks', check);
  await syncInOrder(first, second);

  await second.store.saveRecord('routineChecks', {id: check.id, doneAt: null});
  await syncInOrder(second, first);

  expect(listChecks(first)).toMatchObject([{doneAt: null}]);
});

test('a pause reaches the other device', async () => {
  const fields = restoreProduct({...product, archivedAt: '2024-12-10'}, '2024-12-20');
  await first.store.saveRecord('homeProducts', {id: product.id, ...fields});

  await syncInOrder(first, second);

  expect(second.store.getRecord('homeProducts', product.id).previousSchedules).toEqual(fields.previousSchedules);
});

test('deleting a product removes its checks from every device', async () => {
  await first.store.saveRecord('routineChecks', check);
  await syncInOrder(first, second);
  const newDevice = await createDevice({apiUrl: server.apiUrl, account});

  await first.store.deleteRecord('homeProducts', product.id);
  await syncInOrder(first, second, newDevice);

  expect([first, second, newDevice].map(listChecks)).toEqual([[], [], []]);
});

test('an offline check of a product that another device deleted leaves no failed change', async () => {
  await first.store.deleteRecord('homeProducts', product.id);
  await second.store.saveRecord('routineChecks', check);

  await syncInOrder(first, second);

  expect([listChecks(second), second.store.listQueue()]).toEqual([[], []]);
});

test("a check of another account's product fails", async () => {
  const otherDevice = await createDevice({apiUrl: server.apiUrl, account: await server.createAccount()});
  await otherDevice.store.saveRecord('routineChecks', check);

  await syncInOrder(otherDevice, first);

  expect(otherDevice.store.listQueue()).toMatchObject([{error: {code: 'parent_not_found'}}]);
  expect(listChecks(first)).toEqual([]);
});

test('the checks of a refused product are sent once the product is fixed', async () => {
  const invalidProduct = buildHomeProduct({name: ''});
  await first.store.saveRecord('homeProducts', invalidProduct);
  await first.store.saveRecord('routineChecks', buildRoutineCheck(invalidProduct, '2024-12-12'));
  await syncInOrder(first);

  await first.store.saveRecord('homeProducts', {id: invalidProduct.id, name: 'Fixed'});
  await syncInOrder(first, second);

  expect(listChecks(second)).toHaveLength(1);
});
