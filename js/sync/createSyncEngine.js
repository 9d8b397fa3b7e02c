import {createStore as createObservableState} from 'zustand/vanilla';
import {pullPages} from './pullPages';
import {listWaitingChanges, pushQueue} from './pushQueue';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

/**
 * Runs one sync at a time, and retries a failed one with exponential backoff.
 * `status` holds `{isSyncing, error}`, where `error` is that of the last sync.
 */
export function createSyncEngine({client, store, isOffline = () => false}) {
  const status = createObservableState(() => ({isSyncing: false, error: null}));
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;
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

  function scheduleRetry() {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // The random part keeps devices from retrying together after an outage.
    retryTimer = setTimeout(requestSync, delayMs * (0.5 + Math.random() / 2));
  }

  async function runWhileRequested() {
    clearTimeout(retryTimer);
    status.setState({isSyncing: true});
    let error = null;
    do {
      isRequested = false;
      error = await exchangeChanges().then(
        () => null,
        (syncError) => syncError,
      );
    } while (!isStopped && (isRequested || (!error && listWaitingChanges(store).length > 0)));

    activeRun = null;
    if (!error) {
      failureCount = 0;
    } else if (!isStopped) {
      scheduleRetry();
    }
    status.setState({isSyncing: false, error});
  }

  /** Resolves when a sync that started after this call has ended. Never rejects: see `status`. */
  function requestSync() {
    if (isStopped || isOffline()) {
      return Promise.resolve();
    }
    isRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  /** Syncs now, and after every later write. */
  function start() {
    unsubscribeFromStore = store.subscribe(() => {
      if (!activeRun && listWaitingChanges(store).length > 0) {
        requestSync();
      }
    });
    requestSync();
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromStore?.();
  }

  return {status, requestSync, start, stop};
}
