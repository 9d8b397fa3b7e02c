/** Returns the guidelines of `visitId`, or of every visit without it, newest first. */
export function selectGuidelines(guidelines, visitId) {
  return guidelines
    .filter((guideline) => !visitId || guideline.visitId === visitId)
    .sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt));
}

export function selectUnreadGuidelines(guidelines) {
  return guidelines.filter((guideline) => !guideline.readAt);
}
