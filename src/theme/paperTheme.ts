import { configureFonts, DefaultTheme } from 'react-native-paper';

import { darkPalette, fonts, type Palette } from './tokens';

type PaperTheme = typeof DefaultTheme;

/** Extends `DefaultTheme`: importing `MD3LightTheme` or `MD3DarkTheme` would bundle all of Paper. */
export function buildPaperTheme(palette: Palette): PaperTheme {
  return {
    ...DefaultTheme,
    dark: palette === darkPalette,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.surface,
      surface: palette.surface,
      surfaceVariant: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
      outline: palette.inputBorder,
      error: palette.tones.danger.foreground,
      backdrop: palette.scrim,
    },
  };
}
