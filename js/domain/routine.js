// What is due and done on each day. docs/routine.md states the rules.
import {compareProducts, listScheduledSlots, SLOTS} from './homeProducts';

const CONSISTENCY_DAY_COUNT = 30;

const DAY_MS = 86400000;

function getStatedDueDay({startDate, addedDate}) {
  return startDate > addedDate ? startDate : addedDate;
}

/** Copies the Sets of `doneDays`, so that the new entry can be changed. */
function createEntry(product, firstDueDay = getStatedDueDay(product), doneDays = {}) {
  return {product, firstDueDay, doneDays: Object.fromEntries(SLOTS.map((slot) => [slot, new Set(doneDays[slot])]))};
}

function recordCheck(entry, {day, slot, doneAt}) {
  if (!doneAt) {
    entry.doneDays[slot].delete(day);
    return;
  }
  entry.doneDays[slot].add(day);
  if (day < entry.firstDueDay && listScheduledSlots(entry.product, day).includes(slot)) {
    entry.firstDueDay = day;
  }
}

/**
 * Returns the `routine` that the other functions take: `[{product, firstDueDay, doneDays}]`, in display order, where
 * `doneDays` has a Set of days for each slot. It reads `checks` once, and ignores those of an unknown product.
 */
export function indexRoutine(products, checks) {
  const routine = [...products].sort(compareProducts).map((product) => createEntry(product));
  const entriesById = new Map(routine.map((entry) => [entry.product.id, entry]));
  checks.forEach((check) => {
    const entry = entriesById.get(check.homeProductId);
    if (entry) {
      recordCheck(entry, check);
    }
  });
  return routine;
}

/** Returns the replaced and appended elements of `checks`, or null when one of `previousChecks` was removed. */
function listChangedChecks(previousChecks, checks) {
  const changedChecks = checks.slice(previousChecks.length);
  for (let index = 0; index < previousChecks.length; index += 1) {
    if (checks[index] !== previousChecks[index]) {
      if (checks[index]?.id !== previousChecks[index].id) {
        return null;
      }
      changedChecks.push(checks[index]);
    }
  }
  return changedChecks;
}

/** Returns `entry` itself when `changedChecks` do not affect it. */
function updateEntry(entry, changedChecks, checks) {
  const {product, firstDueDay, doneDays} = entry;
  const ownChecks = changedChecks.filter(
    ({homeProductId, day, slot, doneAt}) => homeProductId === product.id && Boolean(doneAt) !== doneDays[slot].has(day),
  );
  if (ownChecks.length === 0) {
    return entry;
  }
  // An uncheck can move the first due day forward again, to a day that depends on the other checks.
  if (firstDueDay < getStatedDueDay(product) && ownChecks.some(({day, doneAt}) => !doneAt && day === firstDueDay)) {
    return indexRoutine([product], checks)[0];
  }
  const updatedEntry = createEntry(product, firstDueDay, doneDays);
  ownChecks.forEach((check) => recordCheck(updatedEntry, check));
  return updatedEntry;
}

/**
 * Returns a function that gives the result of `indexRoutine`, but reads only the checks that changed since its last call.
 * It returns the identical routine when no item changed, as when the server echoes a check.
 */
export function createRoutineIndexer() {
  let previous = {};
  return (products, checks) => {
    const changedChecks = products === previous.products ? listChangedChecks(previous.checks, checks) : null;
    const entries = changedChecks
      ? previous.routine.map((entry) => updateEntry(entry, changedChecks, checks))
      : indexRoutine(products, checks);
    const isUnchanged = changedChecks && entries.every((entry, index) => entry === previous.routine[index]);
    previous = {products, checks, routine: isUnchanged ? previous.routine : entries};
    return previous.routine;
  };
}

/**
 * Returns `{day, dueCount, doneCount}` of the day that starts at `time` in UTC, which has no daylight saving. A streak
 * calls this for thousands of days, so it avoids dayjs and iterators, which are slow without a JIT compiler.
 */
function countDay(routine, time) {
  const date = new Date(time);
  const day = date.toISOString().slice(0, 10);
  const weekday = date.getUTCDay();
  let dueCount = 0;
  let doneCount = 0;
  for (let entryIndex = 0; entryIndex < routine.length; entryIndex += 1) {
    const {product, firstDueDay, doneDays} = routine[entryIndex];
    if (day >= firstDueDay) {
      const slots = listScheduledSlots(product, day, weekday);
      dueCount += slots.length;
      for (let slotIndex = 0; slotIndex < slots.length; slotIndex += 1) {
        doneCount += doneDays[slots[slotIndex]].has(day) ? 1 : 0;
      }
    }
  }
  return {day, dueCount, doneCount};
}

/** Returns `{day, dueCount, doneCount}` for the 30 days that end on `today`, oldest first. */
export function listRecentDays(routine, today) {
  const firstTime = Date.parse(today) - (CONSISTENCY_DAY_COUNT - 1) * DAY_MS;
  return Array.from({length: CONSISTENCY_DAY_COUNT}, (_, index) => countDay(routine, firstTime + index * DAY_MS));
}

/** Returns the rounded percentage of the last 30 days' due items that are done, or null when nothing was due. */
export function calculateConsistency(routine, today) {
  const days = listRecentDays(routine, today);
  const dueCount = days.reduce((sum, day) => sum + day.dueCount, 0);
  const doneCount = days.reduce((sum, day) => sum + day.doneCount, 0);
  return dueCount === 0 ? null : Math.round((100 * doneCount) / dueCount);
}

/** Counts the consecutive complete days. An unfinished `today` and a day with nothing due are skipped. */
export function calculateStreak(routine, today) {
  const earliestDay = routine.reduce((day, {firstDueDay}) => (firstDueDay < day ? firstDueDay : day), today);
  const earliestTime = Date.parse(earliestDay);
  let streak = 0;
  for (let time = Date.parse(today); time >= earliestTime; time -= DAY_MS) {
    const {day, dueCount, doneCount} = countDay(routine, time);
    if (doneCount < dueCount && day < today) {
      break;
    }
    streak += dueCount > 0 && doneCount === dueCount ? 1 : 0;
  }
  return streak;
}

/** Returns `empty` when nothing is due, or else `complete`, `partial` or `missed`. */
export function getDayStatus({dueCount, doneCount}) {
  if (dueCount === 0) {
    return 'empty';
  }
  if (doneCount === 0) {
    return 'missed';
  }
  return doneCount === dueCount ? 'complete' : 'partial';
}

/**
 * Returns `[{product, isDue, isDone}]` for `slot` on `day`. A product that became due after `day`, but by `today`, is
 * included with `isDue: false`, so that the user can record an earlier use.
 */
export function listChecklistItems(routine, {day, slot, today}) {
  return routine
    .filter(({product, firstDueDay}) => firstDueDay <= today && listScheduledSlots(product, day).includes(slot))
    .map(({product, firstDueDay, doneDays}) => ({product, isDue: day >= firstDueDay, isDone: doneDays[slot].has(day)}));
}
