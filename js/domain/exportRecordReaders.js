// Reads the importable records of a data export. A record that these readers accept is one that the server accepts.
import {buildApplicationContent, createFormValues, validateApplication} from './applicationForm';
import {APPLICATION_TYPES, UNITS} from './applications';
import {SLOTS, WEEKDAYS} from './homeProducts';
import {
  createEnumReader,
  createListReader,
  createObjectReader,
  createOptionalReader,
  createPatternReader,
  createReader,
  createSubsetReader,
  createTextReader,
  InvalidValueError,
  isObject,
  readBoolean,
  readDate,
  readTimestamp,
  readUuid,
} from './jsonReaders';
import {REGION_IDS} from './regions';
import {MAX_NOTE_LENGTH} from './text';

const MAX_PREVIOUS_SCHEDULE_COUNT = 500;
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;
// The language in which amounts pass through the form's rules. Any language gives the same result.
const FORM_LANGUAGE = 'en';

/** The exporting device may have been in a time zone ahead of this one. */
function getLatestDate() {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

function readPastDate(value, path) {
  if (readDate(value, path) > getLatestDate()) {
    throw new InvalidValueError(path);
  }
  return value;
}

function isAmount(value) {
  return typeof value === 'number' && value > 0;
}

const readName = createTextReader({isRequired: true});
const readOptionalName = createOptionalReader(createTextReader());
const readOptionalNote = createOptionalReader(createTextReader({maxLength: MAX_NOTE_LENGTH}));
const readOptionalGtin = createOptionalReader(createPatternReader(/^\d{14}$/));
const readWeekdays = createSubsetReader(WEEKDAYS, {minLength: 1});
const readRegionAmounts = createReader(
  (value) =>
    isObject(value) && Object.entries(value).every(([id, amount]) => REGION_IDS.includes(id) && isAmount(amount)),
);

const readApplicationContent = createObjectReader({
  date: readDate,
  datePrecision: createOptionalReader(createEnumReader(['day', 'month', 'year']), 'day'),
  type: createEnumReader(APPLICATION_TYPES),
  productId: createOptionalReader(readUuid),
  productName: readOptionalName,
  isProductUnknown: createOptionalReader(readBoolean, false),
  brand: readOptionalName,
  registrationNumber: readOptionalName,
  gtin: readOptionalGtin,
  batch: readOptionalName,
  expiryDate: createOptionalReader(readDate),
  amount: createOptionalReader(createReader(isAmount)),
  unit: createOptionalReader(createEnumReader(UNITS)),
  unitLabel: readOptionalName,
  regionIds: createSubsetReader(REGION_IDS),
  regionAmounts: createOptionalReader(readRegionAmounts),
  professional: readOptionalName,
  notes: readOptionalNote,
});

const readApplicationMetadata = createObjectReader({
  id: readUuid,
  status: createEnumReader(['pending', 'confirmed', 'rejected']),
  removedAt: createOptionalReader(readTimestamp),
  clinicName: readOptionalName,
  patientNote: readOptionalNote,
  createdAt: readTimestamp,
});

/** Applies the rules of the application form, so that an imported record is one that the user could have entered. */
function readValidContent(value, path) {
  const content = readApplicationContent(value, path);
  // The form would fill in the unit of the type.
  if ((content.amount || content.regionAmounts) && !content.unit) {
    throw new InvalidValueError(`${path}.unit`);
  }
  const values = createFormValues(content, FORM_LANGUAGE);
  const [fieldName] = Object.keys(validateApplication(values, {today: getLatestDate(), language: FORM_LANGUAGE}));
  if (fieldName) {
    throw new InvalidValueError(`${path}.${fieldName === 'hasRegionAmounts' ? 'regionAmounts' : fieldName}`);
  }
  return buildApplicationContent(values, FORM_LANGUAGE);
}

/** Returns null for a pending, rejected or removed item, whose content is never read. */
export function readApplication(value, path) {
  const {status, removedAt, ...metadata} = readApplicationMetadata(value, path);
  return status === 'confirmed' && !removedAt ? {...metadata, ...readValidContent(value, path)} : null;
}

const readSchedules = createListReader(
  createObjectReader({until: readDate, slots: createSubsetReader(SLOTS), weekdays: readWeekdays}),
);

function readPreviousSchedules(value, path) {
  const schedules = readSchedules(value, path);
  const isAscending = schedules.every((schedule, index) => index === 0 || schedules[index - 1].until < schedule.until);
  if (!isAscending || schedules.length > MAX_PREVIOUS_SCHEDULE_COUNT) {
    throw new InvalidValueError(path);
  }
  return schedules;
}

export const readHomeProduct = createObjectReader({
  id: readUuid,
  name: readName,
  brand: readOptionalName,
  category: readName,
  gtin: readOptionalGtin,
  slots: createSubsetReader(SLOTS, {minLength: 1}),
  weekdays: readWeekdays,
  previousSchedules: readPreviousSchedules,
  startDate: readDate,
  addedDate: readDate,
  archivedAt: createOptionalReader(readPastDate),
});

export const readRoutineCheck = createObjectReader({
  homeProductId: readUuid,
  day: readPastDate,
  slot: createEnumReader(SLOTS),
  doneAt: createOptionalReader(readTimestamp),
});
