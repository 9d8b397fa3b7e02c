import {NativeModules} from 'react-native';

/** Returns react-native-keychain with its real constants, and with mocks for the functions that the app calls. */
export function mockKeychainLibrary() {
  NativeModules.RNKeychainManager = {getConstants: () => ({})};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    isPasscodeAuthAvailable: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
}
