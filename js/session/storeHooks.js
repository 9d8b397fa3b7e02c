// Hooks that read the signed-in account's store, and render again when the result changes.
import {useMemo, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useIsOffline, useSession} from './SessionContext';

/** `readValue` receives the store. It must return an identical value while the store is unchanged. */
function useStoreValue(readValue) {
  const {store} = useSession();
  return useSyncExternalStore(store.subscribe, () => readValue(store));
}

export function useRecords(collection) {
  return useStoreValue((store) => store.listRecords(collection));
}

export function useRecord(collection, id) {
  return useStoreValue((store) => store.getRecord(collection, id));
}

/** Returns the confirmed applications, newest first. */
export function useHistory() {
  return useStoreValue((store) => store.listHistory());
}

/** Returns the store's queue, followed by the photos whose file has yet to be uploaded. These have `isUpload`. */
export function useSyncQueue() {
  const changes = useStoreValue((store) => store.listQueue());
  const uploads = useStore(useSession().photoSync.uploads);
  return useMemo(() => [...changes, ...uploads], [changes, uploads]);
}

/** Returns a clinic's unsent drafts, by visit id. */
export function useDrafts() {
  return useStore(useSession().draftStore.state);
}

export function useSyncStatus() {
  const {syncEngine, photoSync} = useSession();
  const {isSyncing, error} = useStore(syncEngine.status);
  const transferError = useStore(photoSync.status, (status) => status.error);
  return {isSyncing, error: error ?? transferError};
}

/** Returns false until the first pull is complete. Before that, the store may hold only a part of the account. */
export function useHasPulled() {
  return useStoreValue((store) => store.hasPulled());
}

/** Returns true while the first pull is expected: it is not complete, the device is online and no sync has failed. */
export function useIsFirstPullPending() {
  const hasPulled = useHasPulled();
  const isOffline = useIsOffline();
  const {error} = useSyncStatus();
  return !hasPulled && !isOffline && !error;
}
