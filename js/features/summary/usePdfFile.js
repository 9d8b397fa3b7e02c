import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';
import {useSession} from '../../session/SessionContext';
import {createFileName} from './createFileName';

// The whole file is built in memory, and must stay small enough to send. With more photos, it uses thumbnails.
const MAX_FULL_SIZE_PHOTO_COUNT = 18;

function createPhotoReader(photoSync, photoGroups) {
  const readThumbnail = (photo) => photoSync.readPhotoBase64(photo, 'thumbnail');
  if (photoGroups.flatMap(({photos}) => photos).length > MAX_FULL_SIZE_PHOTO_COUNT) {
    return readThumbnail;
  }
  // Offline, the device may have only the thumbnail.
  return (photo) => photoSync.readPhotoBase64(photo, 'image').catch(() => readThumbnail(photo));
}

async function writePdfFile({content, photoGroups}, {services, photoSync, ...options}) {
  // pdf-lib and fontkit are slow to evaluate, so they load on the first export and not at launch.
  const {createSummaryPdf} = require('./pdf/createSummaryPdf');
  const {base64, ...statistics} = await createSummaryPdf(
    {...content, photoGroups},
    {readFont: services.fonts.readFont, readPhoto: createPhotoReader(photoSync, photoGroups), ...options},
  );
  const file = await services.exportFiles.writeFile({
    fileName: createFileName('pdf'),
    mimeType: 'application/pdf',
    content: base64,
    encoding: 'base64',
  });
  return {file, ...statistics};
}

/**
 * Keeps a temporary PDF of `content` and `photoGroups`, and removes it when either changes or the screen closes.
 * Returns `{progress, retryExport}`, and then also `{file, pageCount, missingPhotoCount}` or `{error}`.
 */
export function usePdfFile(content, photoGroups) {
  const {t, i18n} = useTranslation();
  const services = useServices();
  const {photoSync} = useSession();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const request = useMemo(() => ({content, photoGroups, attemptNumber}), [content, photoGroups, attemptNumber]);
  const [state, setState] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const publishState = (fields) => !signal.aborted && setState({request, ...fields});
    const onProgress = (progress) => publishState({progress});
    const pendingResult = writePdfFile(request, {
      services,
      photoSync,
      t,
      language: i18n.language,
      onProgress,
      signal,
    }).catch((error) => ({error}));
    pendingResult.then(publishState);
    return () => {
      controller.abort();
      pendingResult.then(({file}) => file && services.exportFiles.removeFile(file));
    };
  }, [request, services, photoSync, t, i18n.language]);

  // The file of an earlier request may hold notes or photos that the user has just excluded.
  const currentState = state.request === request ? state : {};
  return {progress: 0, ...currentState, retryExport: () => setAttemptNumber(attemptNumber + 1)};
}
