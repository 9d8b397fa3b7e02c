// What is due and done on each day. docs/routine.md states the rules.
import {compareProducts, listScheduledSlots, SLOTS} from './homeProducts';

export const CONSISTENCY_DAY_COUNT = 30;

const DAY_MS = 86400000;

function createEntry(product) {
  return {
    product,
    firstDueDay: product.startDate > product.addedDate ? product.startDate : product.addedDate,
    doneDays: Object.fromEntries(SLOTS.map((slot) => [slot, new Set()])),
  };
}

/**
 * Returns the `routine` that the other functions take: `[{product, firstDueDay, doneDays}]`, in display order, where
 * `doneDays` has a Set of days for each slot. It reads `checks` once, and ignores those of an unknown product.
 */
export function indexRoutine(products, checks) {
  const routine = [...products].sort(compareProducts).map(createEntry);
  const entriesById = new Map(routine.map((entry) => [entry.product.id, entry]));
  for (const {homeProductId, day, slot, doneAt} of checks) {
    const entry = entriesById.get(homeProductId);
    if (entry && doneAt) {
      entry.doneDays[slot].add(day);
      if (day < entry.firstDueDay && listScheduledSlots(entry.product, day).includes(slot)) {
        entry.firstDueDay = day;
      }
    }
  }
  return routine;
}

/** Returns `{day, dueCount, doneCount}` of the day that is `dayOffset` days before `today`. */
function countDay(routine, today, dayOffset) {
  // UTC has no daylight saving, and this is many times faster than dayjs over ten years of days.
  const date = new Date(Date.parse(today) - dayOffset * DAY_MS);
  const day = date.toISOString().slice(0, 10);
  const weekday = date.getUTCDay();
  let dueCount = 0;
  let doneCount = 0;
  for (const {product, firstDueDay, doneDays} of routine) {
    if (day >= firstDueDay) {
      for (const slot of listScheduledSlots(product, day, weekday)) {
        dueCount += 1;
        doneCount += doneDays[slot].has(day) ? 1 : 0;
      }
    }
  }
  return {day, dueCount, doneCount};
}

/** Returns `{day, dueCount, doneCount}` for the 30 days that end on `today`, oldest first. */
export function listRecentDays(routine, today) {
  return Array.from({length: CONSISTENCY_DAY_COUNT}, (_, dayOffset) => countDay(routine, today, dayOffset)).reverse();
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
  const maxDayOffset = (Date.parse(today) - Date.parse(earliestDay)) / DAY_MS;
  let streak = 0;
  for (let dayOffset = 0; dayOffset <= maxDayOffset; dayOffset += 1) {
    const {dueCount, doneCount} = countDay(routine, today, dayOffset);
    if (doneCount < dueCount && dayOffset > 0) {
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
