import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/layout';
import {Footnote} from '../../components/Notice';
import {DayRow} from '../../components/routine/DayRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {getWeekday, WEEKDAYS} from '../../domain/homeProducts';
import {spacing} from '../../theme/tokens';
import {DAY_COLUMN_STYLE, DayButton, DayCircle} from './DayButton';

const LEGEND_STATUSES = ['complete', 'partial', 'missed'];

/** Shows `days` as a calendar. Choosing one closes the sheet. */
export function CalendarSheet({days, selectedDay, onSelect, onDismiss}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const [start, end] = [days[0], days.at(-1)].map(({day}) => formatDate(day, 'dayAndMonth'));

  function selectDay(day) {
    onDismiss();
    onSelect(day);
  }

  return (
    <Sheet title={t('routine.recentDays')} onDismiss={onDismiss}>
      <Text color="secondaryText">{t('routine.calendarHint', {start, end})}</Text>
      <DayRow role="radiogroup" aria-label={t('routine.recentDays')} style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} aria-hidden style={DAY_COLUMN_STYLE}>
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
              {t(`routine.shortWeekdays.${weekday}`)}
            </Text>
          </View>
        ))}
        {WEEKDAYS.slice(0, getWeekday(days[0].day)).map((weekday) => (
          <View key={weekday} style={DAY_COLUMN_STYLE} />
        ))}
        {days.map((progress) => (
          <DayButton
            key={progress.day}
            progress={progress}
            isSelected={progress.day === selectedDay}
            onPress={selectDay}
          />
        ))}
      </DayRow>
      <Row isWrapping style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <Row key={status} gap="tiny">
            <DayCircle status={status} style={styles.legendCircle} />
            <Text variant="caption" color="secondaryText">
              {t(`routine.dayStatuses.${status}`)}
            </Text>
          </Row>
        ))}
      </Row>
      <Footnote message={t('routine.streakExplanation')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexWrap: 'wrap', rowGap: spacing.tiny},
  legend: {justifyContent: 'center'},
  legendCircle: {width: 16},
});
