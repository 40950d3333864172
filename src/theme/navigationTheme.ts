import { DefaultTheme } from 'expo-router';

import { darkPalette, type Palette } from './tokens';

/** The native stack draws `colors.background` behind its screens, where it shows during a transition. */
export function buildNavigationTheme(palette: Palette): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: palette === darkPalette,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
}
