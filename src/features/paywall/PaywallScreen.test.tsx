import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import type { FakeBilling } from '../../../dev/billing.fake';
import { advanceTime, press, renderApp } from '../../../tests/support/renderApp';
import { PRODUCT_IDS } from '../../domain/products';
import { PENDING_POLL_INTERVAL_MS } from '../../state/billing';

const TRIAL_BUTTON = 'Start 7-day free trial';
const SUCCESS_TEXT = 'CiteClock Pro is on';
const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';

/** Opens the Paywall above Citations, as a gate does, with `resume` as the interrupted action. */
async function openPaywall(billingChanges: Partial<FakeBilling> = {}, query = '') {
  const app = await renderApp();
  const billing = Object.assign(app.services.billing, billingChanges);
  const resume = jest.fn();
  app.appState.paywallStore.setState({ resume });
  act(() => router.navigate(`/paywall${query}`));
  await advanceTime();
  return { ...app, billing, resume };
}

describe('offer', () => {
  test.each([
    ['citations', 'The free plan holds 10 citations. Pro has no limit.'],
    ['sites', 'A second site is part of Pro.'],
    ['photos', 'Adding photos is part of Pro.'],
    ['evidence', 'The evidence PDF is part of Pro.'],
    ['letter', 'Letter drafts are part of Pro.'],
    ['widgets', 'Widgets are part of Pro.'],
  ])('names the feature %s that led to it', async (feature, expectedText) => {
    await openPaywall({}, `?feature=${feature}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names no feature for an unknown parameter', async () => {
    await openPaywall({}, '?feature=unknown');

    expect(screen.getByText('Evidence timeline PDF')).toBeOnTheScreen();
    expect(screen.queryByText(/part of Pro|paywall\./)).toBeNull();
  });

  test('selects the annual plan and states the price after the trial and how to cancel', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Annual, $39.99 / year, 7-day free trial' })).toBeChecked();
    expect(screen.getByText('Then $39.99 a year. Renews until you cancel.')).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(`cancel in your ${STORE_NAME} subscriptions`))).toBeOnTheScreen();
  });

  test('mentions no trial to a user who is not eligible', async () => {
    await openPaywall({ isTrialEligible: false });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/trial/i)).toBeNull();
  });

  test('says that lifetime does not cancel an annual plan', async () => {
    await openPaywall();

    await press('Lifetime, $99.99, One payment', 'radio');

    expect(screen.getByText(/doesn't cancel an annual plan/)).toBeOnTheScreen();
  });

  test('offers lifetime when the store sells no annual plan', async () => {
    await openPaywall({
      getProducts: async () => [{ id: PRODUCT_IDS.lifetime, displayPrice: '99,99 €', trialDays: null }],
    });

    expect(screen.getByText('99,99 € once. Nothing renews.')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', '/legal/terms'],
    ['Privacy', '/legal/privacy'],
  ])('opens %s', async (label, expectedPathname) => {
    const app = await openPaywall();

    await press(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('goes back on Close without resuming', async () => {
    const app = await openPaywall();

    await press('Close');

    expect(app.getPathname()).toBe('/');
    expect(app.resume).not.toHaveBeenCalled();
  });

  test('sells nothing to a user who already has Pro', async () => {
    await renderApp({ url: '/paywall', isPro: true });

    expect(screen.getByText('You already have Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('loading prices', () => {
  test('is busy 1 ms before 15 s', async () => {
    await openPaywall({ delayMs: 60_000 });

    await advanceTime(14_999);

    expect(screen.getByRole('button', { name: 'Getting prices' })).toBeBusy();
  });

  test('times out at 15 s', async () => {
    await openPaywall({ delayMs: 60_000 });

    await advanceTime(15_000);

    expect(screen.getByText('The store is taking too long')).toBeOnTheScreen();
  });

  test('shows the plans on retry after the store was unreachable', async () => {
    const { billing } = await openPaywall({ mode: 'unreachable' });
    expect(screen.getByText("Can't reach the store")).toBeOnTheScreen();

    billing.mode = 'approve';
    await press('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('tells a user whose cached Pro expired not to buy again', async () => {
    await renderApp({
      url: '/paywall',
      isPro: true,
      configure({ billing }) {
        billing.mode = 'unreachable';
        billing.advanceClock(8 * 24 * 60 * 60 * 1000);
      },
    });

    expect(screen.getByText(/no need to buy it twice/)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('goes back and resumes once after a success', async () => {
    const app = await openPaywall();

    await press(TRIAL_BUTTON);

    expect(app.getPathname()).toBe('/');
    expect(app.resume).toHaveBeenCalledTimes(1);
    expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const { billing } = await openPaywall();

    await press(/^Lifetime/, 'radio');
    await press('Buy lifetime');

    expect(await billing.restore()).toEqual([PRODUCT_IDS.lifetime]);
  });

  test('starts no other request while purchasing', async () => {
    const purchase = jest.fn(() => new Promise<never>(() => undefined));
    const restore = jest.fn();
    await openPaywall({ purchase, restore });

    await press(TRIAL_BUTTON);
    await press('Waiting for the store');
    await press('Restore purchases');

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(restore).not.toHaveBeenCalled();
  });

  test.each([
    ['refuse', "The purchase didn't go through"],
    ['cancel', 'Canceled'],
    ['pending', 'Waiting for approval or payment'],
    ['unreachable', "Can't reach the store"],
  ] as const)('stays open with a message in mode %s', async (mode, expectedText) => {
    const { billing } = await openPaywall();
    billing.mode = mode;

    await press(TRIAL_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  test('announces the message to a screen reader', async () => {
    await openPaywall({ mode: 'cancel' });

    await press(TRIAL_BUTTON);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Canceled. You haven't been charged.",
    );
  });

  test.each([
    [14_999, 'Waiting for the store'],
    [15_000, "The store didn't answer in time"],
  ])('after %d ms without an answer shows "%s"', async (elapsedMs, expectedText) => {
    const { billing } = await openPaywall();
    billing.delayMs = 60_000;

    await press(TRIAL_BUTTON);
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('resumes when a purchase succeeds after the timeout', async () => {
    const { billing, resume } = await openPaywall();
    billing.delayMs = 20_000;

    await press(TRIAL_BUTTON);
    await advanceTime(20_000);

    expect(resume).toHaveBeenCalledTimes(1);
  });

  test('resumes when a pending purchase is approved', async () => {
    const { billing, resume } = await openPaywall({ mode: 'pending' });
    await press(TRIAL_BUTTON);

    billing.setEntitlement('pro');
    await advanceTime(PENDING_POLL_INTERVAL_MS);

    expect(resume).toHaveBeenCalledTimes(1);
  });

  test('still shows a pending purchase when reopened', async () => {
    await openPaywall({ mode: 'pending' });
    await press(TRIAL_BUTTON);
    await press('Close');

    act(() => router.navigate('/paywall'));

    expect(await screen.findByText('Waiting for approval or payment')).toBeOnTheScreen();
  });

  test('does not resume when a purchase succeeds after Close', async () => {
    const { billing, resume } = await openPaywall();
    billing.delayMs = 1000;
    await press(TRIAL_BUTTON);

    await press('Close');
    await advanceTime(1000);

    expect(resume).not.toHaveBeenCalled();
  });

  test('resumes only after Terms is closed when a purchase succeeds behind it', async () => {
    const { billing, resume } = await openPaywall();
    billing.delayMs = 1000;
    await press(TRIAL_BUTTON);
    await press('Terms');
    await advanceTime(1000);
    expect(resume).not.toHaveBeenCalled();

    act(() => router.back());
    await advanceTime();

    expect(resume).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test('resumes when the store holds a purchase', async () => {
    const { billing, resume } = await openPaywall();
    billing.setEntitlement('pro');

    await press('Restore purchases');

    expect(resume).toHaveBeenCalledTimes(1);
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});
