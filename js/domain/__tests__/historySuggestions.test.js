import {buildApplication} from '../../../dev/testing/factories';
import {
  filterByProductName,
  hasApplicationOnDate,
  listRecentProfessionals,
  listRecentRegionSets,
} from '../historySuggestions';

test('recent professionals are distinct and named', () => {
  const history = ['Dr. Caio', null, 'Dra. Helena', 'Dr. Caio'].map((professional) => buildApplication({professional}));

  expect(listRecentProfessionals(history)).toEqual(['Dr. Caio', 'Dra. Helena']);
});

test('a product name matches without case or surrounding spaces', () => {
  const history = ['BOTOX', 'Botox Plus'].map((productName) => buildApplication({productName}));

  expect(filterByProductName(history, 'botox ')).toEqual([history[0]]);
});

test('an empty product name does not match an unknown product', () => {
  expect(filterByProductName([buildApplication({productName: '', isProductUnknown: true})], '')).toEqual([]);
});

test.each([
  [
    'ignore the order of their regions',
    [
      ['chin', 'nose'],
      ['nose', 'chin'],
    ],
    [['chin', 'nose']],
  ],
  ['omit empty and unknown ones', [[], ['unknown'], ['chin']], [['chin']]],
  ['are at most three', [['chin'], ['nose'], ['neck'], ['hands']], [['chin'], ['nose'], ['neck']]],
])('recent region sets %s', (description, regionSets, expectedSets) => {
  expect(listRecentRegionSets(regionSets.map((regionIds) => buildApplication({regionIds})))).toEqual(expectedSets);
});

test.each([
  ['1/3/24', true],
  ['2/3/24', false],
  ['03/2024', false],
  ['', false],
])('an application of 1 March 2024 is on the date %j: %s', (dateText, expected) => {
  expect(hasApplicationOnDate([buildApplication({date: '2024-03-01'})], dateText)).toBe(expected);
});
