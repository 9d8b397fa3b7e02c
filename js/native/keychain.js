import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'br.com.semblante.tokens';

/** Keeps the session's tokens in the platform keystore, on this device only. */
export const keychain = {
  async readTokens() {
    const credentials = await getGenericPassword({service});
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async writeTokens(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearTokens() {
    await resetGenericPassword({service});
  },
};
