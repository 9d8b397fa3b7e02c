/** @typedef {import('../api/schema').components['schemas']['Application']} Application */

export const APPLICATION_TYPES = ['toxin', 'filler', 'biostimulator', 'skinbooster', 'technology', 'other'];
export const TYPES_WITH_OPTIONAL_REGION = ['technology', 'other'];
export const UNITS = ['U', 'mL', 'session', 'other'];

const PRECISION_RANKS = {day: 0, month: 1, year: 2};

/** An approximate `date` is the first day of its period, so the result is true only when that is certain. */
export function isAppliedAfterExpiry({date, expiryDate}) {
  return Boolean(expiryDate) && expiryDate < date;
}

function compareDescending(first, second) {
  return first === second ? 0 : first < second ? 1 : -1;
}

/** An approximate date follows the exact dates of its month or year. */
function compareNewestFirst(first, second) {
  return (
    compareDescending(first.date, second.date) ||
    PRECISION_RANKS[first.datePrecision] - PRECISION_RANKS[second.datePrecision] ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    compareDescending(first.id, second.id)
  );
}

/**
 * Returns the patient's history, newest first. This is the only filter of pending and rejected items.
 * @param {Application[]} applications
 */
export function selectHistory(applications) {
  return applications.filter((application) => application.status === 'confirmed').sort(compareNewestFirst);
}

/** Returns the clinic items that wait, or whose correction waits, for the patient's review, newest first. */
export function selectPendingItems(applications) {
  return applications
    .filter(({status, correctionStatus}) => status === 'pending' || correctionStatus === 'pending')
    .sort(compareNewestFirst);
}

/** Returns the rejected clinic items, newest first. One with a pending correction is under review again. */
export function selectRejectedItems(applications) {
  return applications
    .filter(({status, correctionStatus}) => status === 'rejected' && correctionStatus !== 'pending')
    .sort(compareNewestFirst);
}

/** Returns all of `applications` when `type` is null. */
export function filterByType(applications, type) {
  return type ? applications.filter((application) => application.type === type) : applications;
}

/** Returns the fields that the server sets on a new self-entered application, for use until it has synced. */
export function createSelfEnteredFields() {
  return {source: 'self', status: 'confirmed', createdAt: new Date().toISOString()};
}
