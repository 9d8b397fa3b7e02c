import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../Button';
import {Card} from '../Card';
import {Notice} from '../Notice';
import {useFormatter} from '../useFormatter';
import {DeletePhotoSheet} from './DeletePhotoSheet';
import {PhotoCaption} from './PhotoCaption';

/** Sending the same file again cannot succeed, so the only action is to delete the photo. */
export function RefusedUploadCard({change: {record, error}}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card>
      <PhotoCaption photo={record} />
      <Notice tone="error" message={formatError(error)} />
      <Button
        label={t('photos.delete')}
        variant="dangerText"
        isCompact
        onPress={() => setIsDeleting(true)}
        style={styles.action}
      />
      {isDeleting ? <DeletePhotoSheet photoId={record.id} onDismiss={() => setIsDeleting(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {alignSelf: 'flex-end'},
});
