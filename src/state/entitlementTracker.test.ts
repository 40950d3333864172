import { type BillingFakes, createBillingFakes, launchBillingState } from '../../tests/support/billingState';
import { createBillingState } from './billing';
import { createCoreState } from './coreState';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createOfflineProFakes() {
  const fakes = createBillingFakes('pro');
  fakes.billing.mode = 'unreachable';
  return fakes;
}

function setClockBack({ clock }: BillingFakes, milliseconds: number) {
  clock.setNow(new Date(clock.getNow().getTime() - milliseconds));
}

async function returnToForeground({ lifecycle }: BillingFakes) {
  lifecycle.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);
}

test('is pro for the first subscriber that sees the records loaded', async () => {
  const fakes = createOfflineProFakes();
  const core = createCoreState(fakes);
  const { store } = createBillingState(core, fakes.billing);
  const entitlements: string[] = [];
  core.recordStore.subscribe(({ loadStatus }) => {
    if (loadStatus === 'ready') entitlements.push(store.getState().entitlement);
  });

  await core.persistence.load();

  expect(entitlements).toEqual(['pro']);
});

describe.each([
  ['pro', 7 * DAY_MS - 1],
  ['free', 7 * DAY_MS],
])('with the store unreachable, is %s %d ms after the last check', (expectedEntitlement, elapsedMs) => {
  test('at launch', async () => {
    const fakes = createOfflineProFakes();
    fakes.billing.advanceClock(elapsedMs);

    const { getEntitlement } = await launchBillingState(fakes);

    expect(getEntitlement()).toBe(expectedEntitlement);
  });

  test('while the app stays open', async () => {
    const { getEntitlement } = await launchBillingState(createOfflineProFakes());

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getEntitlement()).toBe(expectedEntitlement);
  });

  test('on return from the background', async () => {
    const fakes = createOfflineProFakes();
    const { getEntitlement } = await launchBillingState(fakes);

    fakes.lifecycle.setStatus('background');
    fakes.billing.advanceClock(elapsedMs);
    await returnToForeground(fakes);

    expect(getEntitlement()).toBe(expectedEntitlement);
  });
});

test('reports an expired cache as isProCacheExpired', async () => {
  const fakes = createOfflineProFakes();
  fakes.billing.advanceClock(8 * DAY_MS);

  const { store } = await launchBillingState(fakes);

  expect(store.getState()).toMatchObject({ entitlement: 'free', isProCacheExpired: true });
});

test('does not report a refund as isProCacheExpired', async () => {
  const fakes = createBillingFakes('pro');
  fakes.billing.setEntitlement('free');

  const { store } = await launchBillingState(fakes);

  expect(store.getState()).toMatchObject({ entitlement: 'free', isProCacheExpired: false });
});

test('returns to pro when a check succeeds after the expiry', async () => {
  const fakes = createOfflineProFakes();
  fakes.billing.advanceClock(8 * DAY_MS);
  const { getEntitlement } = await launchBillingState(fakes);

  fakes.billing.mode = 'approve';
  await returnToForeground(fakes);

  expect(getEntitlement()).toBe('pro');
});

test('renews the cache when it expires while the store is reachable', async () => {
  const { getEntitlement } = await launchBillingState(createBillingFakes('pro'));

  await jest.advanceTimersByTimeAsync(8 * DAY_MS);

  expect(getEntitlement()).toBe('pro');
});

test('counts the 7 days from the latest successful check', async () => {
  const fakes = createBillingFakes('pro');
  fakes.billing.advanceClock(6 * DAY_MS);
  (await launchBillingState(fakes)).stop();

  fakes.billing.mode = 'unreachable';
  fakes.billing.advanceClock(6 * DAY_MS);
  const { getEntitlement } = await launchBillingState(fakes);

  expect(getEntitlement()).toBe('pro');
});

test('is free when the clock is set back by days between launches', async () => {
  const fakes = createOfflineProFakes();
  fakes.billing.advanceClock(6 * DAY_MS);
  (await launchBillingState(fakes)).stop();

  setClockBack(fakes, 5 * DAY_MS);
  const { getEntitlement } = await launchBillingState(fakes);

  expect(getEntitlement()).toBe('free');
});

test('stays pro when the clock is set back by days and the store confirms it', async () => {
  const fakes = createBillingFakes('pro');
  setClockBack(fakes, 5 * DAY_MS);

  const { getEntitlement } = await launchBillingState(fakes);

  expect(getEntitlement()).toBe('pro');
});

test('stays pro after a clock correction of 5 minutes', async () => {
  const fakes = createOfflineProFakes();
  const { getEntitlement } = await launchBillingState(fakes);

  fakes.lifecycle.setStatus('background');
  setClockBack(fakes, 5 * MINUTE_MS);
  await returnToForeground(fakes);

  expect(getEntitlement()).toBe('pro');
});

test('expires on time when the clock is set back while the app stays open', async () => {
  const fakes = createOfflineProFakes();
  const { getEntitlement } = await launchBillingState(fakes);

  setClockBack(fakes, 5 * MINUTE_MS);
  await jest.advanceTimersByTimeAsync(7 * DAY_MS);

  expect(getEntitlement()).toBe('free');
});
