import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from './components/AppProviders';
import type { Services } from './services/services';
import { createAppState } from './state/appState';

const routes = require.context('../app', true, /\.tsx$/);

/** Returns the root component of an app that uses `services`. The splash screen stays until the records load. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const appState = createAppState(services);
  return function App() {
    return (
      <AppProviders appState={appState}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
