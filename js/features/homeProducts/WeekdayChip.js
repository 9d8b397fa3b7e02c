import {View} from 'react-native';
import {DAY_CIRCLE_STYLE} from '../../components/routine/DayRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';

/** A round Chip that shares its row equally, so that the seven weekdays fit on one line. */
export function WeekdayChip({label, isSelected, ...props}) {
  const styles = useStyles();
  return (
    <Touchable aria-checked={isSelected} style={styles.touchArea} {...props}>
      <View style={[styles.circle, isSelected && styles.selected]}>
        <Text variant="tag" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchArea: {flex: 1, minHeight: sizes.button, alignItems: 'center', justifyContent: 'center'},
  circle: {
    ...DAY_CIRCLE_STYLE,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
