import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {calculateConsistency, calculateStreak, getDayStatus} from '../../domain/routine';
import {sizes, spacing} from '../../theme/tokens';
import {createStylesHook, useTheme} from '../../theme/useTheme';

const RING_SIZE = 52;
const RING_STROKE_WIDTH = 7;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_WIDTH_FOR_RING = 360;

function ProgressRing({percentage}) {
  const {colors} = useTheme();
  const center = RING_SIZE / 2;
  const circle = {cx: center, cy: center, r: RING_RADIUS, strokeWidth: RING_STROKE_WIDTH, fill: 'none'};
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} aria-hidden>
      <Circle {...circle} stroke={colors.primaryContainer} />
      {percentage > 0 ? (
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * percentage) / 100, RING_LENGTH]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      ) : null}
    </Svg>
  );
}

function Statistic({testID, value, unit, caption}) {
  return (
    <View accessible testID={testID}>
      <Text variant="screenTitle">
        {value}
        {unit ? <Text variant="bodyStrong">{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </View>
  );
}

/** The streak, the consistency, and a bar for each of `days`. */
export const ProgressCard = memo(({routine, days, today, onPressDays}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const streak = calculateStreak(routine, today);
  const consistency = calculateConsistency(routine, today);
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.statistics}>
        <Statistic
          testID="streak"
          value={streak}
          unit={t('routine.streakUnit', {count: streak})}
          caption={t('routine.streakCaption')}
        />
        <Row>
          {width >= MIN_WIDTH_FOR_RING ? <ProgressRing percentage={consistency} /> : null}
          <Statistic
            testID="consistency"
            value={consistency === null ? '–' : `${consistency}%`}
            caption={t('routine.consistencyCaption')}
          />
        </Row>
      </Row>
      <Touchable aria-label={t('routine.openCalendar')} onPress={onPressDays} style={styles.bars}>
        {days.map((progress) => (
          <View key={progress.day} style={[styles.bar, styles[getDayStatus(progress)]]} />
        ))}
        <View style={styles.calendarIcon}>
          <Icon name="calendar-month-outline" />
        </View>
      </Touchable>
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {paddingTop: spacing.gap, paddingBottom: spacing.tiny, gap: 0},
  statistics: {justifyContent: 'space-between'},
  bars: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2},
  bar: {flex: 1, height: 18, borderRadius: 3},
  complete: {backgroundColor: colors.accent},
  partial: {backgroundColor: colors.shading[1]},
  missed: {borderWidth: 1, borderColor: colors.fieldOutline},
  empty: {height: 4, backgroundColor: colors.cardOutline},
  calendarIcon: {marginLeft: spacing.tiny},
}));
