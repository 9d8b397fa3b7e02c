import {useTranslation} from 'react-i18next';
import {CheckRow} from '../../components/CheckRow';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {createSummaryJson} from '../../domain/summaryJson';
import {useServices} from '../../services/ServicesContext';
import {createFileName} from './createFileName';
import {useSummaryContent} from './useSummaryContent';

export function JsonExportSheet({onDismiss}) {
  const {t} = useTranslation();
  const {exportFiles} = useServices();
  const {content, hasNotes, toggleNotes} = useSummaryContent();

  async function shareJson() {
    const file = await exportFiles.writeFile({
      fileName: createFileName('json'),
      mimeType: 'application/json',
      content: createSummaryJson({...content, disclaimer: t('common.disclaimer')}),
      encoding: 'utf8',
    });
    try {
      await exportFiles.shareFile(file);
    } finally {
      exportFiles.removeFile(file);
    }
  }

  return (
    <ConfirmSheet
      title={t('summary.exportJson')}
      message={t('summary.jsonMessage')}
      confirmLabel={t('summary.share')}
      isDestructive={false}
      onConfirm={shareJson}
      onDismiss={onDismiss}
    >
      {hasNotes ? (
        <CheckRow
          title={t('summary.includeNotes')}
          description={t('summary.includeNotesHint')}
          isChecked={content.includesPrivateNotes}
          onPress={toggleNotes}
        />
      ) : null}
    </ConfirmSheet>
  );
}
