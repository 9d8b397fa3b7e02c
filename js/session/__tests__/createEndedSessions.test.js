import {waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildApplication} from '../../../dev/testing/factories';
import {PIXEL_DATA_URI} from '../../../dev/testing/photos';
import {openStore} from '../../../dev/testing/renderApp';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {createPublicClient} from '../../api/createApiClient';
import {createEndedSessions} from '../createEndedSessions';
import {createSessionManager} from '../createSessionManager';

const DAY_SECONDS = 24 * 60 * 60;

let server;
let services;
let account;
let stopManager;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  services = createFakeServices();
  account = await server.createAccount();
});
afterEach(async () => {
  stopManager();
  await server.resetClock();
});

async function launchApp() {
  stopManager?.();
  const manager = createSessionManager({services, apiUrl: server.apiUrl});
  stopManager = manager.startManager();
  await waitFor(() => expect(manager.state.getState().status).not.toBe('loading'));
  return manager;
}

/** Signs `account` in offline, saves an application with a photo, and ends the session. The device stays offline. */
async function endSessionOffline(endReason) {
  services.network.setOffline(true);
  const manager = await launchApp();
  await manager.startSession(account);
  const {store, photoFiles} = manager.state.getState().session;
  const application = buildApplication();
  await store.saveRecord('applications', application);
  await photoFiles.addPhoto({applicationId: application.id, kind: 'before', sourcePath: PIXEL_DATA_URI});
  await manager.endSession(endReason);
  return manager;
}

function processEntries(apiUrl = server.apiUrl) {
  const publicClient = createPublicClient({apiUrl});
  return createEndedSessions({services, publicClient, isOffline: () => false}).processEntries();
}

async function deleteAccount() {
  await server.sendRequest('POST', '/me/deletion', {account: await server.signIn(account.email)});
}

function waitUntilNoEntryIsLeft() {
  return waitFor(async () => expect(await services.keychain.readEndedSessions()).toEqual([]));
}

async function countApplications() {
  return (await openStore(services, account.user)).listRecords('applications').length;
}

function fetchProfile() {
  return server.sendRequest('GET', '/me', {account});
}

test("an offline sign-out ends the server's session on reconnection", async () => {
  await endSessionOffline();

  services.network.setOffline(false);

  await waitUntilNoEntryIsLeft();
  await expect(fetchProfile()).rejects.toThrow('invalid_token');
});

test("an offline sign-out ends the server's session on the next launch", async () => {
  await endSessionOffline();
  stopManager();
  services.network.setOffline(false);

  await launchApp();

  await waitUntilNoEntryIsLeft();
  await expect(fetchProfile()).rejects.toThrow('invalid_token');
});

test('a revocation without an answer is kept for another attempt', async () => {
  await endSessionOffline();

  await processEntries('http://127.0.0.1:9');

  expect(await services.keychain.readEndedSessions()).toHaveLength(1);
});

test("a sign-out ends the server's session although the keychain cannot store the entry", async () => {
  const manager = await launchApp();
  await manager.startSession(account);
  jest.spyOn(services.keychain, 'writeEndedSessions').mockRejectedValue(new Error('I/O error'));

  await manager.endSession();

  expect(manager.state.getState().status).toBe('signedOut');
  await waitFor(() => expect(fetchProfile()).rejects.toThrow('invalid_token'));
});

test('the data of an expired session stays while its account exists', async () => {
  await endSessionOffline('expired');

  await processEntries();

  expect(await countApplications()).toBe(1);
});

test('a deletion erases the records and photos of a session that expired long before', async () => {
  await endSessionOffline('expired');
  await processEntries();
  await server.advanceClock(100 * DAY_SECONDS);
  await deleteAccount();

  await processEntries();

  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.openPhotoDirectory(account.user.id).listNames()).toEqual([]);
});

test('a deletion erases nothing of the account that signed in afterwards', async () => {
  const manager = await endSessionOffline('expired');
  await deleteAccount();
  account = await server.createAccount();
  await manager.startSession(account);
  await manager.state.getState().session.store.saveRecord('applications', buildApplication());

  await processEntries();

  expect(await countApplications()).toBe(1);
});

test("the same account's next sign-in discards the old token", async () => {
  const manager = await endSessionOffline('expired');
  await manager.startSession(await server.signIn(account.email));

  await processEntries();

  expect(await services.keychain.readEndedSessions()).toEqual([]);
});

test('a reinstallation discards the token of an expired session', async () => {
  await endSessionOffline('expired');
  services.storage.values.clear();

  await processEntries();

  expect(await services.keychain.readEndedSessions()).toEqual([]);
});
