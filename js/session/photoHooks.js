// Hooks that read the signed-in patient's photos.
import {useQuery} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore} from 'react';
import {groupPhotosByApplication, selectApplicationPhotos} from '../domain/photos';
import {useSession} from './SessionContext';
import {useHistory, useRecords, useSyncQueue} from './storeHooks';

// The files that can show each variant, in order of preference.
const DISPLAYABLE_VARIANTS = {image: ['image', 'original'], thumbnail: ['thumbnail', 'image', 'original']};

export function useApplicationPhotos(applicationId) {
  const photos = useRecords('photos');
  return useMemo(() => selectApplicationPhotos(photos, applicationId), [photos, applicationId]);
}

/** Returns `[{application, photos}]` for the history, newest first. */
export function usePhotoGroups() {
  const history = useHistory();
  const photos = useRecords('photos');
  return useMemo(() => groupPhotosByApplication(history, photos), [history, photos]);
}

/** Returns `{error?}` while this device has yet to send the photo's record or file, and otherwise undefined. */
export function useUnsentPhoto(photo) {
  return useSyncQueue().find((change) => change.record.id === photo.id);
}

/**
 * Returns `{uri, error, retryDownload}`, and downloads `variant` when this device cannot show it. Without `uri` and `error`,
 * the download is running or another device has yet to upload the photo.
 */
export function usePhotoFile(photo, variant) {
  const {photoFiles, photoSync} = useSession();
  const uri = useSyncExternalStore(photoFiles.subscribe, () =>
    photoFiles.findUri(photo.id, DISPLAYABLE_VARIANTS[variant]),
  );
  const {error, isFetching, refetch} = useQuery({
    queryKey: ['photoFile', photo.id, variant],
    // The result is the file. A query must still resolve with a value.
    queryFn: () => photoSync.downloadPhoto(photo.id, variant).then(() => null),
    enabled: !uri && Boolean(photo.uploadedAt),
  });
  return {uri, error: isFetching ? null : error, retryDownload: refetch};
}
