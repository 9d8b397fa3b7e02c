import {useTranslation} from 'react-i18next';
import {useSession} from '../../session/SessionContext';
import {ConfirmSheet} from '../ConfirmSheet';
import {useToast} from '../Toast';

export function DeletePhotoSheet({photoId, onDeleted, onDismiss}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const showToast = useToast();

  async function deletePhoto() {
    await store.deleteRecord('photos', photoId);
    showToast(t('photos.deleted'));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('photos.deleteTitle')}
      message={t('photos.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deletePhoto}
      onDismiss={onDismiss}
    />
  );
}
