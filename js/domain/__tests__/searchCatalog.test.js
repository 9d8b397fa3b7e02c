import {buildRegistryProduct} from '../../../dev/testing/registryFactories';
import {
  createCatalogIndex,
  findProductByGtin,
  isRegistrationCurrent,
  mergeProducts,
  searchCatalog,
} from '../searchCatalog';

const TODAY = '2027-01-10';

function searchNames(products, query, includeExpired) {
  return searchCatalog(createCatalogIndex(products), query, {today: TODAY, includeExpired}).map(({name}) => name);
}

test.each(['ex', 'EXEMPLO LÁBIOS', 'labios exemplo', ' Exemplo® ', 'Exémplo™ lab'])('%j finds the product', (query) => {
  expect(searchNames([buildRegistryProduct({name: 'Exémplo®Lábios'})], query)).toHaveLength(1);
});

test.each(['100000001', '1.0000.0001', 'Reg. MS 1.0000.0001.001-2', '7890000000017'])('%j finds by number', (query) => {
  const product = buildRegistryProduct({registrationNumber: '100000001', gtins: ['07890000000017']});

  expect(searchNames([product], query)).toHaveLength(1);
});

test.each(['', '®', 'toxina'])('%j does not find an antitoxin', (query) => {
  expect(searchNames([buildRegistryProduct({name: 'Antitoxina'})], query)).toEqual([]);
});

test('aesthetic products lead, then current ones, then matches of the name', () => {
  const products = [
    buildRegistryProduct({name: 'Alfa Cânula', applicationType: null}),
    buildRegistryProduct({name: 'Alfa Antigo', status: 'cancelled'}),
    buildRegistryProduct({name: 'Beta', keywords: 'alfa'}),
    buildRegistryProduct({name: 'Gama by Alfa'}),
    buildRegistryProduct({name: 'Alfa Volume'}),
  ];

  expect(searchNames(products, 'alfa', true)).toEqual([
    'Alfa Volume',
    'Gama by Alfa',
    'Beta',
    'Alfa Antigo',
    'Alfa Cânula',
  ]);
});

test('equally good results follow the rank of their brands', () => {
  const products = [
    buildRegistryProduct({name: 'Alfa', keywords: 'gel', brandRank: 2}),
    buildRegistryProduct({name: 'Beta', keywords: 'gel', brandRank: 1}),
  ];

  expect(searchNames(products, 'gel')).toEqual(['Beta', 'Alfa']);
});

test('a product that is not current is hidden by default', () => {
  expect(searchNames([buildRegistryProduct({status: 'expired'})], 'example')).toEqual([]);
});

test.each([
  ['devices', '2027-01-10', true],
  ['devices', '2027-01-09', false],
  ['medicines', '2027-01-09', true],
])('a stored active product of %s valid until %s is current: %s', (source, validUntil, expected) => {
  expect(isRegistrationCurrent(buildRegistryProduct({source, validUntil}), TODAY)).toBe(expected);
});

test('a GTIN of two registrations finds the current one', () => {
  const gtins = ['07890000000017'];
  const products = [buildRegistryProduct({gtins, status: 'cancelled'}), buildRegistryProduct({gtins})];

  expect(findProductByGtin(products, gtins[0], TODAY)).toBe(products[1]);
});

test('newer results update the shown products without moving them', () => {
  const [first, second, third] = ['A', 'B', 'C'].map((name) => buildRegistryProduct({name}));

  const products = mergeProducts([first, second], [third, {...first, name: 'A2'}]);

  expect(products.map(({name}) => name)).toEqual(['A2', 'B', 'C']);
});
