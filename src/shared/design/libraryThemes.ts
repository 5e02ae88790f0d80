import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { fontFamilies, radii } from './tokens';

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

export function createPaperTheme({ isNight, colors }: Theme, baseTheme: MD3Theme): MD3Theme {
  return {
    ...baseTheme,
    dark: isNight,
    roundness: radii.md,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onAccent,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.neutralTint,
      onSurfaceDisabled: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryTint,
      error: colors.danger,
      onError: colors.onAccent,
      outline: colors.outline,
      outlineVariant: colors.border,
      backdrop: colors.scrim,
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

export function createNavigationTheme({ isNight, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isNight,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
