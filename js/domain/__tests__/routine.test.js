import {buildDailyChecks, buildHomeProduct, buildRoutineCheck} from '../../../dev/testing/routineFactories';
import {addDays} from '../calendarDates';
import {changeSchedule, WEEKDAYS} from '../homeProducts';
import {
  calculateConsistency,
  calculateStreak,
  createRoutineIndexer,
  indexRoutine,
  listChecklistItems,
  listRecentDays,
} from '../routine';
import {createCheckId} from '../routineIds';

// 1 June 2026 is a Monday.
const product = buildHomeProduct({startDate: '2026-06-01'});

function getStreak(products, checks, today) {
  return calculateStreak(indexRoutine(products, checks), today);
}

function getConsistency(products, checks, today) {
  return calculateConsistency(indexRoutine(products, checks), today);
}

test('the check id equals the one that the server derives', () => {
  expect(createCheckId('3f2c1a9e-7b4d-4c6a-9e1f-2a3b4c5d6e7f', '2026-06-10', 'morning')).toBe(
    'f773763d-7c9c-5c64-9efd-94ed62bf3789',
  );
});

describe('the streak', () => {
  test('counts a complete today', () => {
    expect(getStreak([product], buildDailyChecks(product, '2026-06-01', 3), '2026-06-03')).toBe(3);
  });

  test('survives an unfinished today', () => {
    expect(getStreak([product], buildDailyChecks(product, '2026-06-01', 3), '2026-06-04')).toBe(3);
  });

  test('ends at an unfinished yesterday', () => {
    expect(getStreak([product], buildDailyChecks(product, '2026-06-01', 3), '2026-06-05')).toBe(0);
  });

  test('ends at an unchecked item', () => {
    const checks = buildDailyChecks(product, '2026-06-01', 3);
    checks[1].doneAt = null;

    expect(getStreak([product], checks, '2026-06-03')).toBe(1);
  });

  test('skips the days with nothing due', () => {
    const acid = {...product, weekdays: [1, 3, 5]};
    const checks = ['2026-06-01', '2026-06-03', '2026-06-05'].map((day) => buildRoutineCheck(acid, day));

    expect(getStreak([acid], checks, '2026-06-07')).toBe(3);
  });

  test('stays at 10 when the evening slot is added on day 11', () => {
    const schedule = {slots: ['morning', 'evening'], weekdays: WEEKDAYS};
    const editedProduct = {...product, ...changeSchedule(product, schedule, '2026-06-11')};

    expect(getStreak([editedProduct], buildDailyChecks(product, '2026-06-01', 10), '2026-06-11')).toBe(10);
  });

  test('is not affected by adding a product that was begun last year', () => {
    const oldCream = buildHomeProduct({startDate: '2025-01-01', addedDate: '2026-06-04'});

    expect(getStreak([product, oldCream], buildDailyChecks(product, '2026-06-01', 3), '2026-06-04')).toBe(3);
  });

  test('includes the days that were checked before the product was added', () => {
    expect(getStreak([product], buildDailyChecks(product, '2026-05-30', 3), '2026-06-01')).toBe(3);
  });
});

describe('the consistency', () => {
  test('is the rounded share of the due items', () => {
    expect(getConsistency([product], buildDailyChecks(product, '2026-06-01', 2), '2026-06-03')).toBe(67);
  });

  test('ignores the 31st day', () => {
    expect(getConsistency([product], buildDailyChecks(product, '2026-06-02', 30), '2026-07-01')).toBe(100);
  });

  test('ignores a check of a slot that is not due', () => {
    expect(getConsistency([product], [buildRoutineCheck(product, '2026-06-01', {slot: 'evening'})], '2026-06-01')).toBe(
      0,
    );
  });

  test('is null when nothing was due', () => {
    expect(getConsistency([{...product, archivedAt: '2026-06-02'}], [], '2026-07-01')).toBeNull();
  });
});

test('a check whose product has not been pulled yet is ignored', () => {
  expect(getStreak([], [buildRoutineCheck(product, '2026-06-01')], '2026-06-01')).toBe(0);
});

// São Paulo, the time zone of the tests, last changed its clocks on 4 November 2018 and 17 February 2019.
test.each([
  ['2018-11-20', '2018-10-22'],
  ['2019-03-01', '2019-01-31'],
])('the window that ends on %s has 30 consecutive dates across a daylight-saving change', (today, firstDay) => {
  const expectedDays = Array.from({length: 30}, (_, index) => addDays(firstDay, index));

  expect(listRecentDays([], today).map(({day}) => day)).toEqual(expectedDays);
});

test('a product is optional on a day before it was added', () => {
  const items = listChecklistItems(indexRoutine([product], []), {
    day: '2026-05-31',
    slot: 'morning',
    today: '2026-06-01',
  });

  expect(items).toEqual([{product, isDue: false, isDone: false}]);
});

test('a product that starts in the future is not listed', () => {
  const items = listChecklistItems(indexRoutine([product], []), {
    day: '2026-05-31',
    slot: 'morning',
    today: '2026-05-31',
  });

  expect(items).toEqual([]);
});

describe('the incremental indexer', () => {
  const products = [product];
  const check = buildRoutineCheck(product, '2026-06-01');

  test('returns the identical routine when the server echoes a check', () => {
    const indexIncrementally = createRoutineIndexer();
    const routine = indexIncrementally(products, [check]);

    expect(indexIncrementally(products, [{...check}])).toBe(routine);
  });

  test('does not change a routine that it returned earlier', () => {
    const indexIncrementally = createRoutineIndexer();
    const routine = indexIncrementally(products, []);

    indexIncrementally(products, [check]);

    expect(calculateStreak(routine, '2026-06-01')).toBe(0);
  });
});
