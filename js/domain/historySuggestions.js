// What a patient's form offers from `history`, which is newest first. It never offers a batch, an expiry or an amount.
import {parseApproximateDate} from './parseDate';
import {UNKNOWN_REGION_ID} from './regions';

const MAX_PROFESSIONAL_COUNT = 5;
const MAX_REGION_SET_COUNT = 3;

export function listRecentProfessionals(history) {
  const names = history.map(({professional}) => professional).filter(Boolean);
  return [...new Set(names)].slice(0, MAX_PROFESSIONAL_COUNT);
}

export function filterByProductName(history, productName) {
  const name = productName.trim().toLowerCase();
  return name ? history.filter((application) => application.productName.toLowerCase() === name) : [];
}

export function hasSameRegions(firstIds, secondIds) {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}

/** Returns the distinct `regionIds` of `history`, without those that are empty or unknown. */
export function listRecentRegionSets(history) {
  const regionSets = [];
  for (const {regionIds} of history) {
    const isKnown = regionIds.length > 0 && !regionIds.includes(UNKNOWN_REGION_ID);
    if (isKnown && !regionSets.some((regionSet) => hasSameRegions(regionSet, regionIds))) {
      regionSets.push(regionIds);
    }
    if (regionSets.length === MAX_REGION_SET_COUNT) {
      break;
    }
  }
  return regionSets;
}

/** `dateText` is the text of the date field. A month or a year matches only the same month or year. */
export function hasApplicationOnDate(history, dateText) {
  const {date, precision} = parseApproximateDate(dateText);
  return history.some((application) => application.date === date && application.datePrecision === precision);
}
