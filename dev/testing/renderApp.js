import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../js/App';
import {createAccountStorage} from '../../js/store/createAccountStorage';
import {createStore} from '../../js/store/createStore';
import {createFakeServices} from '../fakes/createFakeServices';
import {buildUser} from './factories';

// Nothing listens on this loopback port.
const UNREACHABLE_API_URL = 'http://127.0.0.1:9';

/** Stores `account`, which is a sign-in response, as the signed-in one. */
async function storeSession(services, {user, accessToken = 'access', refreshToken = 'refresh'}) {
  await services.storage.setMany({signedInUser: JSON.stringify(user)});
  await services.keychain.writeTokens({userId: user.id, accessToken, refreshToken});
}

/** Opens a new copy of the user's store, which shows what has been persisted. */
export function openStore(services, user) {
  return createStore({accountStorage: createAccountStorage(services.storage, user.id)});
}

/** Renders the whole app, and resolves when its first screen shows. With `account`, that account is signed in. */
export async function renderApp({services = createFakeServices(), apiUrl = UNREACHABLE_API_URL, account} = {}) {
  if (account) {
    await storeSession(services, account);
  }
  render(<App services={services} apiUrl={apiUrl} />);
  await screen.findAllByRole('heading');
  return {services, actor: userEvent.setup()};
}

/** Renders the app offline, for a patient who has pulled `records`, given by collection name. It needs no server. */
export async function renderOfflineApp({records = {}, services = createFakeServices(), user = buildUser()} = {}) {
  const store = await openStore(services, user);
  await store.applyPulledPage({changes: records, cursor: 'cursor'});
  services.network.setOffline(true);
  const {actor} = await renderApp({services, account: {user}});
  return {
    services,
    actor,
    user,
    readRecords: async (collection) => (await openStore(services, user)).listRecords(collection),
  };
}
