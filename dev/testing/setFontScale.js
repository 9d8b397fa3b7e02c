import {Dimensions} from 'react-native';

/** Sets the phone's text size for the current test. Call it before rendering. */
export function setFontScale(fontScale) {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}, screen: {...Dimensions.get('screen'), fontScale}});
}
