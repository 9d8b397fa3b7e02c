import {useToast} from '../../components/Toast';
import {useSession} from '../../session/SessionContext';

/**
 * Returns `sendSyncedRequest(request, successMessage)`, for a `request(client)` that changes synced records on the server.
 * The changes arrive through a sync, which keeps them in order with those of the clinic.
 */
export function useSyncedRequest() {
  const {client, syncEngine} = useSession();
  const showToast = useToast();

  return async function sendSyncedRequest(request, successMessage) {
    try {
      await request(client);
    } catch (error) {
      // After a conflict, the sync brings the version that the patient has not seen.
      syncEngine.requestSync();
      throw error;
    }
    await syncEngine.requestSync();
    showToast(successMessage);
  };
}
