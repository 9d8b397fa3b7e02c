import {QueryClient} from '@tanstack/react-query';
import {isTransientError} from '../api/ApiError';
import {createApiClient} from '../api/createApiClient';
import {createAccountStorage} from '../store/createAccountStorage';
import {createDraftStore} from '../store/createDraftStore';
import {createPhotoFiles} from '../store/createPhotoFiles';
import {createStore} from '../store/createStore';
import {connectLiveUpdates} from '../sync/connectLiveUpdates';
import {createPhotoSync} from '../sync/createPhotoSync';
import {createSyncEngine} from '../sync/createSyncEngine';

export const PROFILE_QUERY_NAME = 'profile';
const MAX_QUERY_RETRY_COUNT = 2;

function createQueryClient(isOffline) {
  const retry = (retryCount, error) => !isOffline() && isTransientError(error) && retryCount < MAX_QUERY_RETRY_COUNT;
  // With the network mode `always`, an offline call fails and the screen says so. The default would send it later.
  return new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry}, mutations: {networkMode: 'always', gcTime: 0}},
  });
}

/** Loads the account's store, and creates everything that lives as long as the account is signed in. */
export async function openSession({services, apiUrl, publicClient, connectivity, user, tokens, onEnd}) {
  const isOffline = () => connectivity.getState().isOffline;
  const isPatient = user.role === 'patient';
  let isClosed = false;

  const accountStorage = createAccountStorage(services.storage, user.id);
  const store = await createStore({accountStorage});
  const photoFiles = await createPhotoFiles({directory: services.openPhotoDirectory(user.id), store});
  const draftStore = await createDraftStore({accountStorage});
  // A response that arrives after `closeSession` must not touch the keychain or the session of the next account.
  const client = createApiClient({
    publicClient,
    tokens,
    onTokensChange: (newTokens) => !isClosed && services.keychain.writeTokens({userId: user.id, ...newTokens}),
    onSessionEnd: (reason) => !isClosed && onEnd(reason),
  });
  const queryClient = createQueryClient(isOffline);
  const syncEngine = createSyncEngine({client, store, isOffline});
  const photoSync = createPhotoSync({client, store, photoFiles, syncEngine, isOffline});

  function refreshRecords() {
    const predicate = ({queryKey}) => queryKey[0] !== PROFILE_QUERY_NAME;
    return Promise.all([isPatient && syncEngine.requestSync(), queryClient.invalidateQueries({predicate})]);
  }

  function refreshProfile() {
    return queryClient.invalidateQueries({queryKey: [PROFILE_QUERY_NAME]});
  }

  /** Syncs, and refetches the profile and the queries that are on screen. */
  function refreshData() {
    return Promise.all([refreshRecords(), refreshProfile()]);
  }

  const liveUpdates = connectLiveUpdates({
    apiUrl,
    client,
    onRecordChange: refreshRecords,
    onAccountChange: refreshProfile,
  });
  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    if (!isOffline()) {
      liveUpdates.reconnectSocket();
      refreshData();
    }
  });
  if (isPatient) {
    syncEngine.startSync();
    photoSync.startSync();
  }

  function closeSession() {
    isClosed = true;
    unsubscribeFromConnectivity();
    liveUpdates.closeSocket();
    syncEngine.stopSync();
    photoSync.stopSync();
    photoFiles.closeDirectory();
    queryClient.clear();
  }

  return {
    userId: user.id,
    accountStorage,
    apiUrl,
    client,
    draftStore,
    queryClient,
    store,
    syncEngine,
    photoFiles,
    photoSync,
    refreshData,
    closeSession,
    /** Continues with the tokens of a newer sign-in of the same account. */
    async replaceTokens(newTokens) {
      await client.replaceTokens(newTokens);
      liveUpdates.reconnectSocket();
    },
    /** Removes everything of the account from this device. Call `closeSession` first. */
    async eraseLocalData() {
      await services.notifications.cancelReminders();
      await services.exportFiles.removeAllFiles();
      await photoFiles.eraseFiles();
      await accountStorage.eraseValues();
    },
  };
}
