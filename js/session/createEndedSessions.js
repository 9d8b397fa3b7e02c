import {revokeSession} from '../api/accounts';
import {createSerialQueue} from '../domain/createSerialQueue';
import {createAccountStorage} from '../store/createAccountStorage';

// The flag is in the account's storage, because the iOS keychain outlasts that data after a reinstallation.
const RETENTION_KEY = 'isRetainedAfterSessionEnd';

/**
 * Keeps `{userId, refreshToken}` of each ended session in the keychain, only to send it to the sign-out route. That
 * request ends a session that was signed out offline, and reveals the deletion of an account whose data is retained.
 */
export function createEndedSessions({services, publicClient, isOffline}) {
  const {keychain, storage, openPhotoDirectory} = services;
  const enqueueUpdate = createSerialQueue();

  function updateEntries(transformEntries) {
    return enqueueUpdate(async () => keychain.writeEndedSessions(transformEntries(await keychain.readEndedSessions())));
  }

  /** Resolves with whether the account is deleted. Rejects unless the server's session has ended. */
  async function revokeToken(refreshToken) {
    try {
      await revokeSession(publicClient, refreshToken);
      return false;
    } catch (error) {
      if (!['account_deleted', 'invalid_token'].includes(error.code)) {
        throw error;
      }
      return error.code === 'account_deleted';
    }
  }

  async function processEntry({userId, refreshToken}) {
    if (isOffline()) {
      return;
    }
    const isAccountDeleted = await revokeToken(refreshToken);
    const accountStorage = createAccountStorage(storage, userId);
    if (await accountStorage.readValue(RETENTION_KEY)) {
      if (!isAccountDeleted) {
        return;
      }
      await openPhotoDirectory(userId).eraseFiles();
      await accountStorage.eraseValues();
    }
    await updateEntries((entries) => entries.filter((entry) => entry.refreshToken !== refreshToken));
  }

  /** Never rejects: an entry that fails stays for the next call. */
  async function processEntries() {
    const entries = await keychain.readEndedSessions().catch(() => []);
    await Promise.allSettled(entries.map(processEntry));
  }

  /** Resolves before the server answers. Never rejects, because a failed write must not prevent a sign-out. */
  async function addEntry(entry, {isDataRetained}) {
    await Promise.allSettled([
      isDataRetained && createAccountStorage(storage, entry.userId).writeValues({[RETENTION_KEY]: true}),
      updateEntries((entries) => [...entries, entry]),
    ]);
    processEntry(entry).catch(() => {});
  }

  return {
    addEntry,
    processEntries,
    /** Call it when `userId` signs in again. From then on, the new session detects a deletion. */
    endRetention: (userId) => createAccountStorage(storage, userId).removeValues([RETENTION_KEY]),
  };
}
