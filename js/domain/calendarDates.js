// A calendar date is a `YYYY-MM-DD` string. These strings compare and sort correctly as text.
import dayjs from 'dayjs';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date that `instant` (a Date or epoch milliseconds) falls on in the device's time zone. */
export function toCalendarDate(instant) {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

export function getToday() {
  return toCalendarDate(Date.now());
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

export function countDaysInMonth(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns the calendar date, or null when it does not exist. `month` starts at 1. */
export function createCalendarDate(year, month, day) {
  if (year < 1900 || year > 2199 || month < 1 || month > 12 || day < 1 || day > countDaysInMonth(year, month)) {
    return null;
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns `dd/mm/yyyy`, `mm/yyyy` or `yyyy`, which the date parsers read back. */
export function formatNumericDate(date, precision = 'day') {
  const partCount = {year: 1, month: 2, day: 3}[precision];
  return date.split('-').slice(0, partCount).reverse().join('/');
}
