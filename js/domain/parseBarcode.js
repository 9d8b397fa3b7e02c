// Reads EAN/UPC symbols, GS1 element strings and GS1 Digital Link URLs. "AI" is a GS1 application identifier.
import {countDaysInMonth, createCalendarDate, getToday} from './calendarDates';

const GTIN_AI = '01';
const BATCH_AI = '10';
const EXPIRY_AI = '17';
const GROUP_SEPARATOR = '\u001d';
const GTIN_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf'];
// A shorter number in a general-purpose symbol is more likely a batch, and one in ten has a valid check digit.
const BARE_GTIN_PATTERNS = {manual: /^\d{8,14}$/, 'code-128': /^\d{12,14}$/, 'qr-code': /^\d{12,14}$/};
const GTIN_LENGTHS = [8, 12, 13, 14];
const GS1_SYMBOLOGY_IDENTIFIER = /^\](?:C1|d2|e0|Q3)/;
const BATCH_PATTERN = /^[!-~]{1,20}$/;
// The length of an element, with its AI, by its first two digits. Any other element runs to the next separator.
const PREDEFINED_LENGTHS = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

function parseGtin(digits) {
  if (digits === undefined) {
    return {error: 'missing_gtin'};
  }
  if (!/^\d+$/.test(digits) || !GTIN_LENGTHS.includes(digits.length)) {
    return {error: 'invalid_length'};
  }
  const gtin = digits.padStart(14, '0');
  const weightedSum = [...gtin].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return weightedSum % 10 === 0 ? {gtin} : {error: 'invalid_check_digit'};
}

/** Restores the zeros that UPC-E omits. The sixth data digit tells where they belong. */
function expandUpcE(digits) {
  const [data, modeDigit, checkDigit] = [digits.slice(0, 6), digits[6], digits[7]];
  if (modeDigit <= '2') {
    return `${data.slice(0, 3)}${modeDigit}0000${data.slice(3)}${checkDigit}`;
  }
  if (modeDigit <= '4') {
    const splitIndex = Number(modeDigit) + 1;
    return `${data.slice(0, splitIndex)}00000${data.slice(splitIndex)}${checkDigit}`;
  }
  return `${data}0000${modeDigit}${checkDigit}`;
}

/** Parses `YYMMDD`. The year lies from 49 years before `today` to 50 after, and day 00 is the month's last day. */
function parseExpiry(digits, today) {
  if (!/^\d{6}$/.test(digits)) {
    return null;
  }
  const [shortYear, month, day] = digits.match(/\d\d/g).map(Number);
  const firstYear = Number(today.slice(0, 4)) - 49;
  const year = firstYear + ((shortYear - (firstYear % 100) + 100) % 100);
  return createCalendarDate(year, month, day || countDaysInMonth(year, month));
}

/** Keys each element by the first two digits of its AI. No longer AI starts with 01, 10 or 17. */
function splitElementString(text) {
  const elements = {};
  for (let segment of text.split(GROUP_SEPARATOR)) {
    while (segment) {
      const length = PREDEFINED_LENGTHS.find(([pattern]) => pattern.test(segment))?.[1] ?? segment.length;
      elements[segment.slice(0, 2)] ??= segment.slice(2, length);
      segment = segment.slice(length);
    }
  }
  return elements;
}

/** Returns null for a URL without a GTIN, or with a malformed escape. The URL is never opened. */
function splitDigitalLink(url) {
  const match = /^https?:\/\/[^?#]*?(\/01\/\d{8,14}(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i.exec(url);
  if (!match) {
    return null;
  }
  const [, path, query = ''] = match;
  const pairs = [...path.matchAll(/\/(\d+)\/([^/]*)/g), ...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g)];
  try {
    return Object.fromEntries(pairs.map(([, ai, value]) => [ai, decodeURIComponent(value)]));
  } catch {
    return null;
  }
}

/** Returns the values by AI, or null when the code is not a product's. */
function readElements({format, value}) {
  const text = format === 'manual' ? value.replace(/\s/g, '') : value.trim();
  if (GTIN_FORMATS.includes(format) || BARE_GTIN_PATTERNS[format]?.test(text)) {
    return {[GTIN_AI]: format === 'upc-e' && text.length === 8 ? expandUpcE(text) : text};
  }
  if (/^\(\d{2,4}\)/.test(text)) {
    const pairs = [...text.matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/g)];
    return Object.fromEntries(pairs.map(([, ai, elementValue]) => [ai, elementValue.trim()]));
  }
  // Without a GS1 marker or a leading GTIN, a serial number such as 1023456 would read as a batch.
  const isElementString = GS1_SYMBOLOGY_IDENTIFIER.test(text) || text.startsWith(GROUP_SEPARATOR) || /^01\d/.test(text);
  if (!isElementString) {
    return splitDigitalLink(text);
  }
  const elements = splitElementString(text.replace(GS1_SYMBOLOGY_IDENTIFIER, ''));
  // The GTIN of an element string has 14 digits, so a shorter one is truncated.
  return elements[GTIN_AI]?.length < 14 ? {[GTIN_AI]: ''} : elements;
}

/**
 * Returns `{gtin, batch, expiryDate, error}`, each possibly null, for `code`, which is `{format, value}`. The format of
 * typed text is `manual`. `gtin` has 14 digits. With the errors `missing_gtin` and `invalid_expiry` the other fields are
 * usable; with `invalid_check_digit`, `invalid_length` and `unsupported_format` they are null.
 */
export function parseBarcode(code, today = getToday()) {
  const emptyResult = {gtin: null, batch: null, expiryDate: null};
  const elements = readElements(code);
  if (!elements) {
    return {...emptyResult, error: 'unsupported_format'};
  }
  const {gtin = null, error = null} = parseGtin(elements[GTIN_AI]);
  if (error && error !== 'missing_gtin') {
    return {...emptyResult, error};
  }
  const batch = BATCH_PATTERN.test(elements[BATCH_AI] ?? '') ? elements[BATCH_AI] : null;
  const expiryDate = parseExpiry(elements[EXPIRY_AI], today);
  const isExpiryInvalid = EXPIRY_AI in elements && !expiryDate;
  return {gtin, batch, expiryDate, error: error ?? (isExpiryInvalid ? 'invalid_expiry' : null)};
}
