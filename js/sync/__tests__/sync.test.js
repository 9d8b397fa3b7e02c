import {createDevice} from '../../../dev/testing/createDevice';
import {buildApplication} from '../../../dev/testing/factories';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {fetchProfile, revokeSession} from '../../api/accounts';
import {createPublicClient} from '../../api/createApiClient';

const YEAR_2099_OFFSET_MS = Date.parse('2099-01-01') - Date.now();

let server;
let account;
let application;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  account = await server.createAccount();
  application = buildApplication({updatedAt: '2025-01-01T00:00:00Z'});
  await server.pushRecords(account, {applications: [application]});
});
afterEach(() => server.resetClock());

async function createSyncedDevice(options) {
  const device = await createDevice({apiUrl: server.apiUrl, account, ...options});
  await device.runSync();
  return device;
}

function editBatch(device, batch) {
  return device.store.saveRecord('applications', {id: application.id, batch});
}

function readBatch(device) {
  return device.store.getRecord('applications', application.id)?.batch;
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    expect(await device.runSync()).toBeNull();
  }
}

test('the later edit wins on both devices, whichever syncs first', async () => {
  const first = await createSyncedDevice({getTime: () => Date.now() - 60000});
  const second = await createSyncedDevice();
  await editBatch(first, 'EARLIER');
  await editBatch(second, 'LATER');

  await syncInOrder(second, first, second);

  expect([first, second].map(readBatch)).toEqual(['LATER', 'LATER']);
});

test('a deletion wins over an edit from a device that reconnects later', async () => {
  const [first, second] = [await createSyncedDevice(), await createSyncedDevice()];
  await editBatch(second, 'OFFLINE');
  await first.store.deleteRecord('applications', application.id);

  await syncInOrder(first, second, first);

  expect([first, second].map(readBatch)).toEqual([undefined, undefined]);
});

test('an edit from a clock in 2099 is restamped and accepted', async () => {
  const device = await createSyncedDevice({getTime: () => Date.now() + YEAR_2099_OFFSET_MS});
  await editBatch(device, 'FUTURE');

  await syncInOrder(device);

  expect(readBatch(await createSyncedDevice())).toBe('FUTURE');
});

test('an edit from a clock in 2099 loses to a later edit, even when it syncs last', async () => {
  let elapsedMs = -60000;
  const future = await createSyncedDevice({getTime: () => Date.now() + YEAR_2099_OFFSET_MS + elapsedMs});
  const correct = await createSyncedDevice();
  await editBatch(future, 'FUTURE');
  elapsedMs = 0;
  await editBatch(correct, 'LATER');

  await syncInOrder(correct, future, correct);

  expect([future, correct].map(readBatch)).toEqual(['LATER', 'LATER']);
});

test('an edit made during a push reaches the server', async () => {
  const duringPush = jest.fn().mockImplementationOnce(() => editBatch(device, 'SECOND'));
  const device = await createSyncedDevice({
    interceptRequest: async (config, send) => {
      await (config.method === 'post' && duringPush());
      return send();
    },
  });
  await editBatch(device, 'FIRST');

  await syncInOrder(device);

  expect(readBatch(await createSyncedDevice())).toBe('SECOND');
});

test('a lost response keeps the change queued until the next sync', async () => {
  const afterPush = jest.fn().mockRejectedValueOnce(new Error('connection reset'));
  const device = await createSyncedDevice({
    interceptRequest: async (config, send) => {
      const response = await send();
      await (config.method === 'post' && afterPush());
      return response;
    },
  });
  await editBatch(device, 'NEW');

  await device.runSync();
  const queueLengthAfterLoss = device.store.listQueue().length;
  await device.runSync();

  expect([queueLengthAfterLoss, device.store.listQueue().length]).toEqual([1, 0]);
});

test('a refused change stays on the device with its reason, and blocks no other', async () => {
  const device = await createSyncedDevice();
  await device.store.saveRecord('applications', buildApplication({amount: -1}));
  await editBatch(device, 'VALID');

  await syncInOrder(device);

  expect(device.store.listQueue().map(({error}) => Object.keys(error.fields))).toEqual([['amount']]);
});

test('a queue longer than one request is pushed whole', async () => {
  const device = await createSyncedDevice();
  await device.store.saveRecords(
    Array.from({length: 1001}, () => ({collection: 'applications', record: buildApplication()})),
  );

  await syncInOrder(device);

  expect((await createSyncedDevice()).store.listRecords('applications')).toHaveLength(1002);
});

test('a page that could not be stored is pulled again', async () => {
  const device = await createSyncedDevice();
  await server.pushRecords(account, {applications: [buildApplication()]});
  jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await device.runSync();
  await device.runSync();

  expect(device.store.listRecords('applications')).toHaveLength(2);
});

test('after an epoch change, the device sends back a record that the server lacks', async () => {
  const device = await createSyncedDevice();
  await device.store.applyPulledPage({changes: {applications: [buildApplication()]}, cursor: `${'0'.repeat(32)}.1`});

  await syncInOrder(device);

  expect((await createSyncedDevice()).store.listRecords('applications')).toHaveLength(2);
});

test('five parallel requests with an expired token cause one refresh and five retries', async () => {
  const interceptRequest = jest.fn((config, send) => send());
  const {client} = await createDevice({apiUrl: server.apiUrl, account, interceptRequest});
  await server.advanceClock(16 * 60);

  await Promise.all(Array.from({length: 5}, () => fetchProfile(client)));

  expect(interceptRequest.mock.calls.map(([{url}]) => url).sort()).toEqual(['/auth/refresh', ...Array(10).fill('/me')]);
});

test('a refresh that times out keeps the session and the queue', async () => {
  const interceptRequest = (config, send) =>
    config.url === '/auth/refresh' ? Promise.reject(new Error('timeout')) : send();
  const device = await createSyncedDevice({interceptRequest});
  await editBatch(device, 'NEW');
  await server.advanceClock(16 * 60);

  await device.runSync();

  expect([device.sessionEndReasons, device.store.listQueue().length]).toEqual([[], 1]);
});

test('a revoked session ends as expired', async () => {
  const device = await createSyncedDevice();
  await revokeSession(createPublicClient({apiUrl: server.apiUrl}), device.client.getRefreshToken());

  await device.runSync();

  expect(device.sessionEndReasons).toEqual(['expired']);
});
