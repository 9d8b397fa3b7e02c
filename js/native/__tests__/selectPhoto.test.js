import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {selectPhoto} from '../selectPhoto';

jest.mock('react-native-blob-util', () => ({fs: {dirs: {CacheDir: '/cache'}, ls: jest.fn(), unlink: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({VisionCamera: {requestCameraPermission: jest.fn()}}));

const {fs} = ReactNativeBlobUtil;
const ASSET = {uri: 'file:///tmp/a%20b.jpg', width: 1200};
const savePhoto = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  VisionCamera.cameraPermissionStatus = 'not-determined';
  fs.ls.mockResolvedValue(['exports', 'rn_image_picker_lib_temp_1.heic']);
  launchCamera.mockResolvedValue({assets: [ASSET]});
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
});

test('the camera opens once it is permitted, and saves nothing to the gallery', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);

  await selectPhoto('camera', savePhoto);

  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({mediaType: 'photo', saveToPhotos: false}));
});

test('a denied permission leaves the camera closed', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  await expect(selectPhoto('camera', savePhoto)).rejects.toMatchObject({code: 'camera_denied'});

  expect(launchCamera).not.toHaveBeenCalled();
});

test('the library asks for no permission', async () => {
  await selectPhoto('library', savePhoto);

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('the options make the picker convert HEIC', async () => {
  await selectPhoto('library', savePhoto);

  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({quality: 0.9, assetRepresentationMode: 'compatible'});
});

test('the file is passed as a decoded path', async () => {
  await selectPhoto('library', savePhoto);

  expect(savePhoto).toHaveBeenCalledWith('/tmp/a b.jpg');
});

test("the picker's files are removed, also when saving fails", async () => {
  savePhoto.mockRejectedValue(new Error('disk full'));

  await expect(selectPhoto('library', savePhoto)).rejects.toThrow('disk full');

  expect(fs.unlink.mock.calls).toEqual([['/tmp/a b.jpg'], ['/cache/rn_image_picker_lib_temp_1.heic']]);
});

test('cancelling resolves with false', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await selectPhoto('library', savePhoto)).toBe(false);
});

test('iOS refuses a GIF, which its picker does not convert', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchImageLibrary.mockResolvedValue({assets: [{...ASSET, type: 'image/gif'}]});

  await expect(selectPhoto('library', savePhoto)).rejects.toMatchObject({code: 'invalid_image'});
});

test('Android accepts a GIF, which its picker converts to JPEG', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({assets: [{...ASSET, type: 'image/gif'}]});

  expect(await selectPhoto('library', savePhoto)).toBe(true);
});

test.each([{errorCode: 'others'}, {assets: [{...ASSET, width: -1}]}])('%j is an invalid image', async (response) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(selectPhoto('library', savePhoto)).rejects.toMatchObject({code: 'invalid_image'});
});
