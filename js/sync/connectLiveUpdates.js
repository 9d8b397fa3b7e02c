import {io} from 'socket.io-client';
import {fetchProfile} from '../api/accounts';

const REAUTHENTICATION_DELAY_MS = 5000;

/**
 * Calls `onRecordChange` on a `changed` event, and `onAccountChange` on an `account_changed` event.
 * Calls both on every connection, because events are not replayed.
 */
export function connectLiveUpdates({apiUrl, client, onRecordChange, onAccountChange}) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 30000,
    auth: (provideAuth) => provideAuth({token: client.getAccessToken()}),
  });
  let isClosed = false;
  let timer;

  async function reauthenticateSocket() {
    // Any request refreshes an expired access token. If it fails, the next refusal schedules another attempt.
    await fetchProfile(client).catch(() => {});
    if (!isClosed) {
      socket.connect();
    }
  }

  socket.on('connect', onRecordChange);
  socket.on('connect', onAccountChange);
  socket.on('changed', onRecordChange);
  socket.on('account_changed', onAccountChange);
  socket.on('connect_error', () => {
    // Socket.IO reconnects by itself after a network failure, but not after the server has refused the token.
    if (!socket.active) {
      timer = setTimeout(reauthenticateSocket, REAUTHENTICATION_DELAY_MS);
    }
  });

  return {
    reconnectSocket() {
      clearTimeout(timer);
      socket.disconnect().connect();
    },
    closeSocket() {
      isClosed = true;
      clearTimeout(timer);
      socket.disconnect();
    },
  };
}
