import {buildApplication} from '../../../dev/testing/factories';
import {buildRegistryProduct} from '../../../dev/testing/registryFactories';
import {createFormValues} from '../applicationForm';
import {
  applyBarcode,
  applyProductChoice,
  createFreeTextChoice,
  createRegistryChoice,
  dropRegistration,
  indexOwnProducts,
  listProductOptions,
  searchOwnProducts,
} from '../productChoices';

const GTIN = '07890000000017';
const CHOICE = createRegistryChoice(buildRegistryProduct());

const buildValues = (fields) => createFormValues({date: '2027-01-10', ...fields}, 'pt-BR');

test('a type that the user chose stays', () => {
  expect(applyProductChoice(buildValues({type: 'skinbooster'}), CHOICE, {}).type).toBe('skinbooster');
});

test('a type that the previous product proposed is replaced', () => {
  expect(applyProductChoice(buildValues({type: 'toxin'}), CHOICE, {proposedType: 'toxin'}).type).toBe('filler');
});

test('a scanned GTIN stays when the product is chosen afterwards', () => {
  expect(applyProductChoice(buildValues({gtin: GTIN}), CHOICE, {}).gtin).toBe(GTIN);
});

test("a registered product's GTIN leaves with its registration", () => {
  expect(dropRegistration(buildValues({gtin: GTIN}), buildRegistryProduct({gtins: [GTIN]})).gtin).toBeNull();
});

test('free text replaces the registration and the brand of a registered product', () => {
  expect(applyProductChoice(buildValues(CHOICE), createFreeTextChoice('Outro'), {})).toMatchObject({
    productName: 'Outro',
    brand: '',
    productId: null,
    registrationNumber: null,
  });
});

test('a code without a batch keeps the typed one', () => {
  expect(applyBarcode(buildValues({batch: 'L1'}), {gtin: GTIN, batch: null, expiryDate: null}).batch).toBe('L1');
});

describe('a scan after a code with batch and expiry', () => {
  const previousScan = {gtin: GTIN, batch: 'L1', expiryDate: '2028-03-01'};
  const scannedValues = applyBarcode(buildValues(), previousScan);
  const otherScan = {gtin: '07890000000024', batch: null, expiryDate: null};

  test('clears them when it is of another product', () => {
    expect(applyBarcode(scannedValues, otherScan, previousScan)).toMatchObject({batch: '', expiryDate: ''});
  });

  test('keeps them when it is of the same product', () => {
    expect(applyBarcode(scannedValues, {...otherScan, gtin: GTIN}, previousScan)).toEqual(scannedValues);
  });

  test('keeps a batch that the user has typed since', () => {
    expect(applyBarcode({...scannedValues, batch: 'L2'}, otherScan, previousScan).batch).toBe('L2');
  });
});

test('own products are distinct, named and newest first', () => {
  const applications = ['Beta', '', 'Alfa', 'BETA'].map((productName) => buildApplication({productName}));

  const choices = searchOwnProducts(indexOwnProducts(applications), '');

  expect(choices.map(({productName}) => productName)).toEqual(['Beta', 'Alfa']);
});

test('the brand tells options of the same product name apart', () => {
  const products = [
    {productName: 'Gel', brand: 'Alfa'},
    {productName: 'Gel', brand: 'Beta'},
    {productName: 'Fio', brand: 'Alfa'},
  ];

  expect(listProductOptions(products).map(({label}) => label)).toEqual(['Gel · Alfa', 'Gel · Beta', 'Fio']);
});
