import {NativeModules, Platform} from 'react-native';
import {
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {biometrics} from '../biometrics';

jest.mock('react-native-keychain', () => require('../../../dev/testing/mockKeychainLibrary').mockKeychainLibrary());

const EXPECTED_OPTIONS = {
  service: 'br.com.semblante.appLock',
  accessControl: 'UserPresence',
  accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
  storage: 'KeystoreAESGCM',
  authenticationPrompt: {title: 'Title'},
};

beforeEach(() => {
  jest.clearAllMocks();
  isPasscodeAuthAvailable.mockResolvedValue(true);
  getGenericPassword.mockResolvedValue({password: 'enabled'});
});

test('enrolling replaces the entry with one that needs the user and the current passcode', async () => {
  await biometrics.enrollUser('Title');

  expect(resetGenericPassword).toHaveBeenCalledWith({service: EXPECTED_OPTIONS.service});
  expect(setGenericPassword).toHaveBeenCalledWith('appLock', 'enabled', EXPECTED_OPTIONS);
});

test('reading the entry authenticates the user', async () => {
  expect(await biometrics.authenticateUser('Title')).toBe('authenticated');
  expect(getGenericPassword).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});

test('a missing entry, which is read without a prompt, does not authenticate', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await biometrics.authenticateUser('Title')).toBe('invalidated');
});

test('a phone without a passcode is not enrolled', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await biometrics.enrollUser('Title')).toBe('noPasscode');
  expect(setGenericPassword).not.toHaveBeenCalled();
});

test.each([
  ['E_AUTH_CANCELED', 'canceled'],
  ['E_AUTH_INVALIDATED', 'invalidated'],
  ['E_PASSCODE_NOT_SET', 'noPasscode'],
  ['E_BIOMETRIC_LOCKOUT', 'failed'],
])('the error %s gives the result %s', async (code, expectedResult) => {
  getGenericPassword.mockRejectedValue({code});

  expect(await biometrics.authenticateUser('Title')).toBe(expectedResult);
});

describe('on Android 10', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    isPasscodeAuthAvailable.mockResolvedValue(false);
    NativeModules.AppLock = {isDeviceSecure: async () => true, confirmDeviceCredential: jest.fn(async () => true)};
  });

  test("a passcode is accepted through the system's confirmation screen", async () => {
    expect(await biometrics.authenticateUser('Title')).toBe('authenticated');
    expect(NativeModules.AppLock.confirmDeviceCredential).toHaveBeenCalledWith('Title');
  });

  test('leaving the confirmation screen cancels', async () => {
    NativeModules.AppLock.confirmDeviceCredential.mockResolvedValue(false);

    expect(await biometrics.authenticateUser('Title')).toBe('canceled');
  });
});
