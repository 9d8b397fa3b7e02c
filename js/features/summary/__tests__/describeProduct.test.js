import {buildApplication} from '../../../../dev/testing/factories';
import {summarizeHistory} from '../../../domain/summary';
import {createFormatter} from '../../../locales/createFormatter';
import {createI18n} from '../../../locales/createI18n';
import {describeProduct} from '../describeProduct';

/** Each argument holds the fields of one application of the product, newest first. */
function describeApplications(...overrides) {
  const {t} = createI18n('en');
  const [product] = summarizeHistory(overrides.map((fields) => buildApplication(fields))).products;
  return describeProduct(product, {t, formatter: createFormatter(t, 'en')});
}

test('the regions are those of all applications, each once', () => {
  expect(describeApplications({regionIds: ['chin']}, {regionIds: ['chin', 'nose']}).regions).toBe('Nose, Chin');
});

test('the period keeps the precision of an approximate date', () => {
  expect(describeApplications({}, {date: '2019-01-01', datePrecision: 'year'}).period).toBe('2019 – 12/12/2024');
});

test('applications of one day give one date', () => {
  expect(describeApplications({}, {}).period).toBe('12/12/2024');
});

test('the latest six batches are listed oldest first, and the earlier ones are counted', () => {
  expect(describeApplications(...[...'HGFEDCBA'].map((batch) => ({batch})))).toMatchObject({
    batches: [...'CDEFGH'],
    earlierBatches: 'and 2 earlier batches',
  });
});

test.each([
  [['A', 'A'], ''],
  [['A', null], '1 application without a batch'],
  [[null, null], 'No batch recorded'],
])('the batches %j give the remark %j', (batches, expectedText) => {
  expect(describeApplications(...batches.map((batch) => ({batch}))).withoutBatch).toBe(expectedText);
});

test('applications after the expiry are counted', () => {
  expect(describeApplications({}, {expiryDate: '2024-01-01'}).afterExpiry).toBe('1 application after expiry');
});
