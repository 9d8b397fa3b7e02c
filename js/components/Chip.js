import {View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A pressable pill. Pass `isSelected` with the role `radio` or `checkbox`. */
export function Chip({label, icon, trailingIcon, isMono, isSelected, onPress, ...props}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-checked={isSelected} onPress={() => onPress()} style={styles.touchArea} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'primary'} /> : null}
        <Text variant="label" color={color} isMono={isMono} style={styles.label}>
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={18} color={color} /> : null}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto several lines. Their touch areas provide the vertical gap. */
export function ChipGroup(props) {
  return <View style={useStyles().group} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small},
  touchArea: {minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.tiny, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.gap,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
