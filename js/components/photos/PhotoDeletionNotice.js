import {useTranslation} from 'react-i18next';
import {useApplicationPhotos} from '../../session/photoHooks';
import {Notice} from '../Notice';

/** Warns that deleting the application also deletes its photos, when it has any. */
export function PhotoDeletionNotice({applicationId}) {
  const {t} = useTranslation();
  const count = useApplicationPhotos(applicationId).length;
  return <Notice tone="warning" message={count > 0 && t('photos.deletedWithApplication', {count})} />;
}
