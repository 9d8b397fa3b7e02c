import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Fill, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {CompareButton} from '../../components/photos/CompareButton';
import {DeletePhotoSheet} from '../../components/photos/DeletePhotoSheet';
import {PhotoThumbnail} from '../../components/photos/PhotoThumbnail';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../components/useFormatter';
import {useApplicationPhotos, usePhotoFile, useUnsentPhoto} from '../../session/photoHooks';
import {useRecord} from '../../session/storeHooks';
import {sizes} from '../../theme/tokens';
import {DarkScreen, MissingPhotoScreen} from './DarkScreen';
import {PhotoFileState} from './PhotoFileState';
import {ZoomablePhoto} from './ZoomablePhoto';

function UploadNotice({photo}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const unsentPhoto = useUnsentPhoto(photo);
  if (unsentPhoto?.error) {
    return <Notice tone="error" message={formatError(unsentPhoto.error)} />;
  }
  return <Notice icon="cloud-upload-outline" message={unsentPhoto && t('photos.waitingMessage')} />;
}

function PhotoStrip({photos, selectedId, onSelect}) {
  const {t} = useTranslation();
  return (
    <Row gap="tiny" role="radiogroup" aria-label={t('photos.title')} style={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-checked={photo.id === selectedId}
          aria-label={t('photos.tileLabel', {
            kind: t(`photos.kinds.${photo.kind}`),
            position: index + 1,
            photoCount: photos.length,
          })}
          onPress={() => onSelect(photo)}
          style={styles.stripItem}
        >
          <PhotoThumbnail photo={photo} isSelected={photo.id === selectedId} />
        </Touchable>
      ))}
    </Row>
  );
}

function PhotoViewer({photo, navigation}) {
  const {t} = useTranslation();
  const {formatDate, formatProductName} = useFormatter();
  const application = useRecord('applications', photo.applicationId);
  const photos = useApplicationPhotos(photo.applicationId);
  const file = usePhotoFile(photo, 'image');
  const [isDeleting, setIsDeleting] = useState(false);
  const kind = t(`photos.kinds.${photo.kind}`);
  const showPhoto = ({id}) => navigation.setParams({id});

  const deleteButton = (
    <IconButton icon="delete-outline" label={t('photos.delete')} color="text" onPress={() => setIsDeleting(true)} />
  );
  const footer = (
    <>
      <UploadNotice photo={photo} />
      {photos.length > 1 ? <PhotoStrip photos={photos} selectedId={photo.id} onSelect={showPhoto} /> : null}
      <Row>
        <Fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {application && formatProductName(application)}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {t('photos.addedOn', {date: formatDate(photo.createdAt, 'numeric')})}
          </Text>
        </Fill>
        <CompareButton photo={photo} />
      </Row>
    </>
  );
  return (
    <DarkScreen title={kind} actions={deleteButton} footer={footer}>
      {file.uri ? (
        <ZoomablePhoto
          key={photo.id}
          uri={file.uri}
          label={t('photos.imageLabel', {kind})}
          onSwipe={(step) => showPhoto(photos[photos.indexOf(photo) + step] ?? photo)}
        />
      ) : (
        <PhotoFileState photo={photo} file={file} />
      )}
      {isDeleting ? (
        <DeletePhotoSheet photoId={photo.id} onDeleted={navigation.goBack} onDismiss={() => setIsDeleting(false)} />
      ) : null}
    </DarkScreen>
  );
}

export function PhotoViewerScreen({navigation, route}) {
  const photo = useRecord('photos', route.params.id);
  return photo ? <PhotoViewer photo={photo} navigation={navigation} /> : <MissingPhotoScreen />;
}

const styles = StyleSheet.create({
  strip: {justifyContent: 'center'},
  stripItem: {width: sizes.button, flexShrink: 1},
});
