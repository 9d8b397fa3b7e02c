/** @typedef {import('../api/schema').components['schemas']['Photo']} Photo */

export const PHOTO_KINDS = ['before', 'after', 'label'];
export const MAX_PHOTOS_PER_APPLICATION = 6;

/** `code` names the message that the user sees. */
export function createPhotoError(code, message) {
  return Object.assign(new Error(message), {code});
}

function comparePhotos(first, second) {
  return (
    PHOTO_KINDS.indexOf(first.kind) - PHOTO_KINDS.indexOf(second.kind) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/**
 * Returns one application's photos by kind, the oldest first within a kind.
 * @param {Photo[]} photos
 */
export function selectApplicationPhotos(photos, applicationId) {
  return photos.filter((photo) => photo.applicationId === applicationId).sort(comparePhotos);
}

/** Returns `[{application, photos}]` for the applications of `history` that have photos, in the same order. */
export function groupPhotosByApplication(history, photos) {
  const groups = new Map(history.map((application) => [application.id, {application, photos: []}]));
  [...photos].sort(comparePhotos).forEach((photo) => groups.get(photo.applicationId)?.photos.push(photo));
  return [...groups.values()].filter((group) => group.photos.length > 0);
}

export function selectDefaultKind(applicationPhotos) {
  return applicationPhotos.some((photo) => photo.kind === 'before') ? 'after' : 'before';
}

/**
 * Returns `{leftId, rightId}` for comparing `photo` with its best match in `groups`, the earlier one on the left, or
 * null when there is no other photo. A face matches a face, and then the same application's other kind matches best.
 */
export function selectComparisonPair(groups, photo) {
  const oldestFirst = [...groups].reverse().flatMap((group) => group.photos);
  const photoIndex = oldestFirst.findIndex(({id}) => id === photo.id);
  const [match] = oldestFirst
    .map((candidate, index) => ({
      id: candidate.id,
      index,
      isSameSubject: (candidate.kind === 'label') === (photo.kind === 'label'),
      isCounterpart: candidate.applicationId === photo.applicationId && candidate.kind !== photo.kind,
      distance: Math.abs(index - photoIndex),
    }))
    .filter(({id}) => id !== photo.id)
    .sort(
      (first, second) =>
        second.isSameSubject - first.isSameSubject ||
        second.isCounterpart - first.isCounterpart ||
        first.distance - second.distance,
    );
  if (!match) {
    return null;
  }
  return match.index < photoIndex ? {leftId: match.id, rightId: photo.id} : {leftId: photo.id, rightId: match.id};
}
