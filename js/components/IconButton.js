import {View} from 'react-native';
import {radius, sizes} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** `label` is read by screen readers, and must also state what `hasBadge` signals. */
export function IconButton({icon, label, color = 'primary', isOutlined = false, hasBadge = false, onPress, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined]}
      {...props}
    >
      <Icon name={icon} color={color} size={isOutlined ? 22 : 24} />
      {hasBadge ? <View style={styles.badge} /> : null}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.cardOutline},
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
