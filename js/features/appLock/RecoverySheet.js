import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {useAppLock} from '../../session/AppLockContext';
import {useIsOffline, useSessionManager} from '../../session/SessionContext';

/** Replaces the lock with a sign-in. The local records and the sync queue stay, for the same account only. */
export function RecoverySheet({onDismiss}) {
  const {t} = useTranslation();
  const appLock = useAppLock();
  const sessionManager = useSessionManager();
  const isOffline = useIsOffline();

  async function requireSignIn() {
    await sessionManager.endSession('expired');
    // While the credentials remain on the device, so must the lock.
    if (sessionManager.state.getState().status === 'signedOut') {
      await appLock.removeSetting();
    }
  }

  return (
    <ConfirmSheet
      title={t('appLock.recoveryTitle')}
      message={t('appLock.recoveryMessage')}
      confirmLabel={t('appLock.recoveryConfirm')}
      isDestructive={false}
      onConfirm={requireSignIn}
      onDismiss={onDismiss}
    >
      <Notice tone="warning" message={isOffline && t('appLock.recoveryOffline')} />
    </ConfirmSheet>
  );
}
