import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { darkShadows, fonts, lightShadows } from './tokens';

// Every MD3 colour is overridden, so that none of Paper's purple defaults remains.
function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.primaryText,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primaryText,
      tertiary: colors.accent,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primaryText,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.accent,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  shadows: lightShadows,
  paperTheme: createPaperTheme(MD3LightTheme, lightColors),
  navigationTheme: createNavigationTheme(DefaultTheme, lightColors),
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  shadows: darkShadows,
  paperTheme: createPaperTheme(MD3DarkTheme, darkColors),
  navigationTheme: createNavigationTheme(DarkTheme, darkColors),
};
