import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Returns true when the phone's text is so large that a row must stack its parts, or omit its decorations. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
