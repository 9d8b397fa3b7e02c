import {NativeModules, Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// The system releases this entry after any enrolled biometric or the passcode. It survives a new fingerprint, and the
// system destroys it when the passcode is removed, so a passcode that someone else sets afterwards cannot read it.
const ENTRY_OPTIONS = {
  service: 'br.com.semblante.appLock',
  accessControl: ACCESS_CONTROL.USER_PRESENCE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
};
const RESULTS_BY_ERROR_CODE = {
  [ERROR_CODE.AUTH_CANCELED]: 'canceled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'invalidated',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'noPasscode',
};

// Before Android 11 the library neither detects nor accepts a passcode. There the system's confirmation screen runs
// first, which lets the library use the entry's key for five seconds without a prompt of its own.
const needsConfirmationScreen = () => Platform.OS === 'android' && Platform.Version < 30;

/** Resolves with the result of `accessEntry(options)`, or with the reason why the system refused it. */
async function runWithPrompt(title, accessEntry) {
  try {
    if (!(await (needsConfirmationScreen() ? NativeModules.AppLock.isDeviceSecure() : isPasscodeAuthAvailable()))) {
      return 'noPasscode';
    }
    if (needsConfirmationScreen() && !(await NativeModules.AppLock.confirmDeviceCredential(title))) {
      return 'canceled';
    }
    return await accessEntry({...ENTRY_OPTIONS, authenticationPrompt: {title}});
  } catch (error) {
    return RESULTS_BY_ERROR_CODE[error.code] ?? 'failed';
  }
}

async function readEntry(options) {
  return (await getGenericPassword(options)) ? 'authenticated' : 'invalidated';
}

async function replaceEntry(options) {
  // Android would otherwise reuse an invalidated key.
  await resetGenericPassword({service: options.service});
  await setGenericPassword('appLock', 'enabled', options);
  // Android prompts on the write, and iOS on the read.
  return readEntry(options);
}

/**
 * Each function shows one system prompt with `title`, and resolves with `authenticated`, `canceled`, `noPasscode`,
 * `invalidated` (the passcode was removed after `enrollUser`) or `failed`.
 */
export const biometrics = {
  enrollUser: (title) => runWithPrompt(title, replaceEntry),
  authenticateUser: (title) => runWithPrompt(title, readEntry),
};
