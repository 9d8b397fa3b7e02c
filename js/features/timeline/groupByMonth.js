/** Returns list rows: `{key, groupDate, isYear}` before each month's `{key, application}`. `applications` are sorted. */
export function groupByMonth(applications) {
  const rows = [];
  let currentGroupKey;
  for (const application of applications) {
    const isYear = application.datePrecision === 'year';
    const groupKey = application.date.slice(0, isYear ? 4 : 7);
    if (groupKey !== currentGroupKey) {
      currentGroupKey = groupKey;
      rows.push({key: groupKey, groupDate: application.date, isYear});
    }
    rows.push({key: application.id, application});
  }
  return rows;
}
