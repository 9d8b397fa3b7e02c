import {createI18n} from '../createI18n';
import {createRoutineFormatter} from '../createRoutineFormatter';

const {formatBarcode} = createRoutineFormatter(createI18n('pt-BR').t);

test.each([
  ['07891234567895', '7891234567895'],
  ['00036000291452', '036000291452'],
  ['00000096385074', '96385074'],
  ['17891234567892', '17891234567892'],
])('the GTIN %s shows as %s', (gtin, expectedText) => {
  expect(formatBarcode(gtin)).toBe(expectedText);
});
