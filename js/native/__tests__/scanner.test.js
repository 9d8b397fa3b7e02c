import {render} from '@testing-library/react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {scanner} from '../scanner';

jest.mock('react-native-vision-camera', () => ({Camera: jest.fn(() => null), VisionCamera: {}}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({useBarcodeScannerOutput: jest.fn(() => 'output')}));

function setCamera({permissionStatus, devices = {back: {hasTorch: true}}}) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: permissionStatus,
    createDeviceFactory: async () => ({getDefaultCamera: (position) => devices[position]}),
    requestCameraPermission: jest.fn(async () => (VisionCamera.cameraPermissionStatus = 'authorized')),
  });
}

test('an undetermined permission is requested', async () => {
  setCamera({permissionStatus: 'not-determined'});

  expect(await scanner.requestAccess()).toEqual({status: 'granted', hasTorch: true});
});

test.each(['denied', 'restricted'])('a %s permission is not requested again', async (permissionStatus) => {
  setCamera({permissionStatus});

  expect(await scanner.requestAccess()).toEqual({status: 'denied'});
});

test('a device without a back camera is unavailable', async () => {
  setCamera({permissionStatus: 'authorized', devices: {}});

  expect(await scanner.getAccess()).toEqual({status: 'unavailable'});
});

test('the view attaches a scanner for the formats to the back camera', () => {
  render(<scanner.CameraView formats={['qr-code']} torchMode="on" />);

  expect(useBarcodeScannerOutput.mock.lastCall[0].barcodeFormats).toEqual(['qr-code']);
  expect(Camera.mock.lastCall[0]).toMatchObject({device: 'back', isActive: true, outputs: ['output'], torchMode: 'on'});
});

test('the view reports the barcodes that have text', () => {
  const onCodes = jest.fn();
  render(<scanner.CameraView formats={['qr-code']} onCodes={onCodes} />);

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    {format: 'qr-code', rawValue: 'K7M4XP'},
    {format: 'qr-code'},
  ]);

  expect(onCodes).toHaveBeenCalledWith([{format: 'qr-code', value: 'K7M4XP'}]);
});
