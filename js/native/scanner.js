import {StyleSheet} from 'react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

async function getAccess() {
  const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
  if (!device) {
    return {status: 'unavailable'};
  }
  const isGranted = VisionCamera.cameraPermissionStatus === 'authorized';
  return isGranted ? {status: 'granted', hasTorch: device.hasTorch} : {status: 'denied'};
}

async function requestAccess() {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  return getAccess();
}

// The package's CodeScanner view has no torch, so this composes the same two parts.
function CameraView({formats, torchMode, onCodes, onError}) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: formats,
    // The DataMatrix on a syringe label is a few millimeters wide.
    outputResolution: 'full',
    onBarcodeScanned: (barcodes) =>
      onCodes(barcodes.map(({format, rawValue}) => ({format, value: rawValue})).filter(({value}) => value)),
    onError,
  });
  return (
    <Camera
      device="back"
      isActive
      outputs={[output]}
      torchMode={torchMode}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * `getAccess` resolves with `{status, hasTorch}`, where `status` is `granted`, `denied` or `unavailable`.
 * `requestAccess` first asks for the permission, when the system allows that.
 * `CameraView` runs the back camera while it is mounted, and calls `onCodes` with the `[{format, value}]` of each frame.
 * Its `formats` must keep their identity, and `torchMode` is `on`, `off`, or undefined to leave the torch alone.
 */
export const scanner = {getAccess, requestAccess, CameraView};
