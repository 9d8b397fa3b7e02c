// Replays random histories against two implementations: the app's records, and a reference that stores the slots of
// every product on every day, and so needs no previous schedules.
import fc from 'fast-check';
import {buildHomeProduct, buildRoutineCheck} from '../../../dev/testing/routineFactories';
import {addDays} from '../calendarDates';
import {buildProductEdit, createProductFormValues} from '../homeProductForm';
import {restoreProduct, SLOTS, WEEKDAYS} from '../homeProducts';
import {calculateConsistency, calculateStreak, createRoutineIndexer, indexRoutine} from '../routine';

const SEED = 20260601;
const DAY_COUNT = 160;
const FIRST_TODAY_INDEX = 35;
// The first day is a Sunday, so a day's weekday is its index modulo 7.
const DAYS = Array.from({length: DAY_COUNT}, (_, index) => addDays('2026-02-01', index));

const schedule = fc.record({
  slots: fc.subarray(SLOTS, {minLength: 1}),
  weekdays: fc.oneof(fc.constant(WEEKDAYS), fc.subarray(WEEKDAYS, {minLength: 1})),
});
const productIndex = fc.nat(5);
const daysAgo = fc.oneof(fc.nat(2), fc.nat(29));
const action = fc.oneof(
  fc.record({type: fc.constant('add'), schedule, startOffset: fc.integer({min: -20, max: 5})}),
  fc.record({type: fc.constant('editProduct'), productIndex, schedule}),
  fc.record({type: fc.constant('archiveProduct'), productIndex, daysAgo}),
  fc.record({type: fc.constant('restoreProduct'), productIndex}),
  fc.record({type: fc.constant('toggleCheck'), productIndex, daysAgo, slot: fc.constantFrom(...SLOTS)}),
);
const dayOfActions = fc.record({
  actions: fc.oneof({arbitrary: fc.constant([]), weight: 2}, fc.array(action, {maxLength: 3})),
  isCompleted: fc.nat(9).map((value) => value > 0),
});

function getPlannedSlots({slots, weekdays}, dayIndex) {
  return weekdays.includes(dayIndex % 7) ? slots : [];
}

function setSlotsFrom(item, firstIndex, getSlots) {
  item.slotsByDay = item.slotsByDay.map((slots, dayIndex) => (dayIndex >= firstIndex ? getSlots(dayIndex) : slots));
}

function findFirstDueIndex({slotsByDay, doneKeys, dueIndex}) {
  return slotsByDay.findIndex(
    (slots, dayIndex) => dayIndex >= dueIndex || slots.some((slot) => doneKeys.has(`${dayIndex}:${slot}`)),
  );
}

function listChecks({product, doneKeys, touchedKeys}) {
  return [...touchedKeys].map((key) => {
    const [dayIndex, slot] = key.split(':');
    return {homeProductId: product.id, day: DAYS[dayIndex], slot, doneAt: doneKeys.has(key) ? 'timestamp' : null};
  });
}

function setDone(item, key, isDone) {
  item.touchedKeys.add(key);
  item.doneKeys[isDone ? 'add' : 'delete'](key);
}

function createItem({schedule: newSchedule, startOffset}, todayIndex) {
  return {
    product: buildHomeProduct({...newSchedule, startDate: DAYS[todayIndex + startOffset], addedDate: DAYS[todayIndex]}),
    dueIndex: todayIndex + Math.max(startOffset, 0),
    slotsByDay: DAYS.map((_, dayIndex) => getPlannedSlots(newSchedule, dayIndex)),
    doneKeys: new Set(),
    touchedKeys: new Set(),
  };
}

const ACTIONS = {
  editProduct(item, {schedule: newSchedule}, todayIndex) {
    const {product} = item;
    const today = DAYS[todayIndex];
    const values = {...createProductFormValues(product, today), ...newSchedule};
    item.product = {...product, ...buildProductEdit(values, {product, checks: listChecks(item), today})};
    const isCorrection = findFirstDueIndex(item) >= todayIndex && product.previousSchedules.length === 0;
    const archiveIndex = product.archivedAt ? DAYS.indexOf(product.archivedAt) : DAY_COUNT;
    setSlotsFrom(item, isCorrection ? 0 : todayIndex, (dayIndex) =>
      dayIndex < archiveIndex ? getPlannedSlots(newSchedule, dayIndex) : [],
    );
  },
  archiveProduct(item, {daysAgo: dayOffset}, todayIndex) {
    if (!item.product.archivedAt) {
      item.product = {...item.product, archivedAt: DAYS[todayIndex - dayOffset]};
      setSlotsFrom(item, todayIndex - dayOffset, () => []);
    }
  },
  restoreProduct(item, _, todayIndex) {
    if (item.product.archivedAt) {
      item.product = {...item.product, ...restoreProduct(item.product, DAYS[todayIndex])};
      setSlotsFrom(item, todayIndex, (dayIndex) => getPlannedSlots(item.product, dayIndex));
    }
  },
  toggleCheck(item, {daysAgo: dayOffset, slot}, todayIndex) {
    const key = `${todayIndex - dayOffset}:${slot}`;
    setDone(item, key, !item.doneKeys.has(key));
  },
};

function replayDay(items, {actions, isCompleted}, todayIndex) {
  for (const dayAction of actions) {
    if (dayAction.type === 'add') {
      items.push(createItem(dayAction, todayIndex));
    } else if (items.length > 0) {
      ACTIONS[dayAction.type](items[dayAction.productIndex % items.length], dayAction, todayIndex);
    }
  }
  for (const item of items.filter((candidate) => isCompleted && findFirstDueIndex(candidate) <= todayIndex)) {
    item.slotsByDay[todayIndex].forEach((slot) => setDone(item, `${todayIndex}:${slot}`, true));
  }
}

function calculateReference(items, todayIndex) {
  const firstDueIndexes = items.map(findFirstDueIndex);
  const outcomesByDay = DAYS.slice(0, todayIndex + 1).map((_, dayIndex) =>
    items
      .filter((item, itemIndex) => firstDueIndexes[itemIndex] <= dayIndex)
      .flatMap((item) => item.slotsByDay[dayIndex].map((slot) => item.doneKeys.has(`${dayIndex}:${slot}`))),
  );
  let streak = 0;
  outcomesByDay.forEach((outcomes, dayIndex) => {
    if (outcomes.includes(false)) {
      streak = dayIndex === todayIndex ? streak : 0;
    } else if (outcomes.length > 0) {
      streak += 1;
    }
  });
  const recentOutcomes = outcomesByDay.slice(-30).flat();
  const doneCount = recentOutcomes.filter(Boolean).length;
  return {streak, consistency: recentOutcomes.length ? Math.round((100 * doneCount) / recentOutcomes.length) : null};
}

test('the streak and the consistency agree with a day-by-day reference on every day of a random history', () => {
  const property = fc.property(fc.array(dayOfActions, {minLength: 1, maxLength: 100, size: 'max'}), (history) => {
    const items = [];
    history.forEach((historyDay, dayOffset) => {
      const todayIndex = FIRST_TODAY_INDEX + dayOffset;
      replayDay(items, historyDay, todayIndex);

      const routine = indexRoutine(
        items.map((item) => item.product),
        items.flatMap(listChecks),
      );
      const today = DAYS[todayIndex];

      expect({streak: calculateStreak(routine, today), consistency: calculateConsistency(routine, today)}).toEqual(
        calculateReference(items, todayIndex),
      );
    });
  });

  fc.assert(property, {seed: SEED, numRuns: 100});
});

test('the incremental indexer agrees with a full index after every change of the checks', () => {
  const products = [[0, 3], WEEKDAYS].map((weekdays) => buildHomeProduct({weekdays, slots: SLOTS, startDate: DAYS[4]}));
  const candidates = products.flatMap((product) =>
    DAYS.slice(0, 6).flatMap((day) => ['morning', 'evening'].map((slot) => buildRoutineCheck(product, day, {slot}))),
  );
  const change = fc.tuple(fc.constantFrom(...candidates), fc.constantFrom('check', 'check', 'uncheck', 'remove'));

  const property = fc.property(fc.array(fc.array(change, {maxLength: 3}), {maxLength: 40, size: 'max'}), (writes) => {
    const indexIncrementally = createRoutineIndexer();
    const checksById = new Map();
    for (const changes of writes) {
      for (const [check, kind] of changes) {
        if (kind === 'remove') {
          checksById.delete(check.id);
        } else {
          checksById.set(check.id, {...check, doneAt: kind === 'check' ? check.doneAt : null});
        }
      }
      const checks = [...checksById.values()];

      expect(indexIncrementally(products, checks)).toEqual(indexRoutine(products, checks));
    }
  });

  fc.assert(property, {seed: SEED, numRuns: 100});
});
