// Converts between an application and the text of its form, and validates that text.
import {formatAmountNumber, parseAmount, sumAmounts} from './amounts';
import {TYPES_WITH_OPTIONAL_REGION} from './applications';
import {formatNumericDate} from './calendarDates';
import {parseApproximateDate, parseExactDate, parseExpiryDate} from './parseDate';
import {cleanText, MAX_NOTE_LENGTH, omitEmptyErrors, validateText} from './text';

const MAX_BATCH_LENGTH = 40;
const MAX_UNIT_LABEL_LENGTH = 40;
const DEFAULT_UNITS = {toxin: 'U', filler: 'mL', biostimulator: 'mL', skinbooster: 'mL', technology: 'session'};

/** Returns the form values of `application`, of which only `date` is required. */
export function createFormValues(application, language) {
  const formatAmount = (amount) => (amount ? formatAmountNumber(amount, language) : '');
  const regionAmountEntries = Object.entries(application.regionAmounts ?? {});
  return {
    type: application.type ?? null,
    productId: application.productId ?? null,
    productName: application.productName ?? '',
    isProductUnknown: application.isProductUnknown ?? false,
    brand: application.brand ?? '',
    registrationNumber: application.registrationNumber ?? null,
    gtin: application.gtin ?? null,
    batch: application.batch ?? '',
    expiryDate: application.expiryDate ? formatNumericDate(application.expiryDate) : '',
    date: formatNumericDate(application.date, application.datePrecision),
    amount: formatAmount(application.amount),
    unit: application.unit ?? null,
    unitLabel: application.unitLabel ?? '',
    regionIds: application.regionIds ?? [],
    hasRegionAmounts: regionAmountEntries.length > 0,
    regionAmounts: Object.fromEntries(regionAmountEntries.map(([id, amount]) => [id, formatAmount(amount)])),
    professional: application.professional ?? '',
    notes: application.notes ?? '',
  };
}

/** Returns the unit that the user chose or, until then, the one in which the type is measured. */
export function resolveUnit({unit, type}) {
  return unit ?? DEFAULT_UNITS[type] ?? null;
}

function isSplitByRegion(values) {
  return values.hasRegionAmounts && values.regionIds.length > 0;
}

/** Returns the `parseAmount` result of each selected region, as `[regionId, result]`. */
function parseRegionAmounts(values, language) {
  return values.regionIds.map((id) => {
    const text = values.regionAmounts[id] ?? '';
    return [id, text.trim() ? parseAmount(text, language) : {error: 'required'}];
  });
}

/** Returns the sum of the valid amounts by region. */
export function sumRegionAmounts(values, language) {
  return sumAmounts(parseRegionAmounts(values, language).map(([, result]) => result.amount ?? 0));
}

/** An empty total stands for the sum of the amounts by region. */
function parseTotalAmount(values, language) {
  if (values.amount.trim()) {
    return parseAmount(values.amount, language);
  }
  const sum = isSplitByRegion(values) ? sumRegionAmounts(values, language) : 0;
  return sum > 0 ? parseAmount(formatAmountNumber(sum, language), language) : {amount: null};
}

function validateDate(text, today, isClinic) {
  if (!text.trim()) {
    return 'required';
  }
  const {date, error} = isClinic ? parseExactDate(text) : parseApproximateDate(text);
  return error ?? (date > today ? 'futureDate' : undefined);
}

function validateAmounts(values, language) {
  const {amount, error} = parseTotalAmount(values, language);
  const errors = {amount: error ?? (amount && !resolveUnit(values) ? 'unitRequired' : undefined)};
  if (!isSplitByRegion(values)) {
    return errors;
  }
  const regionErrors = parseRegionAmounts(values, language).filter(([, result]) => result.error);
  if (regionErrors.length > 0) {
    return {...errors, regionAmounts: Object.fromEntries(regionErrors.map(([id, result]) => [id, result.error]))};
  }
  const isSumWrong = !error && amount !== sumRegionAmounts(values, language);
  return {...errors, hasRegionAmounts: isSumWrong ? 'regionAmountsMismatch' : undefined};
}

/** Returns a `validation` key for each invalid field. A clinic must give an exact date. */
export function validateApplication(values, {today, language, isClinic = false}) {
  const lacksRegion = values.regionIds.length === 0 && !TYPES_WITH_OPTIONAL_REGION.includes(values.type);
  return omitEmptyErrors({
    type: !values.type && 'typeRequired',
    productName: !values.isProductUnknown && validateText(values.productName, {isRequired: true}),
    brand: validateText(values.brand),
    batch: validateText(values.batch, {maxLength: MAX_BATCH_LENGTH}),
    expiryDate: values.expiryDate.trim() && parseExpiryDate(values.expiryDate).error,
    date: validateDate(values.date, today, isClinic),
    ...validateAmounts(values, language),
    unitLabel: resolveUnit(values) === 'other' && validateText(values.unitLabel, {maxLength: MAX_UNIT_LABEL_LENGTH}),
    regionIds: lacksRegion && 'regionRequired',
    professional: validateText(values.professional),
    notes: validateText(values.notes, {maxLength: MAX_NOTE_LENGTH}),
  });
}

/** Returns the application fields of `values`, which `validateApplication` has accepted. */
export function buildApplicationContent(values, language) {
  const {date, precision} = parseApproximateDate(values.date);
  const {amount} = parseTotalAmount(values, language);
  const unit = amount ? resolveUnit(values) : null;
  const {isProductUnknown} = values;
  return {
    date,
    datePrecision: precision,
    type: values.type,
    isProductUnknown,
    productId: isProductUnknown ? null : values.productId,
    productName: isProductUnknown ? '' : cleanText(values.productName),
    registrationNumber: isProductUnknown ? null : values.registrationNumber,
    gtin: values.gtin,
    brand: cleanText(values.brand),
    batch: cleanText(values.batch) || null,
    expiryDate: parseExpiryDate(values.expiryDate).date ?? null,
    amount,
    unit,
    unitLabel: (unit === 'other' && cleanText(values.unitLabel)) || null,
    regionIds: values.regionIds,
    regionAmounts: isSplitByRegion(values)
      ? Object.fromEntries(parseRegionAmounts(values, language).map(([id, result]) => [id, result.amount]))
      : null,
    professional: cleanText(values.professional) || null,
    notes: cleanText(values.notes) || null,
  };
}
