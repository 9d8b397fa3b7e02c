import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../components/ScrollContent';
import {EmptyState, ErrorState, LoadingState} from '../../components/states';

/** Explains why `file`, which `usePhotoFile` returned for `photo`, has no URI. */
export function PhotoFileState({photo, file}) {
  const {t} = useTranslation();
  if (photo.uploadedAt && !file.error) {
    return <LoadingState />;
  }
  return (
    <ScrollContent>
      {photo.uploadedAt ? (
        <ErrorState error={file.error} onRetry={file.retryDownload} />
      ) : (
        <EmptyState
          icon="cloud-clock-outline"
          title={t('photos.notUploadedTitle')}
          message={t('photos.notUploadedMessage')}
        />
      )}
    </ScrollContent>
  );
}
