import type { Theme as NavigationTheme } from '@react-navigation/native';
import { vars } from 'nativewind';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, toCssName, type ColorScheme } from './colors';
import { RADII } from './layout';
import { FONTS } from './typography';

// Paper multiplies `roundness` by this factor for buttons and segments.
const PAPER_ROUNDNESS_FACTOR = 5;

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = PALETTES[scheme];
  return {
    // Paper's Babel plugin cannot rewrite an import of MD3DarkTheme, and would bundle all of Paper.
    ...DefaultTheme,
    dark: scheme === 'dark',
    roundness: RADII.control / PAPER_ROUNDNESS_FACTOR,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.card,
      onSurface: colors.label,
      surfaceDisabled: colors.muted,
      onSurfaceDisabled: colors.secondary,
      outline: colors.outline,
      error: colors.danger,
    },
  };
}

function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const { primary, background, card, foreground, border, danger } = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    colors: { primary, background, card, border, text: foreground, notification: danger },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}

function createTheme(scheme: ColorScheme) {
  const colors = PALETTES[scheme];
  const variables = Object.entries(colors).map(
    ([name, value]) => [`--color-${toCssName(name)}`, value] as const,
  );
  return {
    scheme,
    colors,
    cssVariables: vars(Object.fromEntries(variables)),
    paper: createPaperTheme(scheme),
    navigation: createNavigationTheme(scheme),
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
