import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {RefusedUploadCard} from '../../components/photos/RefusedUploadCard';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {EmptyState} from '../../components/states';
import {useIsOffline, useSession} from '../../session/SessionContext';
import {useSyncQueue, useSyncStatus} from '../../session/storeHooks';
import {FailedChangeCard} from './FailedChangeCard';

// More failures appear as these are resolved.
const MAX_VISIBLE_FAILURE_COUNT = 30;

function SyncSummary({waitingMessage}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {error} = useSyncStatus();
  if (isOffline || error) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t(isOffline ? 'common.offline' : 'sync.unreachableTitle')}
        message={t('sync.offlineMessage')}
      >
        <Notice icon="cloud-clock-outline" message={waitingMessage} />
      </EmptyState>
    );
  }
  if (waitingMessage) {
    return <EmptyState icon="cloud-upload-outline" title={waitingMessage} />;
  }
  return <EmptyState icon="cloud-check-outline" title={t('sync.upToDateTitle')} message={t('sync.upToDateMessage')} />;
}

export function SyncStatusScreen() {
  const {t} = useTranslation();
  const {refreshData} = useSession();
  const isOffline = useIsOffline();
  const {isSyncing} = useSyncStatus();
  const queue = useSyncQueue();
  const failedChanges = queue.filter((change) => change.error);
  const waitingCount = queue.length - failedChanges.length;
  const waitingMessage = waitingCount > 0 && t('sync.waitingCount', {count: waitingCount});

  return (
    <Screen
      title={t('sync.title')}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          variant="outlined"
          disabled={isOffline}
          isLoading={isSyncing}
          onPress={refreshData}
        />
      }
    >
      {failedChanges.length > 0 ? (
        <>
          <Notice icon="cloud-clock-outline" message={waitingMessage} />
          <Section title={t('sync.failedSection')}>
            {failedChanges.slice(0, MAX_VISIBLE_FAILURE_COUNT).map((change) => {
              const ChangeCard = change.isUpload ? RefusedUploadCard : FailedChangeCard;
              return <ChangeCard key={change.record.id} change={change} />;
            })}
          </Section>
        </>
      ) : (
        <SyncSummary waitingMessage={waitingMessage} />
      )}
    </Screen>
  );
}
