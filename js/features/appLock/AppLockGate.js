import {useEffect, useMemo} from 'react';
import {AppState, View} from 'react-native';
import {useStore} from 'zustand';
import {createStore as createObservableState} from 'zustand/vanilla';
import {useServices} from '../../services/ServicesContext';
import {AppLockContext} from '../../session/AppLockContext';
import {createAppLock} from '../../session/createAppLock';
import {useSessionManager} from '../../session/SessionContext';
import {createStylesHook} from '../../theme/useTheme';
import {UnlockScreen} from './UnlockScreen';

const SIGNED_OUT_STATE = createObservableState(() => ({status: 'disabled', backgroundedAt: null}));

/** Returns the signed-in account's lock, or null without an account. */
function useSessionLock() {
  const {biometrics} = useServices();
  const accountStorage = useStore(useSessionManager().state, ({session}) => session?.accountStorage);
  const appLock = useMemo(
    () => (accountStorage ? createAppLock({accountStorage, biometrics}) : null),
    [accountStorage, biometrics],
  );

  useEffect(() => {
    if (appLock) {
      appLock.loadSetting();
      const subscription = AppState.addEventListener('change', appLock.handleAppStateChange);
      return () => subscription.remove();
    }
  }, [appLock]);
  return appLock;
}

/** Hides its children from sight, touch and screen readers while the app is locked. They stay mounted. */
export function AppLockGate({children}) {
  const styles = useStyles();
  const {appSwitcher} = useServices();
  const appLock = useSessionLock();
  const status = useStore(appLock?.state ?? SIGNED_OUT_STATE, (state) => state.status);
  // Hiding on the way to the background keeps the content out of the first frames after a timeout.
  const isHidden = useStore(
    appLock?.state ?? SIGNED_OUT_STATE,
    (state) => state.status !== 'disabled' && (state.status !== 'unlocked' || state.backgroundedAt !== null),
  );

  useEffect(() => appSwitcher.setContentHidden(status !== 'disabled'), [appSwitcher, status]);

  return (
    <AppLockContext value={appLock}>
      <View style={styles.root}>
        <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
          {children}
        </View>
        {status === 'locked' || status === 'unreadable' ? (
          <UnlockScreen key={status} isSettingUnreadable={status === 'unreadable'} />
        ) : null}
      </View>
    </AppLockContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
}));
