import {isAppliedAfterExpiry} from '../../domain/applications';

const MAX_LISTED_BATCH_COUNT = 6;

/**
 * Returns the texts that say what one of the `products` of `summarizeHistory` is, and where and when it was applied.
 * The screen and the PDF share them. A text that does not apply is empty.
 */
export function describeProduct({applications, batches}, {t, formatter}) {
  const [latest] = applications;
  const [start, end] = [applications.at(-1), latest].map((application) => formatter.formatApplicationDate(application));
  const formatCount = (key, count) => (count > 0 ? t(key, {count}) : '');
  return {
    name: formatter.formatProductName(latest),
    typeAndBrand: [t(`types.${latest.type}`), latest.brand].filter(Boolean).join(' · '),
    regions: formatter.listRegionLabels([...new Set(applications.flatMap(({regionIds}) => regionIds))]).join(', '),
    period: start === end ? start : t('summary.period', {start, end}),
    applicationCount: t('faceMap.applicationCount', {count: applications.length}),
    // The latest batches, oldest first like the period, so that a reader does not pair a batch with the wrong date.
    batches: batches.slice(0, MAX_LISTED_BATCH_COUNT).reverse(),
    earlierBatches: formatCount('summary.earlierBatches', batches.length - MAX_LISTED_BATCH_COUNT),
    withoutBatch:
      batches.length === 0
        ? t('summary.noBatch')
        : formatCount('summary.withoutBatch', applications.filter(({batch}) => !batch).length),
    afterExpiry: formatCount('summary.afterExpiry', applications.filter(isAppliedAfterExpiry).length),
  };
}
