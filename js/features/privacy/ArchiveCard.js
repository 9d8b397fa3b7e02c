import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ARCHIVE_FILE_PATH, fetchArchiveState, requestArchive} from '../../api/privacy';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useFormatter} from '../../components/useFormatter';
import {formatAmountNumber} from '../../domain/amounts';
import {useIsOffline, useSession} from '../../session/SessionContext';
import {useRecords} from '../../session/storeHooks';
import {ExportCard} from './ExportCard';
import {useShareDownload} from './useShareDownload';

const QUERY_KEY = ['exportArchive'];
// The server also announces a finished archive. Polling covers a lost socket and a failed job.
const POLL_INTERVAL_MS = 5000;

function ArchiveStatus({archive}) {
  const {t, i18n} = useTranslation();
  const {formatDate} = useFormatter();
  if (archive.status === 'pending') {
    return <Notice icon="progress-clock" message={t('privacy.export.archivePending')} />;
  }
  if (archive.status === 'failed') {
    return <Notice tone="error" message={t('privacy.export.archiveFailed')} />;
  }
  const details = {
    size: formatAmountNumber(Math.ceil(archive.byteCount / 1e5) / 10, i18n.language),
    date: formatDate(archive.expiresAt, 'dayAndMonth'),
    time: formatDate(archive.expiresAt, 'time'),
  };
  return <Notice tone="primary" message={t('privacy.export.archiveReady', details)} />;
}

export function ArchiveCard() {
  const {t} = useTranslation();
  const {client, queryClient, syncEngine} = useSession();
  const isOffline = useIsOffline();
  const waitingPhotoCount = useRecords('photos').filter((photo) => !photo.uploadedAt).length;
  const archiveState = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchArchiveState(client),
    enabled: !isOffline,
    refetchInterval: (query) => query.state.data?.archive?.status === 'pending' && POLL_INTERVAL_MS,
  });
  const archiveRequest = useMutation({
    mutationFn: () => syncEngine.requestSync().then(() => requestArchive(client)),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
  });
  const download = useShareDownload({path: ARCHIVE_FILE_PATH, extension: 'zip', mimeType: 'application/zip'});
  const archive = archiveState.data?.archive;
  const isReady = archive?.status === 'ready';

  // The card shows one error, which must be that of the latest action.
  function startRequest() {
    download.reset();
    archiveRequest.mutate();
  }

  function startDownload() {
    archiveRequest.reset();
    download.mutate();
  }

  return (
    <ExportCard
      icon="folder-zip-outline"
      title={t('privacy.export.archiveTitle')}
      message={t('privacy.export.archiveMessage')}
      error={archiveRequest.error ?? download.error ?? archiveState.error}
    >
      <Notice
        tone="warning"
        message={waitingPhotoCount > 0 && t('privacy.export.photosNotUploaded', {count: waitingPhotoCount})}
      />
      {archive ? <ArchiveStatus archive={archive} /> : null}
      {isReady ? (
        <Button
          label={t('privacy.export.shareArchive')}
          icon="download"
          disabled={isOffline || archiveRequest.isPending}
          isLoading={download.isPending}
          onPress={startDownload}
        />
      ) : null}
      <Button
        label={t(isReady ? 'privacy.export.requestArchiveAgain' : 'privacy.export.requestArchive')}
        variant={isReady ? 'text' : 'outlined'}
        disabled={isOffline || download.isPending}
        isLoading={archiveState.isLoading || archiveRequest.isPending || archive?.status === 'pending'}
        onPress={startRequest}
      />
    </ExportCard>
  );
}
