import axios from 'axios';
import {createApiClient, createPublicClient} from '../../js/api/createApiClient';
import {createAccountStorage} from '../../js/store/createAccountStorage';
import {createStore} from '../../js/store/createStore';
import {createSyncEngine} from '../../js/sync/createSyncEngine';
import {createFakeStorage} from '../fakes/storage';

/**
 * Assembles the app's real client, store and sync engine without any screen. It syncs only when `runSync` is called.
 * `interceptRequest(config, sendRequest)` wraps every request, so that a test can delay it, lose it or lose its response.
 * Pass the `storage` of an earlier device to restart that device.
 */
export async function createDevice({apiUrl, account, storage = createFakeStorage(), getTime, interceptRequest}) {
  const sendRequest = axios.getAdapter(['http', 'fetch']);
  const adapter = (config) =>
    interceptRequest ? interceptRequest(config, () => sendRequest(config)) : sendRequest(config);
  const sessionEndReasons = [];
  const client = createApiClient({
    publicClient: createPublicClient({apiUrl, adapter}),
    tokens: account,
    onTokensChange: (tokens) => Object.assign(account, tokens),
    onSessionEnd: (reason) => sessionEndReasons.push(reason),
  });
  const store = await createStore({accountStorage: createAccountStorage(storage, account.user.id), getTime});

  /** Runs one sync, and resolves with its error or null. */
  async function runSync() {
    const engine = createSyncEngine({client, store});
    await engine.requestSync();
    engine.stopSync();
    return engine.status.getState().error;
  }

  return {client, storage, store, runSync, sessionEndReasons};
}
