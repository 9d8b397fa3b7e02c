/** Describes the months from the oldest to the newest application of `history`. An empty history gives no text. */
export function formatDateRange(history, {t, formatter}) {
  if (history.length === 0) {
    return '';
  }
  const [start, end] = [history.at(-1), history[0]].map(({date, datePrecision}) =>
    formatter.formatDate(date, datePrecision === 'year' ? 'year' : 'shortMonth'),
  );
  return start === end ? t('summary.singleDate', {date: start}) : t('summary.dateRange', {start, end});
}
