import {parseBarcode} from '../parseBarcode';

const TODAY = '2027-01-10';
const EMPTY_RESULT = {gtin: null, batch: null, expiryDate: null, error: null};

// The codes are synthetic, written from the GS1 rules.
test.each([
  ['ean13', 'ean-13', '7897316802939', {gtin: '07897316802939'}],
  ['ean8', 'ean-8', '78912342', {gtin: '00000078912342'}],
  ['upca 12 digits', 'upc-a', '036000291452', {gtin: '00036000291452'}],
  ['upce requires expansion', 'upc-e', '04252614', {gtin: '00042100005264'}],
  ['itf14 indicator digit preserved', 'itf', '17890000000014', {gtin: '17890000000014'}],
  [
    'datamatrix without prefix',
    'data-matrix',
    '01078900000000171727030110L2291',
    {gtin: '07890000000017', batch: 'L2291', expiryDate: '2027-03-01'},
  ],
  [
    'datamatrix leading gs',
    'data-matrix',
    '\u001d01078900000000171727030110L2291',
    {gtin: '07890000000017', batch: 'L2291', expiryDate: '2027-03-01'},
  ],
  [
    'datamatrix symbology identifier batch before expiry',
    'data-matrix',
    ']d2010789000000001710AB-12/3\u001d17281130',
    {gtin: '07890000000017', batch: 'AB-12/3', expiryDate: '2028-11-30'},
  ],
  [
    'gs1 128 symbology identifier',
    'code-128',
    ']C10107890000000017112601151728011410V25A17',
    {gtin: '07890000000017', batch: 'V25A17', expiryDate: '2028-01-14'},
  ],
  [
    'medicine with ai 713 and serial',
    'data-matrix',
    '\u001d01078973168029397131986000190012\u001d21A1B2C3D4\u001d1728063010C8123C3',
    {gtin: '07897316802939', batch: 'C8123C3', expiryDate: '2028-06-30'},
  ],
  [
    'century year difference 50',
    'data-matrix',
    '010789000000001717771231',
    {gtin: '07890000000017', expiryDate: '2077-12-31'},
  ],
  [
    'century year difference 51',
    'data-matrix',
    '010789000000001717780101',
    {gtin: '07890000000017', expiryDate: '1978-01-01'},
  ],
  [
    'bracketed human readable text',
    'manual',
    '(01)07890000000017(17)270301(10)L2291',
    {gtin: '07890000000017', batch: 'L2291', expiryDate: '2027-03-01'},
  ],
  [
    'digital link percent encoded batch',
    'qr-code',
    'https://example.com/products/01/07890000000017/10/AB%2F12?17=270300',
    {gtin: '07890000000017', batch: 'AB/12', expiryDate: '2027-03-31'},
  ],
  [
    'gs1 128 without gtin',
    'code-128',
    ']C11727030110L2291',
    {batch: 'L2291', expiryDate: '2027-03-01', error: 'missing_gtin'},
  ],
  ['invalid ean13 check digit', 'ean-13', '7897316802930', {error: 'invalid_check_digit'}],
  [
    'invalid expiry month',
    'data-matrix',
    '01078900000000171727130110L2291',
    {gtin: '07890000000017', batch: 'L2291', error: 'invalid_expiry'},
  ],
  ['truncated gtin', 'data-matrix', '010789000000', {error: 'invalid_length'}],
  ['unrelated url', 'qr-code', 'https://example.com/promotion', {error: 'unsupported_format'}],
  ['hibc label', 'code-128', '+A123BJC5D6E71G', {error: 'unsupported_format'}],
  ['upce ending in 3', 'upc-e', '01234531', {gtin: '00012300000451'}],
  ['upce ending in 4', 'upc-e', '01234543', {gtin: '00012340000053'}],
  ['upce ending in 5 to 9', 'upc-e', '01234565', {gtin: '00012345000065'}],
  ['typed digits with spaces', 'manual', ' 7 897316 802939 ', {gtin: '07897316802939'}],
  ['serial number that starts with the batch ai', 'code-128', '1023456', {error: 'unsupported_format'}],
  ['numeric batch with the check digit of an ean8', 'code-128', '78912342', {error: 'unsupported_format'}],
  ['element string cut to a valid ean8', 'data-matrix', '0178912342', {error: 'invalid_length'}],
  [
    'digital link with a malformed escape',
    'qr-code',
    'https://example.com/01/07890000000017/10/%E0',
    {error: 'unsupported_format'},
  ],
])('%s', (name, format, value, expected) => {
  expect(parseBarcode({format, value}, TODAY)).toEqual({...EMPTY_RESULT, ...expected});
});
