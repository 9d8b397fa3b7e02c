import {buildApplication} from '../../../dev/testing/factories';
import {selectPendingItems, selectRejectedItems} from '../applications';
import {findDuplicates, groupByVisit} from '../review';

const item = buildApplication({date: '2024-12-12', source: 'clinic', status: 'pending'});

test.each([
  [{date: '2024-12-12'}, 1],
  [{date: '2024-12-01', datePrecision: 'month'}, 1],
  [{date: '2024-01-01', datePrecision: 'year'}, 1],
  [{date: '2024-12-01'}, 0],
  [{date: '2024-11-01', datePrecision: 'month'}, 0],
  [{date: '2023-01-01', datePrecision: 'year'}, 0],
  [{type: 'toxin'}, 0],
  [{source: 'clinic'}, 0],
])('an application with %j gives %i duplicates of a filler on 2024-12-12', (fields, expectedCount) => {
  expect(findDuplicates(item, [buildApplication(fields)])).toHaveLength(expectedCount);
});

test('a duplicate with the exact date precedes an approximate one', () => {
  const approximate = buildApplication({date: '2024-01-01', datePrecision: 'year'});
  const exact = buildApplication();

  expect(findDuplicates(item, [approximate, exact])).toEqual([exact, approximate]);
});

test.each([
  ['rejected', 1],
  ['confirmed', 0],
])('the correction of a %s item gives %i duplicates on its corrected date', (status, expectedCount) => {
  const correctedItem = {...item, status, correction: {...item, date: '2024-12-13'}};

  expect(findDuplicates(correctedItem, [buildApplication({date: '2024-12-13'})])).toHaveLength(expectedCount);
});

test('a rejected item with a pending correction counts as pending, not as rejected', () => {
  const items = [buildApplication({status: 'rejected', correctionStatus: 'pending'})];

  expect([selectPendingItems(items), selectRejectedItems(items)]).toEqual([items, []]);
});

test('records of one visit form one group, although others lie between them', () => {
  const records = [{visitId: 'a'}, {visitId: 'b'}, {visitId: 'a'}];

  expect(groupByVisit(records).map((group) => group.length)).toEqual([2, 1]);
});
