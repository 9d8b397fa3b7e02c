import {useEffect, useEffectEvent} from 'react';

/**
 * `emitCode({format, value})` acts as one camera frame with that code, and `emitError()` as a camera failure.
 * `setAccess` takes `granted`, `denied` or `unavailable`. `camera` is null unless a camera view is mounted.
 */
export function createFakeScanner() {
  let status = 'granted';
  const getAccess = async () => ({status, hasTorch: true});

  function CameraView({formats, torchMode, onCodes, onError}) {
    const reportCodes = useEffectEvent((codes) => onCodes(codes.filter(({format}) => formats.includes(format))));
    const reportError = useEffectEvent((error) => onError(error));
    useEffect(() => {
      scanner.camera = {
        torchMode,
        reportCodes: (codes) => reportCodes(codes),
        reportError: (error) => reportError(error),
      };
      return () => (scanner.camera = null);
    }, [torchMode]);
    return null;
  }

  const scanner = {
    getAccess,
    requestAccess: getAccess,
    CameraView,
    camera: null,
    setAccess: (newStatus) => (status = newStatus),
    emitCode: (code) => scanner.camera.reportCodes([code]),
    emitError: () => scanner.camera.reportError(new Error('The camera is in use.')),
  };
  return scanner;
}
