import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {listRecentDays} from '../../domain/routine';
import {CalendarSheet} from './CalendarSheet';
import {DayChecklist} from './DayChecklist';
import {ProgressCard} from './ProgressCard';
import {WeekRow} from './WeekRow';

/** The last 30 days, with the checklist of the selected one. */
export function RoutineDays({routine, today}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const [selectedDay, setSelectedDay] = useState(today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const openCalendar = useCallback(() => setIsCalendarOpen(true), []);
  // A long streak takes longer than a frame to count, so the checklist shows a tap before the statistics do.
  const deferredRoutine = useDeferredValue(routine);
  const days = useMemo(() => listRecentDays(deferredRoutine, today), [deferredRoutine, today]);
  const dayLabel = formatDate(selectedDay, 'weekdayAndDay');

  return (
    <>
      <WeekRow days={days} selectedDay={selectedDay} onSelect={setSelectedDay} />
      <ProgressCard routine={deferredRoutine} days={days} today={today} onPressDays={openCalendar} />
      {selectedDay === today ? null : (
        <Row isWrapping gap="tiny" style={styles.pastDay}>
          <Text role="heading" aria-level={2} variant="cardTitle" style={styles.dayLabel}>
            {dayLabel[0].toUpperCase() + dayLabel.slice(1)}
          </Text>
          <Button label={t('routine.backToToday')} variant="text" isCompact onPress={() => setSelectedDay(today)} />
        </Row>
      )}
      <DayChecklist routine={routine} day={selectedDay} today={today} />
      {isCalendarOpen ? (
        <CalendarSheet
          days={days}
          selectedDay={selectedDay}
          onSelect={setSelectedDay}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  dayLabel: {flexShrink: 1},
  pastDay: {justifyContent: 'space-between'},
});
