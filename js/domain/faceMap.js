import dayjs from 'dayjs';
import {toCalendarDate} from './calendarDates';
import {REGION_IDS} from './regions';

export const MAP_PERIODS = ['allTime', 'lastTwelveMonths'];
export const SHADING_LEVELS = [0, 1, 2, 3];

/** Maps 0, 1, 2 or 3, and 4 or more applications to the levels 0 to 3. */
export function getShadingLevel(applicationCount) {
  return applicationCount >= 4 ? 3 : Math.min(applicationCount, 2);
}

/** Returns the last calendar date that an exact or approximate date can mean, for comparison only. */
function getLatestPossibleDate({date, datePrecision}) {
  if (datePrecision === 'year') {
    return `${date.slice(0, 4)}-12-31`;
  }
  return datePrecision === 'month' ? `${date.slice(0, 7)}-31` : date;
}

/**
 * Returns the applications of `period`, which ends on `today`. An approximate date counts when it may lie in the
 * period, because a missing treatment misleads more than an extra one. `uncertainCount` is the number of those.
 */
export function selectPeriod(applications, period, today) {
  if (period === 'allTime') {
    return {applications, uncertainCount: 0};
  }
  const startDate = toCalendarDate(dayjs(today).subtract(12, 'month'));
  const selected = applications.filter((application) => getLatestPossibleDate(application) >= startDate);
  return {applications: selected, uncertainCount: selected.filter(({date}) => date < startDate).length};
}

/** Returns `[{id, applications}]` for each treated region, the most treated first. It keeps the applications' order. */
export function groupByRegion(applications) {
  const applicationsById = new Map(REGION_IDS.map((id) => [id, []]));
  for (const application of applications) {
    // A newer server may send a region that this version does not have.
    application.regionIds.forEach((id) => applicationsById.get(id)?.push(application));
  }
  return REGION_IDS.map((id) => ({id, applications: applicationsById.get(id)}))
    .filter((region) => region.applications.length > 0)
    .sort((first, second) => second.applications.length - first.applications.length);
}

/** Takes the result of `groupByRegion`, and returns the shading level of each region id. */
export function calculateShadingLevels(regions) {
  return Object.fromEntries(regions.map(({id, applications}) => [id, getShadingLevel(applications.length)]));
}

/** Returns the time from the calendar date `date` to `today` as `{unit, count}`, rounded down. */
export function calculateElapsedTime(date, today) {
  const countElapsed = (unit) => Math.max(dayjs(today).diff(date, unit), 0);
  const unit = ['year', 'month', 'week'].find((candidate) => countElapsed(candidate) >= 2) ?? 'day';
  return {unit, count: countElapsed(unit)};
}
