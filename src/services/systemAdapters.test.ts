import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import { deviceHaptics } from './haptics';
import { deviceLifecycle } from './lifecycle';
import { deviceLinks } from './links';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

test('haptics plays a light impact', () => {
  deviceHaptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});

test('links opens a URL through the system', async () => {
  await deviceLinks.openUrl('tel:18003216742');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:18003216742');
});

test("links opens the app's system settings", async () => {
  await deviceLinks.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('lifecycle reports AppState %s as %s', (appStateStatus, expectedStatus) => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appStateStatus);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});
