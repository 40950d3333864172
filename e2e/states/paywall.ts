import type { Page } from '@playwright/test';

import type { FakeBilling } from '../../dev/billing.fake';
import { tap } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const PAYWALL_URL = '/paywall?feature=evidence';
const TRIAL_BUTTON = 'Start 7-day free trial';
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

/** Changes the fake store after the prices have loaded, then presses `buttonName`. */
function pressWithBilling(buttonName: string, changes: Partial<FakeBilling>, expectedText: string) {
  return async (page: Page) => {
    await page.getByRole('radio').first().waitFor();
    await page.evaluate((values) => void Object.assign(window.fakeServices.billing, values), changes);
    await tap(page, buttonName);
    await page.getByText(expectedText).waitFor({ timeout: 20_000 });
  };
}

async function openWithExpiredCache(page: Page) {
  await page.evaluate((elapsedMs) => {
    const { billing, lifecycle } = window.fakeServices;
    billing.mode = 'unreachable';
    billing.advanceClock(elapsedMs);
    lifecycle.setStatus('active');
  }, EIGHT_DAYS_MS);
  await page.getByText('You had Pro').waitFor();
}

export const states: ScreenState[] = [
  { name: 'paywall-trial', url: PAYWALL_URL },
  { name: 'paywall-no-feature', url: '/paywall' },
  { name: 'paywall-no-trial', url: '/paywall?feature=citations&store=no-trial' },
  { name: 'paywall-lifetime', url: PAYWALL_URL, prepare: (page) => tap(page, /^Lifetime/, 'radio') },
  { name: 'paywall-loading', url: `${PAYWALL_URL}&store=slow` },
  { name: 'paywall-unreachable', url: `${PAYWALL_URL}&store=unreachable` },
  { name: 'paywall-cache-expired', url: `${PAYWALL_URL}&entitlement=pro`, prepare: openWithExpiredCache },
  {
    name: 'paywall-purchasing',
    url: PAYWALL_URL,
    prepare: pressWithBilling(TRIAL_BUTTON, { delayMs: 60_000 }, 'Waiting for the store'),
  },
  {
    name: 'paywall-timed-out',
    url: PAYWALL_URL,
    prepare: pressWithBilling(TRIAL_BUTTON, { delayMs: 60_000 }, "didn't answer in time"),
  },
  {
    name: 'paywall-refused',
    url: PAYWALL_URL,
    prepare: pressWithBilling(TRIAL_BUTTON, { mode: 'refuse' }, "didn't go through"),
  },
  {
    name: 'paywall-cancelled',
    url: PAYWALL_URL,
    prepare: pressWithBilling(TRIAL_BUTTON, { mode: 'cancel' }, 'Canceled'),
  },
  {
    name: 'paywall-pending',
    url: PAYWALL_URL,
    prepare: pressWithBilling(TRIAL_BUTTON, { mode: 'pending' }, 'Waiting for approval'),
  },
  {
    name: 'paywall-nothing-to-restore',
    url: PAYWALL_URL,
    prepare: pressWithBilling('Restore purchases', {}, 'Nothing to restore'),
  },
  {
    name: 'paywall-success',
    url: PAYWALL_URL,
    prepare: pressWithBilling(TRIAL_BUTTON, {}, 'CiteClock Pro is on'),
  },
  { name: 'paywall-already-pro', url: '/paywall?entitlement=pro' },
];
