import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildApplication} from '../../../dev/testing/factories';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {fetchProfile} from '../../api/accounts';
import {createSessionManager} from '../createSessionManager';

let server;
let services;
let manager;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());
beforeEach(() => {
  services = createFakeServices();
  manager = createSessionManager({services, apiUrl: server.apiUrl});
});
afterEach(() => getSession()?.closeSession());

function getSession() {
  return manager.state.getState().session;
}

async function startSessionWithUnsyncedChange(account) {
  manager.connectivity.setState({isOffline: true});
  await manager.startSession(account);
  await getSession().store.saveRecord('applications', buildApplication());
}

test('tokens that survived a reinstallation are cleared', async () => {
  await services.keychain.writeTokens({userId: 'user', accessToken: 'access', refreshToken: 'refresh'});

  await manager.restoreSession();

  expect([manager.state.getState().status, await services.keychain.readTokens()]).toEqual(['signedOut', null]);
});

test('a failed read is a failure, not a sign-out', async () => {
  jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));

  await manager.restoreSession();

  expect(manager.state.getState().status).toBe('failed');
});

test('tokens are in the keychain and not in the storage', async () => {
  const account = await server.createAccount();

  await manager.startSession(account);

  expect((await services.keychain.readTokens()).refreshToken).toBe(account.refreshToken);
  expect([...services.storage.values.values()].join()).not.toContain(account.refreshToken);
});

test('signing out erases everything of the account', async () => {
  await startSessionWithUnsyncedChange(await server.createAccount());

  await manager.endSession();

  expect([await services.storage.getAllKeys(), await services.keychain.readTokens()]).toEqual([[], null]);
});

test("an expired session keeps the queue for the same account's next sign-in", async () => {
  const account = await server.createAccount();
  await startSessionWithUnsyncedChange(account);

  await manager.endSession('expired');
  await manager.startSession(await server.signIn(account.email));

  expect(getSession().store.listQueue()).toHaveLength(1);
});

test("the next account neither sees nor sends the previous account's changes", async () => {
  await startSessionWithUnsyncedChange(await server.createAccount());
  await manager.endSession('expired');
  manager.connectivity.setState({isOffline: false});

  await manager.startSession(await server.createAccount());
  await getSession().syncEngine.requestSync();

  expect(getSession().store.listRecords('applications')).toEqual([]);
});

test('an unchanged profile notifies no subscriber', async () => {
  await manager.startSession(await server.createAccount());
  const listener = jest.fn();
  manager.state.subscribe(listener);

  await manager.updateUser(await fetchProfile(getSession().client));

  expect(listener).not.toHaveBeenCalled();
});

test('a changed profile survives a restart', async () => {
  const account = await server.createAccount();
  await manager.startSession(account);

  await manager.updateUser({...account.user, displayName: 'Bia Exemplo'});
  getSession().closeSession();
  await manager.restoreSession();

  expect(manager.state.getState().user.displayName).toBe('Bia Exemplo');
});
