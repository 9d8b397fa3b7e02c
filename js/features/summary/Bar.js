import {View} from 'react-native';
import {radius} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';

/** A horizontal bar filled to `fraction`, from 0 to 1, with the color value `color`. */
export function Bar({fraction, color, style, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]} {...props}>
      <View style={[styles.fill, {width: `${fraction * 100}%`, backgroundColor: color}]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted},
  fill: {height: 8, minWidth: 8, borderRadius: radius.pill},
}));
