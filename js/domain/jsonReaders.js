// Readers of untrusted JSON. A reader is `(value, path) => result`, and throws InvalidValueError with the value's path.
import {createCalendarDate} from './calendarDates';
import {cleanText, MAX_NAME_LENGTH, validateText} from './text';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;
const MIN_TIME = Date.UTC(1900, 0, 1);

export class InvalidValueError extends Error {
  constructor(valuePath) {
    super(`The value at ${valuePath} is invalid.`);
    this.name = 'InvalidValueError';
    this.valuePath = valuePath;
  }
}

/** Returns a reader of the values that satisfy `isValid`. */
export function createReader(isValid, convert = (value) => value) {
  return (value, path) => {
    if (!isValid(value)) {
      throw new InvalidValueError(path);
    }
    return convert(value);
  };
}

function isMatch(value, pattern) {
  return typeof value === 'string' && pattern.test(value);
}

function isDate(value) {
  return isMatch(value, /^\d{4}-\d\d-\d\d$/) && createCalendarDate(...value.split('-').map(Number)) !== null;
}

function isTimestamp(value) {
  return isMatch(value, TIMESTAMP_PATTERN) && isDate(value.slice(0, 10)) && Date.parse(value) >= MIN_TIME;
}

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const readBoolean = createReader((value) => typeof value === 'boolean');
export const readDate = createReader(isDate);
export const readTimestamp = createReader(isTimestamp, (value) => new Date(value).toISOString());
export const readUuid = createReader(
  (value) => isMatch(value, UUID_PATTERN),
  (value) => value.toLowerCase(),
);

export function createPatternReader(pattern) {
  return createReader((value) => isMatch(value, pattern));
}

export function createEnumReader(values) {
  return createReader((value) => values.includes(value));
}

export function createTextReader({isRequired = false, maxLength = MAX_NAME_LENGTH} = {}) {
  return createReader((value) => typeof value === 'string' && !validateText(value, {isRequired, maxLength}), cleanText);
}

/** Returns a reader of an array of distinct members of `values`. */
export function createSubsetReader(values, {minLength = 0} = {}) {
  return createReader(
    (list) =>
      Array.isArray(list) &&
      list.length >= minLength &&
      list.every((value, index) => values.includes(value) && list.indexOf(value) === index),
  );
}

/** Returns a reader that gives `defaultValue` for null or a missing key. */
export function createOptionalReader(readValue, defaultValue = null) {
  return (value, path) => (value === null || value === undefined ? defaultValue : readValue(value, path));
}

const readArray = createReader(Array.isArray);
const readObject = createReader(isObject);

export function createListReader(readItem) {
  return (value, path) => readArray(value, path).map((item, index) => readItem(item, `${path}[${index}]`));
}

/** Returns a reader of an object. Its result has the keys of `readersByKey` and no others. */
export function createObjectReader(readersByKey) {
  const entries = Object.entries(readersByKey);
  return (value, path) => {
    readObject(value, path);
    const result = {};
    for (const [key, readValue] of entries) {
      result[key] = readValue(value[key], path ? `${path}.${key}` : key);
    }
    return result;
  };
}
