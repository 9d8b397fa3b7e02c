import {Text as NativeText, StyleSheet} from 'react-native';
import {fontFamilies, MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, typography} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

/** `variant` names a typography token, and `color` a color token. Batches, codes and registrations use `isMono`. */
export function Text({variant = 'body', color = 'text', isMono = false, isCentered = false, style, ...props}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[styles[variant], {color: colors[color]}, isMono && styles.mono, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  mono: {fontFamily: fontFamilies.mono},
  centered: {textAlign: 'center'},
});
