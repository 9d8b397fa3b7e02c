import {ActivityIndicator} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {createStylesHook, useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  danger: 'onError',
  dangerText: 'error',
};

/** A pill button. `variant` is a key of LABEL_COLORS. While `isLoading`, it ignores presses. */
export function Button({label, icon, variant = 'filled', isCompact, isLoading, disabled, onPress, style, ...props}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} aria-hidden /> : null}
      {icon && !isLoading && !isLargeText ? <Icon name={icon} size={20} color={color} /> : null}
      <Text variant={isCompact ? 'sectionTitle' : 'button'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
    // A larger radius would cut into a label of two lines.
    borderRadius: sizes.button / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.card},
  label: {flexShrink: 1},
  // A short label would otherwise make a circle.
  filled: {minWidth: 2 * sizes.touchTarget, backgroundColor: colors.primary},
  outlined: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.accent},
  text: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.small},
  danger: {backgroundColor: colors.error},
  dangerText: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.small},
}));
