import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {DayRow} from '../../components/routine/DayRow';
import {getWeekday, WEEKDAYS} from '../../domain/homeProducts';
import {DayButton} from './DayButton';

/** Splits `days` into weeks from today backwards, and returns the one that has `selectedDay`. */
function selectWeek(days, selectedDay) {
  const dayOffset = days.length - 1 - days.findIndex(({day}) => day === selectedDay);
  const startIndex = Math.max(days.length - (Math.floor(dayOffset / WEEKDAYS.length) + 1) * WEEKDAYS.length, 0);
  return days.slice(startIndex, startIndex + WEEKDAYS.length);
}

export const WeekRow = memo(({days, selectedDay, onSelect}) => {
  const {t} = useTranslation();
  return (
    <DayRow role="radiogroup" aria-label={t('routine.day')}>
      {selectWeek(days, selectedDay).map((progress) => (
        <DayButton
          key={progress.day}
          progress={progress}
          caption={t(progress === days.at(-1) ? 'routine.today' : `routine.shortWeekdays.${getWeekday(progress.day)}`)}
          isSelected={progress.day === selectedDay}
          onPress={onSelect}
        />
      ))}
    </DayRow>
  );
});
