/**
 * Returns a sentence for each count of `countPendingReviews` that is not 0, or an empty string. `keyPrefix` names the
 * translations `pendingItems` and `pendingCorrections`.
 */
export function describePendingReviews({itemCount, correctionCount}, {t, keyPrefix}) {
  const sentences = [
    itemCount > 0 && t(`${keyPrefix}.pendingItems`, {count: itemCount}),
    correctionCount > 0 && t(`${keyPrefix}.pendingCorrections`, {count: correctionCount}),
  ];
  return sentences.filter(Boolean).join(' ');
}
