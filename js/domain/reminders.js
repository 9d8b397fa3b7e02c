import dayjs from 'dayjs';
import {selectActiveProducts, SLOTS} from './homeProducts';

const DEFAULT_TIMES = {morning: '07:30', afternoon: '13:00', evening: '21:30'};

/** Returns `[{slot, time, enabled, hasProducts}]` for the three slots, also for one without a stored setting. */
export function listReminders(settings, products) {
  const activeProducts = selectActiveProducts(products);
  return SLOTS.map((slot) => {
    const {time = DEFAULT_TIMES[slot], enabled = false} = settings.find((setting) => setting.slot === slot) ?? {};
    return {slot, time, enabled, hasProducts: activeProducts.some(({slots}) => slots.includes(slot))};
  });
}

/** Returns the `reminders` that need a daily notification. */
export function selectActiveReminders(reminders) {
  return reminders.filter(({enabled, hasProducts}) => enabled && hasProducts);
}

/** Returns the first Date after `now`, in epoch milliseconds, at which the device's clock reads `time` (`HH:mm`). */
export function getNextOccurrence(time, now) {
  const [hour, minute] = time.split(':').map(Number);
  const setTime = (day) => day.hour(hour).minute(minute).startOf('minute').toDate();
  const occurrence = setTime(dayjs(now));
  return occurrence > now ? occurrence : setTime(dayjs(now).add(1, 'day'));
}

export function formatReminderTime(date) {
  return dayjs(date).format('HH:mm');
}
