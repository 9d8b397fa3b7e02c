import {createFormValues} from '../applicationForm';
import {
  applyBatch,
  applyProduct,
  findSelectedProduct,
  listGuidelineOptions,
  listTodaysBatches,
  listUnexpiredBatches,
} from '../clinicSuggestions';

const TOXIN = {type: 'toxin', productName: 'Toxina A', brand: 'Acme', unit: 'U', unitLabel: null, batches: []};

function buildValues(overrides = {}) {
  return {...createFormValues({date: '2026-06-10'}, 'pt-BR'), ...overrides};
}

test('a product fills its type, name, brand and unit', () => {
  expect(applyProduct(buildValues(), TOXIN)).toMatchObject({
    type: 'toxin',
    productName: 'Toxina A',
    brand: 'Acme',
    unit: 'U',
  });
});

test('a product never fills an amount or a region', () => {
  const values = applyProduct(buildValues(), {...TOXIN, amount: 36, regionIds: ['forehead']});

  expect(values).toMatchObject({amount: '', regionIds: []});
});

test('replacing the product clears the batch, expiry and amount of the previous one', () => {
  const values = buildValues({productName: 'Lips', batch: 'L2291', expiryDate: '01/03/2027', amount: '1'});

  expect(applyProduct(values, TOXIN)).toMatchObject({batch: '', expiryDate: '', amount: ''});
});

test.each([
  ['an empty form', {}, null],
  ['a scanned package without a name', {gtin: 'scanned'}, 'scanned'],
  ['a scanned package of the same product', {productName: 'Toxina A', gtin: 'scanned'}, 'scanned'],
  ['a scanned package of another product', {productName: 'Lips', gtin: 'scanned'}, null],
])('a product does not put the GTIN of an earlier package in %s', (_, fields, expectedGtin) => {
  expect(applyProduct(buildValues(fields), {...TOXIN, gtin: 'earlier'}).gtin).toBe(expectedGtin);
});

test('a batch and an amount typed before the product are kept, with their unit', () => {
  const values = buildValues({batch: 'C7731', amount: '2', unit: 'mL'});

  expect(applyProduct(values, TOXIN)).toMatchObject({batch: 'C7731', amount: '2', unit: 'mL'});
});

test('a batch without an expiry clears the expiry of the previous batch', () => {
  const values = buildValues({batch: 'C1', expiryDate: '01/03/2027'});

  expect(applyBatch(values, {batch: 'C2', expiryDate: null})).toMatchObject({batch: 'C2', expiryDate: ''});
});

test('a typed name selects the product, whatever its case', () => {
  expect(findSelectedProduct([TOXIN], buildValues({productName: ' toxina a'}))).toBe(TOXIN);
});

test('the same name with another brand selects nothing', () => {
  expect(findSelectedProduct([TOXIN], buildValues({productName: 'Toxina A', brand: 'Beta'}))).toBeUndefined();
});

test('a batch is offered through its expiry date, and not after it', () => {
  const batches = [
    {batch: 'C1', expiryDate: '2026-06-09'},
    {batch: 'C2', expiryDate: '2026-06-10'},
    {batch: 'C3', expiryDate: null},
  ];

  expect(listUnexpiredBatches({batches}, '2026-06-10').map(({batch}) => batch)).toEqual(['C2', 'C3']);
});

describe('listTodaysBatches', () => {
  const content = {...TOXIN, date: '2026-06-10', batch: 'C1', expiryDate: '2026-06-10'};

  test.each([{date: '2026-06-09'}, {batch: null}, {expiryDate: '2026-06-09'}])('omits an item with %j', (fields) => {
    expect(listTodaysBatches([{...content, ...fields}], '2026-06-10')).toEqual([]);
  });

  test('lists each batch of each product once', () => {
    const distinctContents = [content, {...content, batch: 'C2'}, {...content, productName: 'Lips'}];

    expect(listTodaysBatches([...distinctContents, {...content}], '2026-06-10')).toEqual(distinctContents);
  });
});

describe('listGuidelineOptions', () => {
  const bodies = ['A', 'B', 'C', 'D', 'E'];

  test('offers the three newest texts that the visit has not received', () => {
    expect(listGuidelineOptions(bodies, [{body: 'B'}], [])).toEqual(['A', 'C', 'D']);
  });

  test('keeps a checked text when newer ones arrive', () => {
    expect(listGuidelineOptions(bodies, [], ['E'])).toEqual(['A', 'B', 'C', 'E']);
  });

  test('keeps a checked text that is no longer suggested', () => {
    expect(listGuidelineOptions([], [], ['E'])).toEqual(['E']);
  });
});
