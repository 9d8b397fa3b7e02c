import {createStore as createObservableState} from 'zustand/vanilla';
import {createPublicClient} from '../api/createApiClient';
import {createEndedSessions} from './createEndedSessions';
import {openSession} from './openSession';

const USER_KEY = 'signedInUser';
const SIGNED_OUT_STATE = {status: 'signedOut', user: null, session: null, entryReason: null, endReason: null};

/**
 * Owns the signed-in account. `state.status` is `loading`, `failed`, `signedOut` or `signedIn`.
 * `entryReason` tells the first screen why the user signed in. `endReason` is `expired` or `deleted`.
 */
export function createSessionManager({services, apiUrl}) {
  const {storage, keychain, network} = services;
  const state = createObservableState(() => ({...SIGNED_OUT_STATE, status: 'loading'}));
  const connectivity = createObservableState(() => ({isOffline: false}));
  const publicClient = createPublicClient({apiUrl});
  const endedSessions = createEndedSessions({
    services,
    publicClient,
    isOffline: () => connectivity.getState().isOffline,
  });

  async function activateSession(user, tokens, entryReason = null) {
    const session = await openSession({services, apiUrl, publicClient, connectivity, user, tokens, onEnd: endSession});
    state.setState({status: 'signedIn', user, session, entryReason, endReason: null});
  }

  /** Resumes the stored account. A failed read sets the status `failed`, and erases nothing. */
  async function restoreSession() {
    state.setState({status: 'loading'});
    try {
      const [texts, tokens] = await Promise.all([storage.getMany([USER_KEY]), keychain.readTokens()]);
      const user = JSON.parse(texts[USER_KEY] ?? 'null');
      if (user && tokens?.userId === user.id) {
        await activateSession(user, tokens);
        return;
      }
      // The iOS keychain survives a reinstallation, and the storage does not.
      await keychain.clearTokens();
      state.setState(SIGNED_OUT_STATE);
    } catch {
      state.setState({status: 'failed'});
    }
  }

  async function saveUser(user) {
    await storage.setMany({[USER_KEY]: JSON.stringify(user)});
  }

  /** Takes the response of a sign-in or sign-up. */
  async function startSession({user, accessToken, refreshToken}, entryReason) {
    await endedSessions.endRetention(user.id);
    await keychain.writeTokens({userId: user.id, accessToken, refreshToken});
    await saveUser(user);
    await activateSession(user, {accessToken, refreshToken}, entryReason);
  }

  /** Signs out, also offline. Only the reason `expired` keeps the local data, for the same account's next sign-in. */
  async function endSession(endReason = null) {
    const {session} = state.getState();
    if (!session) {
      return;
    }
    session.closeSession();
    state.setState({status: 'loading', session: null});
    try {
      const isDataRetained = endReason === 'expired';
      if (endReason !== 'deleted') {
        const entry = {userId: session.userId, refreshToken: session.client.getRefreshToken()};
        await endedSessions.addEntry(entry, {isDataRetained});
      }
      if (!isDataRetained) {
        await session.eraseLocalData();
      }
      // The credentials go last: after an interruption, the next launch still finds the account.
      await storage.removeMany([USER_KEY]);
      await keychain.clearTokens();
      state.setState({...SIGNED_OUT_STATE, endReason});
    } catch {
      state.setState({status: 'failed'});
    }
  }

  /** Ignores an unchanged `user`: every reconnection fetches it, and a new object renders every screen again. */
  async function updateUser(user) {
    const {session, user: currentUser} = state.getState();
    if (session?.userId === user.id && JSON.stringify(user) !== JSON.stringify(currentUser)) {
      state.setState({user});
      await saveUser(user);
    }
  }

  /** Returns a function that stops the manager. */
  function startManager() {
    const unsubscribeFromNetwork = network.subscribe((isOffline) => {
      if (isOffline !== connectivity.getState().isOffline) {
        connectivity.setState({isOffline});
        endedSessions.processEntries();
      }
    });
    // Removes the exports of the previous run. After a failure, the next launch tries again.
    services.exportFiles.removeAllFiles().catch(() => {});
    // An expired session keeps its data, but not its reminders. After a failure, the next launch tries again.
    const unsubscribeFromState = state.subscribe(
      ({status}) => status === 'signedOut' && services.notifications.cancelReminders().catch(() => {}),
    );
    restoreSession();
    endedSessions.processEntries();
    return () => {
      unsubscribeFromState();
      unsubscribeFromNetwork();
      state.getState().session?.closeSession();
    };
  }

  return {
    state,
    connectivity,
    publicClient,
    startManager,
    restoreSession,
    startSession,
    endSession,
    updateUser,
  };
}
