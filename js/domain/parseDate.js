// Each parser returns its result, or `{error}` with a key of the `validation` translations.
import {countDaysInMonth, createCalendarDate} from './calendarDates';

const SEPARATOR_PATTERN = /[\s/.,-]+/;
// Numeric keypads lack a slash. A year starts with 19 or 20 and no month does, so at most one pattern fits.
const UNSEPARATED_PATTERNS = [
  /^((?:19|20)\d\d)$/,
  /^(\d\d)(\d\d)$/,
  /^(\d\d)((?:19|20)\d\d)$/,
  /^(\d\d)(\d\d)(\d\d|\d{4})$/,
];

/** Returns the digit groups of `text` in the order year, month, day. Returns none when `text` is not numeric. */
function splitDate(text) {
  const groups = text.split(SEPARATOR_PATTERN).filter(Boolean);
  if (groups.length > 3 || !groups.every((group) => /^\d+$/.test(group))) {
    return [];
  }
  if (groups.length === 1) {
    const match = UNSEPARATED_PATTERNS.map((pattern) => pattern.exec(groups[0])).find(Boolean);
    return match ? match.slice(1).reverse() : [];
  }
  return groups[0]?.length === 4 ? groups : groups.reverse();
}

function parseYear(digits) {
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

/** Parses a day, a month with a four-digit year, or a year. Returns `{date, precision}` with the period's first day. */
export function parseApproximateDate(text) {
  const [year, month, day] = splitDate(text);
  if (!year) {
    return {error: 'invalidDate'};
  }
  if (!day && year.length !== 4) {
    return {error: 'ambiguousDate'};
  }
  const date = createCalendarDate(parseYear(year), Number(month ?? 1), Number(day ?? 1));
  const precision = day ? 'day' : month ? 'month' : 'year';
  return date ? {date, precision} : {error: 'invalidDate'};
}

/** Parses a day, month and year. Returns `{date, precision}`. */
export function parseExactDate(text) {
  const result = parseApproximateDate(text);
  return result.precision === 'day' || result.error === 'invalidDate' ? result : {error: 'incompleteDate'};
}

/** Parses a full date, or a month and year, which mean the month's last day. Returns `{date}`. */
export function parseExpiryDate(text) {
  const [yearDigits, monthDigits, dayDigits] = splitDate(text);
  if (!monthDigits) {
    return {error: 'invalidExpiry'};
  }
  const [year, month] = [parseYear(yearDigits), Number(monthDigits)];
  const date = createCalendarDate(year, month, dayDigits ? Number(dayDigits) : countDaysInMonth(year, month));
  return date ? {date} : {error: 'invalidExpiry'};
}
