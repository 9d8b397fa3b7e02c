import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {DAY_CIRCLE_STYLE} from '../../components/routine/DayRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../components/useFormatter';
import {getDayStatus} from '../../domain/routine';
import {radius, sizes} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';

/** The style of one of a week's seven columns. */
export const DAY_COLUMN_STYLE = {width: '14.28%', alignItems: 'center'};

/** A day's status has its own shape, and not only its own color: a disc, a ring, a dashed ring or nothing. */
export function DayCircle({status, isSelected = false, style, children}) {
  const styles = useStyles();
  return <View style={[styles.circle, styles[status], isSelected && styles.selected, style]}>{children}</View>;
}

/** `progress` is one element of `listRecentDays`. */
export function DayButton({progress, caption, isSelected, onPress}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const styles = useStyles();
  const {day, dueCount, doneCount} = progress;
  const status = getDayStatus(progress);
  const outcome = dueCount > 0 ? t('routine.doneCount', {doneCount, dueCount}) : t('routine.dayStatuses.empty');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day, 'weekdayAndDay')}: ${outcome}`}
      onPress={() => onPress(day)}
      style={[DAY_COLUMN_STYLE, styles.button]}
    >
      {caption ? (
        <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      ) : null}
      <DayCircle status={status} isSelected={isSelected}>
        <Text variant="sectionTitle" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
          {Number(day.slice(8))}
        </Text>
        {isSelected && status === 'complete' ? (
          <View style={styles.badge}>
            <Icon name="check-circle" size={16} />
          </View>
        ) : null}
      </DayCircle>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2},
  circle: DAY_CIRCLE_STYLE,
  complete: {backgroundColor: colors.shading[1]},
  partial: {borderWidth: 2, borderColor: colors.shading[2]},
  missed: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldOutline},
  selected: {borderWidth: 0, backgroundColor: colors.primary},
  badge: {position: 'absolute', right: -2, bottom: -2, borderRadius: radius.pill, backgroundColor: colors.surface},
}));
