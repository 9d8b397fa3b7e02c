import {Children} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnsentPhoto} from '../../session/photoHooks';
import {radius, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {PhotoThumbnail} from './PhotoThumbnail';

const BADGES = {
  waiting: {icon: 'cloud-upload-outline', color: 'text'},
  refused: {icon: 'alert-circle', color: 'error'},
};

function PhotoTile({photo, position, photoCount, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const unsentPhoto = useUnsentPhoto(photo);
  const status = unsentPhoto && (unsentPhoto.error ? 'refused' : 'waiting');
  const kind = t(`photos.kinds.${photo.kind}`);
  const label = [t('photos.tileLabel', {kind, position, photoCount}), status && t(`photos.${status}`)];
  const choiceProps = isSelected === undefined ? {} : {role: 'radio', 'aria-checked': isSelected};
  return (
    <Touchable aria-label={label.filter(Boolean).join('. ')} onPress={onPress} style={styles.tile} {...choiceProps}>
      <PhotoThumbnail photo={photo} isSelected={isSelected} />
      <Text variant="label" color={status === 'refused' ? 'error' : 'text'} isCentered>
        {status === 'refused' ? t('photos.refused') : kind}
      </Text>
      {status ? (
        <View style={styles.badge}>
          <Icon name={BADGES[status].icon} color={BADGES[status].color} size={18} />
        </View>
      ) : null}
    </Touchable>
  );
}

/** Shows `photos`, then the children, in three columns. With `selectedId`, the photos are radio buttons. */
export function PhotoGrid({photos, selectedId, onPhotoPress, children}) {
  const styles = useStyles();
  const tiles = photos.map((photo, index) => (
    <PhotoTile
      key={photo.id}
      photo={photo}
      position={index + 1}
      photoCount={photos.length}
      isSelected={selectedId && photo.id === selectedId}
      onPress={() => onPhotoPress(photo)}
    />
  ));
  return (
    <View style={styles.grid}>
      {Children.toArray([tiles, children]).map((cell) => (
        <View key={cell.key} style={styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.tiny, rowGap: spacing.gap},
  cell: {width: '33.33%', paddingHorizontal: spacing.tiny},
  tile: {gap: spacing.tiny},
  badge: {
    position: 'absolute',
    top: spacing.tiny,
    right: spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
