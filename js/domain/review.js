// What a patient needs to review the records that clinics send.

// The length of the part of a `YYYY-MM-DD` date that each precision states.
const DATE_PREFIX_LENGTHS = {day: 10, month: 7, year: 4};

function getStatedDate({date, datePrecision = 'day'}) {
  return date.slice(0, DATE_PREFIX_LENGTHS[datePrecision]);
}

/** Returns the self-entered applications of the type of `item` whose day, month or year holds its date, exact first. */
export function findDuplicates(item, history) {
  return history
    .filter(({source, type}) => source === 'self' && type === item.type)
    .filter((application) => item.date.startsWith(getStatedDate(application)))
    .sort((first, second) => getStatedDate(second).length - getStatedDate(first).length);
}

/** Returns one array for each visit. Both the visits and their records keep the order of `records`. */
export function groupByVisit(records) {
  const recordsByVisitId = new Map();
  for (const record of records) {
    recordsByVisitId.set(record.visitId, [...(recordsByVisitId.get(record.visitId) ?? []), record]);
  }
  return [...recordsByVisitId.values()];
}
