import {createSyncLoop} from './createSyncLoop';
import {pullPages} from './pullPages';
import {listWaitingChanges, pushQueue} from './pushQueue';

/** Pushes the store's queue and pulls the server's changes. See `createSyncLoop` for `status` and `requestSync`. */
export function createSyncEngine({client, store, isOffline = () => false}) {
  const hasWaitingWork = () => listWaitingChanges(store).length > 0;
  const loop = createSyncLoop({sync: exchangeChanges, hasWaitingWork, isOffline});
  let unsubscribeFromStore;

  async function exchangeChanges() {
    await pushQueue(client, store);
    try {
      await pullPages(client, store);
    } catch (error) {
      if (error.code !== 'epoch_changed') {
        throw error;
      }
      await store.requeueOwnRecords();
      await pushQueue(client, store);
      await pullPages(client, store);
    }
  }

  /** Syncs now, and after every later write. */
  function startSync() {
    unsubscribeFromStore = store.subscribe(loop.syncWaitingWork);
    loop.requestSync();
  }

  function stopSync() {
    loop.stopSync();
    unsubscribeFromStore?.();
  }

  return {status: loop.status, requestSync: loop.requestSync, startSync, stopSync};
}
