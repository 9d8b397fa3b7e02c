// A home product's schedule is `{slots, weekdays}`. Each of `previousSchedules`, which are oldest first, applies to the
// days before its `until`. One without slots is a pause: a period in which the product was archived.

/** @typedef {import('../api/schema').components['schemas']['HomeProduct']} HomeProduct */

export const SLOTS = ['morning', 'afternoon', 'evening'];
// 0 is Sunday.
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const HOME_PRODUCT_CATEGORIES = [
  'cleanser',
  'toner',
  'serum',
  'acid',
  'eyeCare',
  'moisturizer',
  'sunscreen',
  'mask',
  'other',
];

const NO_SLOTS = [];

/** A calendar date parses as UTC midnight, so the result does not depend on the device's time zone. */
export function getWeekday(day) {
  return new Date(day).getUTCDay();
}

/** Searches from the newest schedule, which most days have. */
function findSchedule(product, day) {
  const {previousSchedules} = product;
  let index = previousSchedules.length;
  while (index > 0 && day < previousSchedules[index - 1].until) {
    index -= 1;
  }
  return index < previousSchedules.length ? previousSchedules[index] : product;
}

/**
 * Returns the slots that the schedule of `day` has, whether or not the product was already due.
 * @param {HomeProduct} product
 */
export function listScheduledSlots(product, day, weekday = getWeekday(day)) {
  if (product.archivedAt && day >= product.archivedAt) {
    return NO_SLOTS;
  }
  const {slots, weekdays} = findSchedule(product, day);
  return weekdays.includes(weekday) ? slots : NO_SLOTS;
}

/** Returns the previous schedules that keep every day before `day` as it is, and say nothing of later days. */
function preserveSchedulesBefore(product, day) {
  const {slots, weekdays} = product.previousSchedules.find(({until}) => until >= day) ?? product;
  return [...product.previousSchedules.filter(({until}) => until < day), {until: day, slots, weekdays}];
}

function hasSameMembers(first, second) {
  return first.length === second.length && first.every((value) => second.includes(value));
}

/** Returns the fields that put `slots` and `weekdays` into effect from `today` on. */
export function changeSchedule(product, {slots, weekdays}, today) {
  const isUnchanged = hasSameMembers(slots, product.slots) && hasSameMembers(weekdays, product.weekdays);
  return {
    slots,
    weekdays,
    previousSchedules: isUnchanged ? product.previousSchedules : preserveSchedulesBefore(product, today),
  };
}

/** Returns the fields that make an archived product due again from `today` on. */
export function restoreProduct(product, today) {
  const {archivedAt, weekdays} = product;
  if (archivedAt >= today) {
    return {archivedAt: null, previousSchedules: product.previousSchedules};
  }
  const pause = {until: today, slots: [], weekdays};
  return {archivedAt: null, previousSchedules: [...preserveSchedulesBefore(product, archivedAt), pause]};
}

/**
 * Returns `[{startDate, endDate}]`, oldest first. `endDate` is the date of archiving, or null while the product is in
 * use. A product that was archived on or before its start date has no period.
 */
export function listPeriodsOfUse(product) {
  const {archivedAt, previousSchedules, slots} = product;
  const schedules = archivedAt
    ? preserveSchedulesBefore(product, archivedAt)
    : [...previousSchedules, {until: null, slots}];
  const periods = [];
  let startDate = product.startDate;
  for (const schedule of schedules.filter(({until}) => until === null || until > product.startDate)) {
    if (schedule.slots.length > 0) {
      const continuedPeriod = periods.at(-1)?.endDate === startDate ? periods.pop() : null;
      periods.push({startDate: continuedPeriod?.startDate ?? startDate, endDate: schedule.until});
    }
    startDate = schedule.until;
  }
  return periods;
}

function getCategoryIndex({category}) {
  return HOME_PRODUCT_CATEGORIES.indexOf(HOME_PRODUCT_CATEGORIES.includes(category) ? category : 'other');
}

/** Orders products by category, then by name. */
export function compareProducts(first, second) {
  return getCategoryIndex(first) - getCategoryIndex(second) || first.name.localeCompare(second.name);
}

export function selectActiveProducts(products) {
  return products.filter((product) => !product.archivedAt).sort(compareProducts);
}

/** Returns the product history, most recently archived first. */
export function selectArchivedProducts(products) {
  return products
    .filter((product) => product.archivedAt)
    .sort((first, second) => second.archivedAt.localeCompare(first.archivedAt) || compareProducts(first, second));
}
