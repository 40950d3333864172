import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, useEffect } from 'react';

import { AppProviders } from './components/AppProviders';
import type { Services } from './services/services';
import { createAppState } from './state/appState';

const routes = require.context('../app', true, /\.tsx$/);

const ROUTE_LOAD_DELAY_MS = 2000;
const ROUTE_LOAD_INTERVAL_MS = 40;

/** Evaluates the route modules one by one after the launch, so that the first tap on each does not pay for it. */
function scheduleRouteLoading(): void {
  routes
    .keys()
    .forEach((key, index) =>
      setTimeout(() => routes(key), ROUTE_LOAD_DELAY_MS + index * ROUTE_LOAD_INTERVAL_MS),
    );
}

/** Returns the root component of an app that uses `services`. The splash screen stays until the records load. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const appState = createAppState(services);
  return function App() {
    useEffect(scheduleRouteLoading, []);
    return (
      <AppProviders appState={appState}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
