import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';

export {useTheme};

/** Returns a hook that gives the current theme's style sheet. `defineStyles` receives the colors. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
