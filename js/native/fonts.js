import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

export const fonts = {
  /** Resolves with the base64 content of one of `fontFamilies`, read from the files that the interface uses. */
  readFont(family) {
    const {fs} = ReactNativeBlobUtil;
    const directory = Platform.OS === 'android' ? fs.asset('fonts') : fs.dirs.MainBundleDir;
    return fs.readFile(`${directory}/${family}.ttf`, 'base64');
  },
};
