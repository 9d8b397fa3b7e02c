import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {fonts} from '../fonts';

jest.mock('react-native-blob-util', () => ({
  fs: {asset: (path) => `bundle-assets://${path}`, dirs: {MainBundleDir: '/Semblante.app'}, readFile: jest.fn()},
}));

test.each([
  ['android', 'bundle-assets://fonts/DMSans-Regular.ttf'],
  ['ios', '/Semblante.app/DMSans-Regular.ttf'],
])('on %s a font is read from %s', async (platform, path) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await fonts.readFont('DMSans-Regular');

  expect(ReactNativeBlobUtil.fs.readFile).toHaveBeenLastCalledWith(path, 'base64');
});
