import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppStateContext } from '../hooks/useAppState';
import { i18n } from '../i18n';
import type { AppState } from '../state/appState';
import { PaletteContext } from '../theme/palette';
import { darkPalette, lightPalette } from '../theme/tokens';

/** Starts `appState` and provides it, the translations and the palette to the router below. */
export function AppProviders({
  appState,
  children,
}: {
  appState: AppState;
  children: ReactNode;
}): ReactElement {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  useEffect(() => appState.start(), [appState]);
  return (
    <AppStateContext value={appState}>
      <I18nextProvider i18n={i18n}>
        <PaletteContext value={palette}>
          <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
        </PaletteContext>
      </I18nextProvider>
    </AppStateContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
