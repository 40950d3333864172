import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createFakeCoreServices } from '../../dev/coreServices.fake';
import { DATE_INPUT_LABEL } from '../../dev/datePicker.fake';
import { createFakeServices, type FakeServices } from '../../dev/fakeServices';
import { seedStorage } from '../../dev/seedStorage';
import { AppProviders } from '../../src/components/AppProviders';
import { buildEntitlementCache } from '../../src/domain/entitlement';
import { toLocalInstant } from '../../src/domain/isoDate';
import { EMPTY_RECORDS } from '../../src/domain/records';
import { createAppState } from '../../src/state/appState';
import { type SeedOptions, TEST_TODAY } from './coreState';

interface RenderOptions extends SeedOptions {
  url?: string;
  isPro?: boolean;
  /** Adjusts the fakes before the app starts. */
  configure?: (services: FakeServices) => void;
}

/** Runs the timers that are due within `milliseconds` and the promises that they start. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function launchApp(services: FakeServices, url: string) {
  const appState = createAppState(services);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders appState={appState}>{children}</AppProviders>
  );
  const router = renderRouter('./app', { initialUrl: url, wrapper });
  await advanceTime();
  return {
    services,
    appState,
    getPathname: () => router.getPathname(),
    getRecords: () => appState.recordStore.getState().records,
    /** Ends this instance and starts another on the same storage. */
    relaunch(nextUrl = '/') {
      router.unmount();
      return launchApp(services, nextUrl);
    },
  };
}

/** Launches the real routes on fakes. Without `records`, `settings` or `isPro`, storage is as after a fresh install. */
export function renderApp({
  url = '/',
  today = TEST_TODAY,
  records,
  settings,
  isPro,
  configure,
}: RenderOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(createFakeCoreServices(toLocalInstant(today)));
  if (isPro) services.billing.setEntitlement('pro');
  if (records || settings || isPro) {
    const entitlementCache = isPro && buildEntitlementCache('pro', services.clock.getNow().toISOString());
    seedStorage(services, records ?? EMPTY_RECORDS, { ...entitlementCache, ...settings });
  }
  configure?.(services);
  return launchApp(services, url);
}

type Role = 'button' | 'tab' | 'switch' | 'radio' | 'checkbox' | 'link';

/** Presses the last control with this role and name: the one in the topmost dialog or sheet, if there is one. */
export async function press(name: string | RegExp, role: Role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1)!);
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pickDate(label: string, date: string) {
  await press(new RegExp(`^${label},`));
  await typeText(DATE_INPUT_LABEL, date);
  await press('Done');
}
