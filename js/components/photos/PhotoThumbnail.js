import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {usePhotoFile} from '../../session/photoHooks';
import {radius} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {Icon} from '../Icon';

function selectFallbackIcon(photo, error) {
  if (error) {
    return error.code === 'network' ? 'cloud-off-outline' : 'alert-circle-outline';
  }
  return photo.uploadedAt ? 'image-outline' : 'cloud-clock-outline';
}

/** A decorative square crop of `photo`, as wide as its parent. */
export function PhotoThumbnail({photo, isSelected = false}) {
  const styles = useStyles();
  const {uri, error} = usePhotoFile(photo, 'thumbnail');
  const [undecodableUri, setUndecodableUri] = useState(null);
  return (
    <View aria-hidden style={styles.frame}>
      {uri && uri !== undecodableUri ? (
        <Image
          source={{uri}}
          resizeMode="cover"
          resizeMethod="resize"
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={uri ? 'image-broken-variant' : selectFallbackIcon(photo, error)} color="secondaryText" />
      )}
      {isSelected ? <View style={[StyleSheet.absoluteFill, styles.selection]} /> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  selection: {borderRadius: radius.field, borderWidth: 3, borderColor: colors.primary},
}));
