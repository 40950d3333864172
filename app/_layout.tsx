import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';

import { DialogOutlet } from '../src/components/DialogOutlet';
import { LaunchGate } from '../src/components/LaunchGate';
import { NavigatorFrame } from '../src/components/NavigatorFrame';
import { OpeningScreen } from '../src/components/OpeningScreen';
import { ToastOutlet } from '../src/components/ToastOutlet';
import { LockGate } from '../src/features/lock/LockGate';
import { useReminderNavigation } from '../src/hooks/useReminderNavigation';
import { buildNavigationTheme } from '../src/theme/navigationTheme';
import { usePalette } from '../src/theme/palette';
import { buildPaperTheme } from '../src/theme/paperTheme';

/** A deep link opens above the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

function RootNavigator(): ReactElement {
  const palette = usePalette();
  const paperTheme = useMemo(() => buildPaperTheme(palette), [palette]);
  const navigationTheme = useMemo(() => buildNavigationTheme(palette), [palette]);
  useReminderNavigation();
  return (
    <PaperProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <NavigatorFrame>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) =>
              route.name === '(tabs)' ? children : <OpeningScreen>{children}</OpeningScreen>
            }
          />
        </NavigatorFrame>
      </ThemeProvider>
      <DialogOutlet />
      <ToastOutlet />
    </PaperProvider>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <>
      <StatusBar style="auto" />
      <LaunchGate>
        <LockGate>
          <RootNavigator />
        </LockGate>
      </LaunchGate>
    </>
  );
}
