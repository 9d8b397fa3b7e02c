import {buildApplication} from '../../../dev/testing/factories';
import {calculateElapsedTime, getShadingLevel, groupByRegion, selectPeriod} from '../faceMap';

const TODAY = '2025-06-10';

test.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [3, 2],
  [4, 3],
  [40, 3],
])('%i applications have the shading level %i', (applicationCount, level) => {
  expect(getShadingLevel(applicationCount)).toBe(level);
});

test.each([
  ['2024-06-10', 'day', 1, 0],
  ['2024-06-09', 'day', 0, 0],
  ['2024-07-01', 'month', 1, 0],
  ['2024-06-01', 'month', 1, 1],
  ['2024-05-01', 'month', 0, 0],
  ['2025-01-01', 'year', 1, 0],
  ['2024-01-01', 'year', 1, 1],
  ['2023-01-01', 'year', 0, 0],
])('the last 12 months count %s (%s) %i times, %i as uncertain', (date, datePrecision, count, uncertainCount) => {
  const result = selectPeriod([buildApplication({date, datePrecision})], 'lastTwelveMonths', TODAY);

  expect([result.applications.length, result.uncertainCount]).toEqual([count, uncertainCount]);
});

test('regions are ordered by their number of applications', () => {
  const regions = groupByRegion([
    buildApplication({regionIds: ['forehead', 'hands']}),
    buildApplication({regionIds: ['hands']}),
  ]);

  expect(regions.map(({id, applications}) => [id, applications.length])).toEqual([
    ['hands', 2],
    ['forehead', 1],
  ]);
});

test('a region that this version does not have is ignored', () => {
  expect(groupByRegion([buildApplication({regionIds: ['knees']})])).toEqual([]);
});

test.each([
  ['2025-06-11', 'day', 0],
  ['2025-05-28', 'day', 13],
  ['2025-05-03', 'week', 5],
  ['2023-06-11', 'month', 23],
  ['2023-06-10', 'year', 2],
])('the time since %s is given in the unit %s', (date, unit, count) => {
  expect(calculateElapsedTime(date, TODAY)).toEqual({unit, count});
});
