import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';
import {fontFamilies} from './tokens';

/** Returns a Paper theme with the app's colors. It also sets every Material role, so no default purple remains. */
function createTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.text,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.text,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.text,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.secondaryText,
      onErrorContainer: colors.error,
      outline: colors.fieldOutline,
      outlineVariant: colors.cardOutline,
      inverseSurface: inverseColors.surfaceMuted,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors);

export function createNavigationTheme({dark, colors}) {
  const createFont = (fontFamily) => ({fontFamily, fontWeight: 'normal'});
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.cardOutline,
      notification: colors.primary,
    },
    fonts: {
      regular: createFont(fontFamilies.regular),
      medium: createFont(fontFamilies.medium),
      bold: createFont(fontFamilies.semibold),
      heavy: createFont(fontFamilies.bold),
    },
  };
}
