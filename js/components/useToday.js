import dayjs from 'dayjs';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {getToday} from '../domain/calendarDates';

/** Returns the device's date, and renders again at midnight. Timers pause in the background, so foreground also checks. */
export function useToday() {
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    let midnightTimer;
    function updateToday() {
      setToday(getToday());
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, dayjs().endOf('day').diff() + 1);
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, []);
  return today;
}
