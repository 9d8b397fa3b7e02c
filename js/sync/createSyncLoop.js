import {createStore as createObservableState} from 'zustand/vanilla';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

/**
 * Runs one `sync` at a time, again while `hasWaitingWork()`, and retries a failed one with exponential backoff.
 * `status` holds `{isSyncing, error}`, where `error` is that of the last sync.
 */
export function createSyncLoop({sync, hasWaitingWork, isOffline}) {
  const status = createObservableState(() => ({isSyncing: false, error: null}));
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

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
      error = await sync().then(
        () => null,
        (syncError) => syncError,
      );
    } while (!isStopped && (isRequested || (!error && hasWaitingWork())));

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

  /** Starts a sync when there is waiting work that no running sync will find. */
  function syncWaitingWork() {
    if (!activeRun && hasWaitingWork()) {
      requestSync();
    }
  }

  function stopSync() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return {status, requestSync, syncWaitingWork, stopSync};
}
