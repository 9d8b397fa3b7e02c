import {buildApplication} from '../../../dev/testing/factories';
import openapi from '../../../server/openapi.json';
import {APPLICATION_TYPES, isAppliedAfterExpiry, selectHistory, UNITS} from '../applications';
import {listMissingSides, REGION_IDS} from '../regions';

test('the history has only confirmed applications', () => {
  const applications = ['pending', 'confirmed', 'rejected'].map((status) => buildApplication({status}));

  expect(selectHistory(applications).map(({status}) => status)).toEqual(['confirmed']);
});

test('an approximate date follows the exact dates of its period', () => {
  const applications = [
    buildApplication({id: 'year', date: '2021-01-01', datePrecision: 'year'}),
    buildApplication({id: 'older', date: '2020-12-31'}),
    buildApplication({id: 'month', date: '2021-01-01', datePrecision: 'month'}),
    buildApplication({id: 'day', date: '2021-01-01'}),
  ];

  expect(selectHistory(applications).map(({id}) => id)).toEqual(['day', 'month', 'year', 'older']);
});

test.each([
  ['2021-03-02', 'day', '2021-03-01', true],
  ['2021-03-01', 'day', '2021-03-01', false],
  ['2021-01-01', 'year', '2021-03-01', false],
  ['2021-01-01', 'year', '2020-12-31', true],
  ['2021-03-01', 'day', null, false],
])('applied on %s (%s) with the expiry %s: after expiry is %s', (date, datePrecision, expiryDate, expected) => {
  expect(isAppliedAfterExpiry({date, datePrecision, expiryDate})).toBe(expected);
});

test('"both sides" completes only the pairs that have one side', () => {
  expect(listMissingSides(['jaw_left', 'cheek_left', 'cheek_right', 'chin'])).toEqual(['jaw_right']);
});

test("the code tables equal the server's", () => {
  const {type, unit, regionIds} = openapi.components.schemas.Application.properties;

  expect([APPLICATION_TYPES, UNITS, REGION_IDS]).toEqual([type.enum, unit.enum.filter(Boolean), regionIds.items.enum]);
});
