import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState, LoadingState} from '../../components/states';
import {useToast} from '../../components/Toast';
import {useFormatter} from '../../components/useFormatter';
import {useIsOffline} from '../../session/SessionContext';
import {ImportPreview} from './ImportPreview';
import {OfflineNotice} from './OfflineNotice';
import {useDataImport} from './useDataImport';

/** Describes the `valuePath` of an InvalidValueError in the user's words: the kind of record and its number. */
function describeDamage(t, valuePath) {
  const [, collection, index] = /^(applications|homeProducts|routineChecks)\[(\d+)\]/.exec(valuePath) ?? [];
  const location = collection && t(`privacy.import.damagedRecord.${collection}`, {number: Number(index) + 1});
  return [t('privacy.import.damaged'), location, t('privacy.import.exportAgain')].filter(Boolean).join(' ');
}

function PreviewState({preview: {isPending, error, data}}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  if (isPending) {
    return <LoadingState message={t('privacy.import.reading')} />;
  }
  if (error) {
    const message = error.valuePath ? describeDamage(t, error.valuePath) : formatError(error);
    return <EmptyState icon="file-alert-outline" title={t('privacy.import.refusedTitle')} message={message} />;
  }
  if (data) {
    return <ImportPreview fileName={data.fileName} exportedAt={data.dataExport.exportedAt} plan={data.plan} />;
  }
  return (
    <EmptyState
      icon="tray-arrow-down"
      title={t('privacy.import.introTitle')}
      message={t('privacy.import.introMessage')}
    />
  );
}

export function DataImportScreen({navigation}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const {preview, confirmation} = useDataImport();
  const hasChanges = preview.data?.plan.addedCount > 0;

  function showTimeline() {
    showToast(t('privacy.import.done'));
    navigation.popTo('Tabs', {screen: 'Timeline'});
  }

  function selectFile() {
    confirmation.reset();
    preview.mutate();
  }

  const footer = (
    <>
      <Notice tone="error" message={confirmation.error && formatError(confirmation.error)} />
      {hasChanges ? (
        <Button
          label={t('privacy.import.confirm')}
          disabled={isOffline}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(preview.data.dataExport, {onSuccess: showTimeline})}
        />
      ) : null}
      <Button
        label={t(preview.data ? 'privacy.import.selectOtherFile' : 'privacy.import.selectFile')}
        variant={hasChanges ? 'text' : 'filled'}
        disabled={isOffline || preview.isPending || confirmation.isPending}
        onPress={selectFile}
      />
    </>
  );
  return (
    <Screen title={t('privacy.import.title')} footer={footer}>
      <OfflineNotice />
      <PreviewState preview={preview} />
    </Screen>
  );
}
