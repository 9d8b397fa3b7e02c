import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/tokens';
import {Button} from '../Button';
import {Card} from '../Card';
import {Row} from '../layout';
import {Notice} from '../Notice';
import {useFormatter} from '../useFormatter';
import {DeletePhotoSheet} from './DeletePhotoSheet';
import {PhotoCaption} from './PhotoCaption';
import {PhotoThumbnail} from './PhotoThumbnail';

/** Sending the same file again cannot succeed, so the only action is to delete the photo. */
export function RefusedUploadCard({change: {record, error}}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card>
      <Row>
        <View style={styles.thumbnail}>
          <PhotoThumbnail photo={record} />
        </View>
        <PhotoCaption photo={record} />
      </Row>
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
  thumbnail: {width: sizes.touchTarget},
  action: {alignSelf: 'flex-end'},
});
