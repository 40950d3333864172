import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildCitationRecord, buildRecords } from '../../../../tests/support/builders';
import { press, renderApp } from '../../../../tests/support/renderApp';

const url = '/settings/widgets';
const records = buildRecords([buildCitationRecord({}, [{ dueOn: '2025-07-14' }])]);
const CONTEST_PREVIEW = 'Widget preview. Contest deadline, Tue, Jul 22, 9 working days left';

test("previews the user's contest deadline and next abatement", async () => {
  await renderApp({ url, records, isPro: true });

  expect(
    screen.getByRole('img', { name: `${CONTEST_PREVIEW}. Abatement due, Mon, Jul 14, 5 days left` }),
  ).toBeOnTheScreen();
});

test('previews nothing due without records', async () => {
  await renderApp({ url, isPro: true });

  expect(screen.getByRole('img', { name: /Nothing due/ })).toBeOnTheScreen();
});

test('makes no offer to a Pro user', async () => {
  await renderApp({ url, records, isPro: true });

  expect(screen.queryByRole('button', { name: 'Get widgets with Pro' })).toBeNull();
});

test("the free tier previews the user's dates and leads to the Paywall", async () => {
  const app = await renderApp({ url, records });
  expect(screen.getByRole('img', { name: /Tue, Jul 22/ })).toBeOnTheScreen();

  await press('Get widgets with Pro');

  expect(app.getPathname()).toBe('/paywall');
});

if (Platform.OS === 'ios') {
  test('shows the Home Screen steps first', async () => {
    await renderApp({ url, isPro: true });

    expect(screen.getByText(/Tap Edit, then Add Widget/)).toBeOnTheScreen();
  });

  test('switches the picture and the steps to the Lock Screen', async () => {
    await renderApp({ url, records, isPro: true });

    await press('Lock Screen');

    expect(screen.getByRole('img', { name: CONTEST_PREVIEW })).toBeOnTheScreen();
    expect(screen.getByText(/tap Customize/)).toBeOnTheScreen();
  });
} else {
  test('shows the Android steps and promises no lock screen widget', async () => {
    await renderApp({ url, isPro: true });

    expect(screen.getByText('Tap Widgets and find CiteClock.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Lock Screen' })).toBeNull();
  });
}
