import {
  assert,
  constantFrom,
  date as anyDate,
  integer,
  oneof,
  property,
  record,
  string,
  stringMatching,
} from 'fast-check';
import {parseBarcode} from '../parseBarcode';

const OPTIONS = {seed: 20270110, numRuns: 1000};
const TODAY = '2027-01-10';
const FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf', 'code-128', 'data-matrix', 'qr-code', 'manual'];

function appendCheckDigit(digits) {
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

const anyGtin = stringMatching(/^[0-9]{13}$/).map(appendCheckDigit);
const anyPackage = record({
  gtin: anyGtin,
  batch: stringMatching(/^[A-Za-z0-9/.%&-]{1,20}$/),
  expiryDate: anyDate({min: new Date('1978-01-01'), max: new Date('2077-12-31'), noInvalidDate: true}).map((date) =>
    date.toISOString().slice(0, 10),
  ),
});

test.each([
  ['data-matrix', (gtin, batch, expiry) => `01${gtin}17${expiry}10${batch}`],
  ['data-matrix', (gtin, batch, expiry) => `\u001d10${batch}\u001d17${expiry}01${gtin}21SERIAL`],
  ['code-128', (gtin, batch, expiry) => `]C101${gtin}10${batch}\u001d17${expiry}`],
  ['manual', (gtin, batch, expiry) => `(01) ${gtin} (10) ${batch} (17) ${expiry}`],
  ['qr-code', (gtin, batch, expiry) => `https://example.com/01/${gtin}/10/${encodeURIComponent(batch)}?17=${expiry}`],
])('encoding %# of a package as %s reads back unchanged', (format, encodePackage) => {
  const assertRoundTrip = ({gtin, batch, expiryDate}) => {
    const value = encodePackage(gtin, batch, expiryDate.slice(2).replace(/-/g, ''));
    expect(parseBarcode({format, value}, TODAY)).toEqual({gtin, batch, expiryDate, error: null});
  };

  assert(property(anyPackage, assertRoundTrip), OPTIONS);
});

test('a GTIN with one wrong digit is refused', () => {
  const assertRefusal = (gtin, index, difference) => {
    const value = `${gtin.slice(0, index)}${(Number(gtin[index]) + difference) % 10}${gtin.slice(index + 1)}`;
    expect(parseBarcode({format: 'itf', value}, TODAY).error).toBe('invalid_check_digit');
  };

  assert(property(anyGtin, integer({min: 0, max: 13}), integer({min: 1, max: 9}), assertRefusal), OPTIONS);
});

test('any code gives a valid GTIN or an error', () => {
  const anyPrefix = constantFrom('', '01', ']d2', '\u001d', '(01)', 'https://example.com/01/');
  const anyText = oneof(string({unit: 'binary'}), stringMatching(/^[0-9]{0,30}$/), anyGtin);
  const assertValidResult = (format, prefix, text) => {
    const {gtin, error} = parseBarcode({format, value: prefix + text}, TODAY);
    expect(gtin === null ? error !== null : gtin === appendCheckDigit(gtin.slice(0, 13))).toBe(true);
  };

  assert(property(constantFrom(...FORMATS), anyPrefix, anyText, assertValidResult), OPTIONS);
});
