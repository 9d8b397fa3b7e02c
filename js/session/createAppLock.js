import {createStore as createObservableState} from 'zustand/vanilla';

export const BACKGROUND_TIMEOUT_MS = 60000;
const SETTING_KEY = 'isAppLockEnabled';

/**
 * The lock of one account on this device. `state.status` is `loading`, `unreadable`, `disabled`, `locked` or
 * `unlocked`. `unlockApp` and `setEnabled` resolve with the result of the biometrics service's prompt.
 */
export function createAppLock({accountStorage, biometrics}) {
  const state = createObservableState(() => ({status: 'loading', backgroundedAt: null}));

  async function loadSetting() {
    try {
      state.setState({status: (await accountStorage.readValue(SETTING_KEY)) ? 'locked' : 'disabled'});
    } catch {
      state.setState({status: 'unreadable'});
    }
  }

  /** The system prompt can itself background the app, so the timeout restarts when the prompt succeeds. */
  function markAuthenticated(status) {
    state.setState(({backgroundedAt}) => ({status, backgroundedAt: backgroundedAt === null ? null : Date.now()}));
  }

  async function unlockApp(promptTitle) {
    const result = await biometrics.authenticateUser(promptTitle);
    if (result === 'authenticated') {
      markAuthenticated('unlocked');
    }
    return result;
  }

  async function setEnabled(isEnabled, promptTitle) {
    const result = await (isEnabled ? biometrics.enrollUser(promptTitle) : biometrics.authenticateUser(promptTitle));
    if (result === 'authenticated') {
      await accountStorage.writeValues({[SETTING_KEY]: isEnabled});
      markAuthenticated(isEnabled ? 'unlocked' : 'disabled');
    }
    return result;
  }

  /** Takes a value of React Native's AppState. `inactive`, which a system dialog causes on iOS, changes nothing. */
  function handleAppStateChange(appState) {
    const {status, backgroundedAt} = state.getState();
    if (appState === 'background' && backgroundedAt === null) {
      state.setState({backgroundedAt: Date.now()});
    } else if (appState === 'active' && backgroundedAt !== null) {
      const elapsedMs = Date.now() - backgroundedAt;
      // A negative duration means that the clock was set back.
      const hasTimedOut = elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0;
      state.setState({status: status === 'unlocked' && hasTimedOut ? 'locked' : status, backgroundedAt: null});
    }
  }

  return {
    state,
    loadSetting,
    unlockApp,
    setEnabled,
    handleAppStateChange,
    removeSetting: () => accountStorage.removeValues([SETTING_KEY]),
  };
}
