import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

function getService(name) {
  return `br.com.semblante.${name}`;
}

async function readEntry(name) {
  const credentials = await getGenericPassword({service: getService(name)});
  return credentials ? JSON.parse(credentials.password) : null;
}

async function writeEntry(name, value) {
  await setGenericPassword(name, JSON.stringify(value), {
    service: getService(name),
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

/** Keeps the tokens of the current session and of ended sessions in the platform keystore, on this device only. */
export const keychain = {
  readTokens: () => readEntry('tokens'),
  writeTokens: (tokens) => writeEntry('tokens', tokens),
  async clearTokens() {
    await resetGenericPassword({service: getService('tokens')});
  },
  readEndedSessions: async () => (await readEntry('endedSessions')) ?? [],
  writeEndedSessions: (entries) => writeEntry('endedSessions', entries),
};
