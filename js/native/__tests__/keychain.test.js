import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from '../keychain';

jest.mock('react-native-keychain', () => require('../../../dev/testing/mockKeychainLibrary').mockKeychainLibrary());

const service = 'br.com.semblante.tokens';

test('tokens are stored on this device only, without a prompt', async () => {
  await keychain.writeTokens({accessToken: 'access'});

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', '{"accessToken":"access"}', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('stored tokens are parsed', async () => {
  getGenericPassword.mockResolvedValue({password: '{"accessToken":"access"}'});

  expect(await keychain.readTokens()).toEqual({accessToken: 'access'});
  expect(getGenericPassword).toHaveBeenCalledWith({service});
});

test('a missing entry reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.readTokens()).toBeNull();
});

test('clearing removes the same entry', async () => {
  await keychain.clearTokens();

  expect(resetGenericPassword).toHaveBeenCalledWith({service});
});

test('ended sessions have their own entry', async () => {
  await keychain.writeEndedSessions([{userId: 'user'}]);

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'endedSessions',
    '[{"userId":"user"}]',
    expect.objectContaining({service: 'br.com.semblante.endedSessions'}),
  );
});

test('a missing entry of ended sessions reads as an empty list', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.readEndedSessions()).toEqual([]);
});
