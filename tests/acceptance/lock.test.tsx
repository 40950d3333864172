import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import type { FakeAuthentication } from '../../dev/authentication.fake';
import { DATE_INPUT_LABEL } from '../../dev/datePicker.fake';
import type { FakeServices } from '../../dev/fakeServices';
import { SETTINGS_KEY } from '../../src/storage/keys';
import { buildCitationRecord, buildRecords } from '../../dev/builders';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const TWO_MINUTES_MS = 120_000;
const LOCKED_TEXT = 'Your records are locked';
const FAILED_TEXT = "Couldn't confirm it's you. Try again, or use your passcode.";
const SITE_NAME = /Harbor St reroof/;

const record = buildCitationRecord();
const records = buildRecords([record]);
const citationPath = `/citation/${record.citation.id}`;

function launchWithLock(result: FakeAuthentication['result'], url = '/') {
  return renderApp({
    url,
    records,
    settings: { lockEnabled: true },
    configure: ({ authentication }) => (authentication.result = result),
  });
}

/** Returns an unlocked app whose next prompt stays open. */
async function launchUnlocked(url = '/') {
  const app = await launchWithLock('success', url);
  app.services.authentication.result = 'pending';
  return app;
}

async function simulateBackground({ clock, lifecycle }: FakeServices, durationMs: number) {
  act(() => lifecycle.setStatus('background'));
  clock.advanceTime(durationMs);
  act(() => lifecycle.setStatus('active'));
  await advanceTime();
}

async function resolvePrompt({ authentication }: FakeServices, result: 'success' | 'failed' | 'cancelled') {
  authentication.resolvePrompt(result);
  await advanceTime();
}

/** The queries skip elements that are hidden from screen readers. */
function isRecordAccessible() {
  return screen.queryAllByText(SITE_NAME).length > 0;
}

beforeEach(() => jest.clearAllMocks());

// The passcode fallback is part of the system prompt. authentication.test.ts asserts that it stays enabled.
test('acceptance 9: after 2 minutes in the background the lock shows, and a failed attempt can be retried', async () => {
  const { services } = await launchUnlocked();

  await simulateBackground(services, TWO_MINUTES_MS);
  expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
  expect(isRecordAccessible()).toBe(false);

  await resolvePrompt(services, 'failed');
  expect(screen.getByText(FAILED_TEXT)).toBeVisible();
  expect(isRecordAccessible()).toBe(false);

  await press('Unlock');
  await resolvePrompt(services, 'success');
  expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
  expect(isRecordAccessible()).toBe(true);
});

test.each([
  [60_000, true],
  [60_001, false],
])('after %i ms in the background, record access is %s', async (durationMs, expected) => {
  const { services } = await launchUnlocked();

  await simulateBackground(services, durationMs);

  expect(isRecordAccessible()).toBe(expected);
});

test('Unlock is the only accessible control at launch', async () => {
  await launchWithLock('pending');

  expect(screen.getByRole(/button|tab|link/)).toHaveAccessibleName('Unlock');
});

test('the screens below the lock are invisible', async () => {
  await launchWithLock('pending', citationPath);

  expect(screen.getAllByText(SITE_NAME, { includeHiddenElements: true })[0]).not.toBeVisible();
});

test('records are covered in the background', async () => {
  const { services } = await launchUnlocked();

  act(() => services.lifecycle.setStatus('background'));

  expect(isRecordAccessible()).toBe(false);
});

test('a deep link at launch shows its record only after unlock', async () => {
  const app = await launchWithLock('pending', citationPath);
  expect(isRecordAccessible()).toBe(false);

  await resolvePrompt(app.services, 'success');

  expect(app.getPathname()).toBe(citationPath);
  expect(isRecordAccessible()).toBe(true);
});

test('a deep link into the locked app stays below the lock', async () => {
  await launchWithLock('cancelled');

  act(() => router.navigate(citationPath));
  await advanceTime();

  expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
  expect(isRecordAccessible()).toBe(false);
});

test('unlocking returns to the last open tab', async () => {
  const app = await launchUnlocked();
  await press(/^Reference/, 'tab');

  await simulateBackground(app.services, TWO_MINUTES_MS);
  await resolvePrompt(app.services, 'success');

  expect(app.getPathname()).toBe('/reference');
});

test('a half-typed form survives the lock', async () => {
  const { services } = await launchUnlocked('/citation/new');
  await typeText('Inspector', 'M. Oka');

  await simulateBackground(services, TWO_MINUTES_MS);
  expect(screen.queryByLabelText('Inspector')).toBeNull();
  await resolvePrompt(services, 'success');

  expect(screen.getByLabelText('Inspector')).toHaveDisplayValue('M. Oka');
});

test('an open dialog is hidden by the lock', async () => {
  const { services } = await launchUnlocked(citationPath);
  await press(/^Delete/);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();

  await simulateBackground(services, TWO_MINUTES_MS);

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('locking closes the date picker', async () => {
  const { services } = await launchUnlocked(`${citationPath}/edit`);
  await press(/^Received.*,/);
  expect(screen.getByLabelText(DATE_INPUT_LABEL)).toBeOnTheScreen();

  await simulateBackground(services, TWO_MINUTES_MS);

  expect(screen.queryByLabelText(DATE_INPUT_LABEL, { includeHiddenElements: true })).toBeNull();
});

test('locking dismisses the keyboard', async () => {
  const { services } = await launchUnlocked();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await simulateBackground(services, TWO_MINUTES_MS);

  expect(dismiss).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    { durationMs: TWO_MINUTES_MS, expectedExitCount: 1, expectedPath: citationPath },
    { durationMs: 0, expectedExitCount: 0, expectedPath: '/' },
  ])('Back after $durationMs ms in the background exits $expectedExitCount times', async (testCase) => {
    const app = await launchUnlocked(citationPath);
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await simulateBackground(app.services, testCase.durationMs);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime();

    expect(exitApp).toHaveBeenCalledTimes(testCase.expectedExitCount);
    expect(app.getPathname()).toBe(testCase.expectedPath);
  });
}

test('a failed attempt is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await launchWithLock('failed');

  expect(announce).toHaveBeenCalledWith(FAILED_TEXT);
});

test('a cancelled prompt shows no error', async () => {
  await launchWithLock('cancelled');

  expect(screen.queryByText(FAILED_TEXT)).toBeNull();
});

test('without a device passcode the app opens after a notice', async () => {
  await launchWithLock('no_passcode');
  expect(screen.getByRole('heading', { name: 'No phone passcode' })).toBeVisible();

  await press('Continue');

  expect(isRecordAccessible()).toBe(true);
});

test('unreadable settings show the lock screen', async () => {
  await renderApp({
    records,
    configure({ authentication, files, keyValueStorage }) {
      authentication.result = 'pending';
      keyValueStorage.values.set(SETTINGS_KEY, '{');
      files.contents.delete(`recovery/${SETTINGS_KEY}`);
    },
  });

  expect(screen.getByText(LOCKED_TEXT)).toBeVisible();
});
