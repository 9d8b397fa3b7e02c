// Converts between a home product and the text of its forms, and validates that text.
import {formatNumericDate} from './calendarDates';
import {changeSchedule, SLOTS, WEEKDAYS} from './homeProducts';
import {parseExactDate} from './parseDate';
import {indexRoutine} from './routine';
import {cleanText, omitEmptyErrors, validateText} from './text';

/** `product` is undefined for a new one. */
export function createProductFormValues(product, today) {
  return {
    name: product?.name ?? '',
    brand: product?.brand ?? '',
    category: product?.category ?? null,
    gtin: product?.gtin ?? null,
    slots: product?.slots ?? [],
    weekdays: product?.weekdays ?? WEEKDAYS,
    startDate: formatNumericDate(product?.startDate ?? today),
  };
}

function validateStartDate(text, product) {
  const {date, error} = parseExactDate(text);
  const isMovedPastArchiving = product?.archivedAt && date !== product.startDate && date > product.archivedAt;
  return error ?? (isMovedPastArchiving ? 'startAfterArchiving' : undefined);
}

/** Returns a `validation` key for each invalid field. */
export function validateHomeProduct(values, product) {
  return omitEmptyErrors({
    name: validateText(values.name, {isRequired: true}),
    brand: validateText(values.brand),
    category: !values.category && 'categoryRequired',
    slots: values.slots.length === 0 && 'slotRequired',
    weekdays: values.weekdays.length === 0 && 'weekdayRequired',
    startDate: validateStartDate(values.startDate, product),
  });
}

function buildContent(values) {
  return {
    name: cleanText(values.name),
    brand: cleanText(values.brand) || null,
    category: values.category,
    gtin: values.gtin,
    slots: SLOTS.filter((slot) => values.slots.includes(slot)),
    weekdays: WEEKDAYS.filter((weekday) => values.weekdays.includes(weekday)),
    startDate: parseExactDate(values.startDate).date,
  };
}

/** Returns every field of a new product but its id. `validateHomeProduct` has accepted `values`. */
export function buildNewProduct(values, today) {
  return {...buildContent(values), previousSchedules: [], addedDate: today, archivedAt: null};
}

/** Returns the change to `product`. One that was not due before `today` has no past schedule to keep. */
export function buildProductEdit(values, {product, checks, today}) {
  const content = buildContent(values);
  const [{firstDueDay}] = indexRoutine([product], checks);
  const hasPastSchedule = firstDueDay < today || product.previousSchedules.length > 0;
  return {id: product.id, ...content, ...(hasPastSchedule && changeSchedule(product, content, today))};
}

/** Returns a `validation` key, or undefined. A product that has not started yet can be archived `today`. */
export function validateArchiveDate(text, product, today) {
  const {date, error} = parseExactDate(text);
  if (error || date > today) {
    return error ?? 'futureDate';
  }
  return date < product.startDate && date !== today ? 'archivingBeforeStart' : undefined;
}
