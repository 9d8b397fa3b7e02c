import {assert, constantFrom, date as anyDate, integer, oneof, property, string, stringMatching} from 'fast-check';
import {formatAmountNumber, parseAmount} from '../amounts';
import {formatNumericDate} from '../calendarDates';
import {parseApproximateDate, parseExpiryDate} from '../parseDate';

const OPTIONS = {seed: 20270110, numRuns: 2000};

const calendarDate = anyDate({min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true}).map(
  (date) => date.toISOString().slice(0, 10),
);
const language = constantFrom('pt-BR', 'en');
const typedText = oneof(
  string({unit: 'binary'}),
  stringMatching(/^[0-9/., -]{0,12}$/),
  stringMatching(/^[0-9/ ]{0,5}(jan|fev|dez|de)[0-9/ ]{0,8}$/),
);

function isExistingDate(date) {
  return new Date(date).toISOString().startsWith(date);
}

test('a date reads the same with any separator, or none', () => {
  const assertRoundTrip = (date, separator) => {
    expect(parseApproximateDate(formatNumericDate(date).replace(/\//g, separator))).toEqual({date, precision: 'day'});
  };

  assert(property(calendarDate, constantFrom('/', '-', '.', ' ', ''), assertRoundTrip), OPTIONS);
});

test("an expiry without a day is its month's last day", () => {
  const assertLastDayOfMonth = (date) => {
    const {date: expiryDate} = parseExpiryDate(formatNumericDate(date, 'month'));
    const nextDay = new Date(Date.parse(expiryDate) + 24 * 60 * 60 * 1000);
    expect([expiryDate.slice(0, 7), nextDay.getUTCDate()]).toEqual([date.slice(0, 7), 1]);
  };

  assert(property(calendarDate, assertLastDayOfMonth), OPTIONS);
});

test.each([parseApproximateDate, parseExpiryDate])('%p returns an existing date or an error for any text', (parse) => {
  const assertValidResult = (text) => {
    const {date, error} = parse(text);
    expect(error ? date === undefined : isExistingDate(date)).toBe(true);
  };

  assert(property(typedText, assertValidResult), OPTIONS);
});

test('a formatted amount reads back unchanged', () => {
  const assertRoundTrip = (thousandths, languageTag) => {
    const amount = thousandths / 1000;
    expect(parseAmount(formatAmountNumber(amount, languageTag), languageTag)).toEqual({amount});
  };

  assert(property(integer({min: 1, max: 99999000}), language, assertRoundTrip), OPTIONS);
});

test('any text is an error, or an amount that the server accepts', () => {
  const assertValidResult = (text, languageTag) => {
    const {amount, error} = parseAmount(text, languageTag);
    expect(error ? amount === undefined : amount > 0 && amount <= 99999).toBe(true);
  };

  assert(property(typedText, language, assertValidResult), OPTIONS);
});
