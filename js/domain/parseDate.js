// Each parser returns its result, or `{error}` with a key of the `validation` translations.
import {countDaysInMonth, createCalendarDate} from './calendarDates';
import {normalizeSearchText} from './text';

const SEPARATOR_PATTERN = /[\s/.,-]+/;
// Numeric keypads lack a slash. A year starts with 19 or 20 and no month does, so at most one pattern fits.
const UNSEPARATED_PATTERNS = [
  /^((?:19|20)\d\d)$/,
  /^(\d\d)(\d\d)$/,
  /^(\d\d)((?:19|20)\d\d)$/,
  /^(\d\d)(\d\d)(\d\d|\d{4})$/,
];
const MONTH_NAMES = [
  ['janeiro', 'january'],
  ['fevereiro', 'february'],
  ['marco', 'march'],
  ['abril', 'april'],
  ['maio', 'may'],
  ['junho', 'june'],
  ['julho', 'july'],
  ['agosto', 'august'],
  ['setembro', 'september'],
  ['outubro', 'october'],
  ['novembro', 'november'],
  ['dezembro', 'december'],
];
const MIN_MONTH_NAME_LENGTH = 3;

/** Returns the month, from 1, whose Portuguese or English name starts with `word`, or 0. */
function parseMonthName(word) {
  const isMatch = (name) => word.length >= MIN_MONTH_NAME_LENGTH && name.startsWith(word);
  return MONTH_NAMES.findIndex((names) => names.some(isMatch)) + 1;
}

/** Like `splitDate`, for `groups` in which the one at `nameIndex` is a word. "10 dez" has no year, and so no groups. */
function splitNamedDate(groups, nameIndex) {
  const month = parseMonthName(groups[nameIndex]);
  const numbers = groups.filter((group, index) => index !== nameIndex);
  const isYearFirst = numbers[0]?.length === 4;
  const lacksYear = !isYearFirst && nameIndex === groups.length - 1;
  if (!month || lacksYear || !numbers.every(isNumeric)) {
    return [];
  }
  const [year, day] = isYearFirst ? numbers : numbers.reverse();
  return [year, String(month), day];
}

function isNumeric(group) {
  return /^\d+$/.test(group);
}

/** Returns the digit groups of `text` in the order year, month, day. Returns none when `text` is not a date. */
function splitDate(text) {
  const groups = normalizeSearchText(text)
    .replace(/(\d)[º°]/, '$1')
    .replace(/[a-z]+/g, (word) => (word === 'de' ? ' ' : ` ${word} `))
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  if (groups.length > 3) {
    return [];
  }
  const nameIndex = groups.findIndex((group) => !isNumeric(group));
  if (nameIndex >= 0) {
    return splitNamedDate(groups, nameIndex);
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
