import {useTranslation} from 'react-i18next';
import {DATA_EXPORT_PATH} from '../../api/privacy';
import {Button} from '../../components/Button';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useIsOffline, useSession} from '../../session/SessionContext';
import {useSyncQueue} from '../../session/storeHooks';
import {ArchiveCard} from './ArchiveCard';
import {ExportCard} from './ExportCard';
import {OfflineNotice} from './OfflineNotice';
import {useShareDownload} from './useShareDownload';

export function DataExportScreen() {
  const {t} = useTranslation();
  const {user} = useSession();
  const isOffline = useIsOffline();
  const unsyncedCount = useSyncQueue().length;
  const download = useShareDownload({path: DATA_EXPORT_PATH, extension: 'json', mimeType: 'application/json'});

  return (
    <Screen title={t('privacy.export.title')}>
      <OfflineNotice />
      <Notice tone="warning" message={unsyncedCount > 0 && t('privacy.export.unsynced', {count: unsyncedCount})} />
      <ExportCard
        icon="file-document-outline"
        title={t('privacy.export.jsonTitle')}
        message={t(`privacy.export.jsonMessage.${user.role}`)}
        error={download.error}
      >
        <Button
          label={t('privacy.export.shareJson')}
          icon="export-variant"
          disabled={isOffline}
          isLoading={download.isPending}
          onPress={download.mutate}
        />
      </ExportCard>
      {user.role === 'patient' ? <ArchiveCard /> : null}
      <Footnote icon="shield-lock-outline" message={t('privacy.export.warning')} />
    </Screen>
  );
}
