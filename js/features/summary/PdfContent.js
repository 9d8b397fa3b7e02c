import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/ScrollContent';
import {EmptyState} from '../../components/states';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../theme/useTheme';
import {Bar} from './Bar';

function PdfState(props) {
  return (
    <ScrollContent>
      <EmptyState {...props} />
    </ScrollContent>
  );
}

/** Shows the result of `usePdfFile`: its progress, its error or its pages. */
export function PdfContent({pdf: {file, pageCount, progress, error, retryExport}}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {PdfPreview} = useServices();
  const [unviewableFile, setUnviewableFile] = useState(null);

  if (error) {
    return (
      <PdfState icon="alert-circle-outline" title={t('summary.pdfFailedTitle')} message={t('summary.pdfFailedMessage')}>
        <Button label={t('common.retry')} icon="refresh" variant="outlined" onPress={retryExport} />
      </PdfState>
    );
  }
  if (!file) {
    return (
      <PdfState icon="file-document-outline" title={t('summary.creatingPdf')}>
        <Bar
          accessible
          role="progressbar"
          aria-label={t('summary.creatingPdf')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          fraction={progress}
          color={colors.primary}
        />
      </PdfState>
    );
  }
  if (file === unviewableFile) {
    return (
      <PdfState
        icon="file-eye-outline"
        title={t('summary.previewFailedTitle')}
        message={t('summary.previewFailedMessage')}
      />
    );
  }
  return (
    <PdfPreview
      uri={file.uri}
      label={t('summary.previewLabel', {count: pageCount})}
      backgroundColor={colors.cardOutline}
      onError={() => setUnviewableFile(file)}
    />
  );
}
