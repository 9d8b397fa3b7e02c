// What a patient needs to review the records that clinics send.

// The length of the part of a `YYYY-MM-DD` date that each precision states.
const DATE_PREFIX_LENGTHS = {day: 10, month: 7, year: 4};

function getStatedDate({date, datePrecision = 'day'}) {
  return date.slice(0, DATE_PREFIX_LENGTHS[datePrecision]);
}

/**
 * Returns the self-entered applications that accepting `item`, or its correction, may duplicate: those of its type
 * whose day, month or year holds its date, exact first. A confirmed item is already in `history`, and has none.
 */
export function findDuplicates(item, history) {
  if (item.status === 'confirmed') {
    return [];
  }
  const {type, date} = item.correction ?? item;
  return history
    .filter((application) => application.source === 'self' && application.type === type)
    .filter((application) => date.startsWith(getStatedDate(application)))
    .sort((first, second) => getStatedDate(second).length - getStatedDate(first).length);
}

/** Returns one array for each visit. Both the visits and their records keep the order of `records`. */
export function groupByVisit(records) {
  const recordsByVisitId = new Map();
  for (const record of records) {
    const visitRecords = recordsByVisitId.get(record.visitId) ?? [];
    visitRecords.push(record);
    recordsByVisitId.set(record.visitId, visitRecords);
  }
  return [...recordsByVisitId.values()];
}
