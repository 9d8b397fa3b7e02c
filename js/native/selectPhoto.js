import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {createPhotoError} from '../domain/photos';

const ANDROID_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  saveToPhotos: false,
  // The size that the server keeps.
  maxWidth: 1600,
  maxHeight: 1600,
  // A quality below 1 makes both platforms re-encode a photo, which converts HEIC to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

/** On Android the picker leaves a full copy of a library photo in the cache, and does not report its path. */
export async function removePickerCopies() {
  const {fs} = ReactNativeBlobUtil;
  const fileNames = (await fs.ls(fs.dirs.CacheDir)).filter((name) => name.startsWith(ANDROID_FILE_PREFIX));
  await Promise.all(fileNames.map((name) => fs.unlink(`${fs.dirs.CacheDir}/${name}`)));
}

// The picker never asks. Without the permission it fails on Android, and shows a black preview on iOS.
async function requireCameraPermission() {
  if (VisionCamera.cameraPermissionStatus !== 'authorized' && !(await VisionCamera.requestCameraPermission())) {
    throw createPhotoError('camera_denied', 'The camera permission is denied.');
  }
}

async function launchPicker(source) {
  if (source === 'camera') {
    await requireCameraPermission();
    return launchCamera(PICKER_OPTIONS);
  }
  return launchImageLibrary(PICKER_OPTIONS);
}

/**
 * Opens the system's camera or photo library: `source` is `camera` or `library`. It passes the photo's temporary file
 * to `savePhoto(path)`, and then removes what is left. Resolves with false when the user cancels. Rejects with the
 * code `camera_denied`, `camera_unavailable` or `invalid_image`, or with the error of `savePhoto`.
 */
export async function selectPhoto(source, savePhoto) {
  const {didCancel, errorCode, errorMessage, assets: [asset] = []} = await launchPicker(source);
  if (didCancel) {
    return false;
  }
  const path = asset && decodeURI(asset.uri).replace('file://', '');
  try {
    // A file that the system cannot decode has the width 0 on iOS and -1 on Android.
    if (!asset || asset.width <= 0) {
      const code = source === 'camera' ? 'camera_unavailable' : 'invalid_image';
      throw createPhotoError(code, `The picker returned no image: ${errorMessage ?? errorCode}.`);
    }
    if (Platform.OS === 'ios' && asset.type === 'image/gif') {
      throw createPhotoError('invalid_image', 'The iOS picker does not convert a GIF, and the server refuses one.');
    }
    await savePhoto(path);
    return true;
  } finally {
    // `unlink` rejects when `savePhoto` has moved the file.
    await Promise.allSettled([path && ReactNativeBlobUtil.fs.unlink(path), removePickerCopies()]);
  }
}
