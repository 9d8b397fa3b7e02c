import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {useSessionManager} from '../../session/SessionContext';
import {useDrafts, useSyncQueue} from '../../session/storeHooks';

export function SignOutSheet({onDismiss}) {
  const {t} = useTranslation();
  const {endSession} = useSessionManager();
  const draftItems = Object.values(useDrafts()).flatMap((draft) => draft.items);
  const unsyncedCount = useSyncQueue().length + draftItems.length;
  return (
    <ConfirmSheet
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOut')}
      isDestructive={unsyncedCount > 0}
      onConfirm={endSession}
      onDismiss={onDismiss}
    >
      <Notice tone="warning" message={unsyncedCount > 0 && t('profile.unsyncedWarning', {count: unsyncedCount})} />
    </ConfirmSheet>
  );
}
