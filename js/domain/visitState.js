/**
 * Returns `open`, `closed`, `revoked` or `anonymized`. The summary that a draft keeps has no flags, and counts as open
 * until the server answers.
 */
export function getVisitState({patientName, isOpen = true, isLinkActive = true}) {
  if (patientName === null) {
    return 'anonymized';
  }
  if (!isLinkActive) {
    return 'revoked';
  }
  return isOpen ? 'open' : 'closed';
}
