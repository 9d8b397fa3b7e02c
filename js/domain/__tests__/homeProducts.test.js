import {buildHomeProduct, buildRoutineCheck} from '../../../dev/testing/routineFactories';
import {
  buildNewProduct,
  buildProductEdit,
  createProductFormValues,
  validateArchiveDate,
  validateHomeProduct,
} from '../homeProductForm';
import {changeSchedule, listPeriodsOfUse, listScheduledSlots, restoreProduct, WEEKDAYS} from '../homeProducts';

const product = buildHomeProduct({startDate: '2026-06-01'});

function editSlots(original, slots, today) {
  return {...original, ...changeSchedule(original, {slots, weekdays: WEEKDAYS}, today)};
}

function pauseProduct(original, archivedAt, restoreDay) {
  return {...original, ...restoreProduct({...original, archivedAt}, restoreDay)};
}

describe('a schedule change', () => {
  test('applies from its day on', () => {
    const edited = editSlots(product, ['evening'], '2026-06-10');

    expect(['2026-06-09', '2026-06-10'].map((day) => listScheduledSlots(edited, day))).toEqual([
      ['morning'],
      ['evening'],
    ]);
  });

  test('made twice on one day keeps one previous schedule', () => {
    const edited = editSlots(editSlots(product, ['evening'], '2026-06-10'), ['afternoon'], '2026-06-10');

    expect(edited.previousSchedules).toEqual([{until: '2026-06-10', slots: ['morning'], weekdays: WEEKDAYS}]);
  });

  test('to the same slots keeps no previous schedule', () => {
    expect(editSlots(product, ['morning'], '2026-06-10').previousSchedules).toEqual([]);
  });
});

test('a product is not scheduled on the date of its archiving', () => {
  expect(listScheduledSlots({...product, archivedAt: '2026-06-10'}, '2026-06-10')).toEqual([]);
});

test('restoring on the day of the archiving leaves no trace', () => {
  expect(pauseProduct(product, '2026-06-10', '2026-06-10')).toEqual(product);
});

describe('the periods of use', () => {
  test('are split by a pause', () => {
    expect(listPeriodsOfUse(pauseProduct(product, '2026-06-10', '2026-07-01'))).toEqual([
      {startDate: '2026-06-01', endDate: '2026-06-10'},
      {startDate: '2026-07-01', endDate: null},
    ]);
  });

  test('are not split by a schedule change', () => {
    const archived = {...editSlots(product, ['evening'], '2026-06-05'), archivedAt: '2026-06-10'};

    expect(listPeriodsOfUse(archived)).toEqual([{startDate: '2026-06-01', endDate: '2026-06-10'}]);
  });

  test('omit a restoration that an earlier archiving date undoes', () => {
    const archived = {...pauseProduct(product, '2026-06-10', '2026-07-01'), archivedAt: '2026-06-20'};

    expect(listPeriodsOfUse(archived)).toEqual([{startDate: '2026-06-01', endDate: '2026-06-10'}]);
  });

  test('are empty for a product that was archived before its start', () => {
    expect(listPeriodsOfUse({...product, archivedAt: '2026-05-20'})).toEqual([]);
  });
});

describe('the form', () => {
  const values = createProductFormValues(product, '2026-06-01');

  test('requires a name, a category and a slot', () => {
    expect(validateHomeProduct(createProductFormValues(undefined, '2026-06-01'))).toEqual({
      name: 'required',
      category: 'categoryRequired',
      slots: 'slotRequired',
    });
  });

  test('requires a weekday', () => {
    expect(validateHomeProduct({...values, weekdays: []})).toEqual({weekdays: 'weekdayRequired'});
  });

  test('refuses to move the start past the archiving', () => {
    expect(validateHomeProduct({...values, startDate: '11/06/2026'}, {...product, archivedAt: '2026-06-10'})).toEqual({
      startDate: 'startAfterArchiving',
    });
  });

  test('stores typed values in their canonical form', () => {
    const typedValues = {...values, name: ' Sérum ', brand: ' ', slots: ['evening', 'morning'], startDate: '1/3/25'};

    expect(buildNewProduct(typedValues, '2026-06-01')).toMatchObject({
      name: 'Sérum',
      brand: null,
      slots: ['morning', 'evening'],
      startDate: '2025-03-01',
      addedDate: '2026-06-01',
    });
  });

  test('treats a change on the first due day as a correction', () => {
    const edit = buildProductEdit({...values, slots: ['evening']}, {product, checks: [], today: '2026-06-01'});

    expect(listScheduledSlots({...product, ...edit}, '2026-05-31')).toEqual(['evening']);
  });

  test('keeps the schedule of a day that was checked afterwards', () => {
    const checks = [buildRoutineCheck(product, '2026-05-31')];

    const edit = buildProductEdit({...values, slots: ['evening']}, {product, checks, today: '2026-06-01'});

    expect(listScheduledSlots({...product, ...edit}, '2026-05-31')).toEqual(['morning']);
  });
});

test.each([
  ['05/06/2026', '2026-06-10', undefined],
  ['11/06/2026', '2026-06-10', 'futureDate'],
  ['31/05/2026', '2026-06-10', 'archivingBeforeStart'],
  ['20/05/2026', '2026-05-20', undefined],
  ['ontem', '2026-06-10', 'invalidDate'],
])('archiving on %s, when today is %s, gives the error %s', (text, today, expectedError) => {
  expect(validateArchiveDate(text, product, today)).toBe(expectedError);
});
