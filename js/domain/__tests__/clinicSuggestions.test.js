import {createFormValues} from '../applicationForm';
import {
  applyBatch,
  applyProduct,
  findSelectedProduct,
  listProductOptions,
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

test('products of the same name are labelled with their brands', () => {
  const options = listProductOptions([TOXIN, {...TOXIN, brand: 'Beta'}, {...TOXIN, type: 'other'}]);

  expect(options.map(({label}) => label)).toEqual(['Toxina A · Acme', 'Toxina A · Beta']);
});

test('a batch is offered through its expiry date, and not after it', () => {
  const batches = [
    {batch: 'C1', expiryDate: '2026-06-09'},
    {batch: 'C2', expiryDate: '2026-06-10'},
    {batch: 'C3', expiryDate: null},
  ];

  expect(listUnexpiredBatches({batches}, '2026-06-10').map(({batch}) => batch)).toEqual(['C2', 'C3']);
});
