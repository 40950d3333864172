import { createBillingFakes, launchBillingState } from '../../tests/support/billingState';
import { PRODUCT_IDS } from '../domain/products';
import { PENDING_POLL_INTERVAL_MS } from './billing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchFreeTier() {
  const fakes = createBillingFakes('free');
  return { ...(await launchBillingState(fakes)), fakes, billing: fakes.billing };
}

describe('checks', () => {
  test('does not wait for the store at launch', async () => {
    const fakes = createBillingFakes('pro');
    fakes.billing.delayMs = 60_000;

    const { getEntitlement } = await launchBillingState(fakes);

    expect(getEntitlement()).toBe('pro');
  });

  test('caches the answer of the launch check in the settings', async () => {
    const fakes = createBillingFakes('free');
    fakes.billing.setEntitlement('pro');
    fakes.billing.advanceClock(1000);

    const { core } = await launchBillingState(fakes);

    expect(core.recordStore.getState().settings).toMatchObject({
      entitlement: 'pro',
      entitlementCheckedAt: fakes.clock.getNow().toISOString(),
    });
  });

  test('checks on return to the foreground', async () => {
    const { billing, fakes, getEntitlement } = await launchFreeTier();

    fakes.lifecycle.setStatus('background');
    billing.setEntitlement('pro');
    fakes.lifecycle.setStatus('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement()).toBe('pro');
  });

  test('ignores a free answer to a check that started before a purchase', async () => {
    const { billing, checkEntitlement, fakes, getEntitlement, purchase } = await launchFreeTier();
    const staleCheck = { entitlement: 'free', checkedAt: fakes.clock.getNow().toISOString() } as const;
    billing.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, 1000, staleCheck));

    void checkEntitlement();
    await purchase(PRODUCT_IDS.annual);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getEntitlement()).toBe('pro');
  });

  test('leaves no timer after it is stopped', async () => {
    const { stop } = await launchBillingState(createBillingFakes('pro'));

    stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('purchase', () => {
  test.each([
    ['approve', 'purchased', 'pro'],
    ['refuse', 'refused', 'free'],
    ['cancel', 'cancelled', 'free'],
    ['pending', 'pending', 'free'],
    ['unreachable', 'unreachable', 'free'],
  ] as const)('in mode %s resolves to %s and the entitlement is %s', async (mode, result, entitlement) => {
    const { billing, getEntitlement, purchase } = await launchFreeTier();
    billing.mode = mode;

    expect(await purchase(PRODUCT_IDS.annual)).toBe(result);
    expect(getEntitlement()).toBe(entitlement);
  });

  test('grants Pro for this run when the settings write fails', async () => {
    const { billing, fakes, getEntitlement, purchase } = await launchFreeTier();
    fakes.keyValueStorage.isWriteFailing = true;

    await purchase(PRODUCT_IDS.lifetime);
    billing.mode = 'unreachable';
    fakes.lifecycle.setStatus('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement()).toBe('pro');
  });

  test('grants Pro when a pending purchase completes after several polls', async () => {
    const { billing, purchase, store } = await launchFreeTier();
    billing.mode = 'pending';
    await purchase(PRODUCT_IDS.annual);
    await jest.advanceTimersByTimeAsync(3 * PENDING_POLL_INTERVAL_MS);

    billing.setEntitlement('pro');
    await jest.advanceTimersByTimeAsync(PENDING_POLL_INTERVAL_MS);

    expect(store.getState()).toMatchObject({ entitlement: 'pro', isPurchasePending: false });
  });

  test('keeps polling a pending purchase after the store was unreachable', async () => {
    const { billing, getEntitlement, purchase } = await launchFreeTier();
    billing.mode = 'pending';
    await purchase(PRODUCT_IDS.annual);
    billing.mode = 'unreachable';
    await jest.advanceTimersByTimeAsync(PENDING_POLL_INTERVAL_MS);

    billing.mode = 'approve';
    billing.setEntitlement('pro');
    await jest.advanceTimersByTimeAsync(PENDING_POLL_INTERVAL_MS);

    expect(getEntitlement()).toBe('pro');
  });
});

describe('restore', () => {
  test.each([
    ['approve', 'pro', 'restored', 'pro'],
    ['approve', 'free', 'nothing_to_restore', 'free'],
    ['cancel', 'pro', 'cancelled', 'free'],
    ['unreachable', 'pro', 'unreachable', 'free'],
  ] as const)('in mode %s with %s in the store resolves to %s', async (mode, owned, result, entitlement) => {
    const { billing, getEntitlement, restore } = await launchFreeTier();
    billing.mode = mode;
    billing.setEntitlement(owned);

    expect(await restore()).toBe(result);
    expect(getEntitlement()).toBe(entitlement);
  });
});

describe('timeout', () => {
  describe.each([
    [14_999, false],
    [15_001, true],
  ])('with a delay of %d ms, timed_out is %s', (delayMs, isTimedOut) => {
    test.each(['loadProducts', 'purchase', 'restore'] as const)('for %s', async (methodName) => {
      const state = await launchFreeTier();
      state.billing.delayMs = delayMs;

      const result = state[methodName](PRODUCT_IDS.annual);
      await jest.advanceTimersByTimeAsync(delayMs);

      expect((await result) === 'timed_out').toBe(isTimedOut);
    });
  });

  test.each([
    [4_999, 'purchased'],
    [5_001, 'timed_out'],
  ])(
    "excludes time in the store's sheet: 10 s before it and %d ms after it is %s",
    async (afterMs, expected) => {
      const { billing, fakes, purchase } = await launchFreeTier();
      billing.delayMs = 10_000 + 60_000 + afterMs;

      const result = purchase(PRODUCT_IDS.annual);
      await jest.advanceTimersByTimeAsync(10_000);
      fakes.lifecycle.setStatus('inactive');
      await jest.advanceTimersByTimeAsync(60_000);
      fakes.lifecycle.setStatus('active');
      await jest.advanceTimersByTimeAsync(afterMs);

      expect(await result).toBe(expected);
    },
  );

  test('grants Pro for a purchase that succeeds after the timeout', async () => {
    const { billing, getEntitlement, purchase } = await launchFreeTier();
    billing.delayMs = 20_000;

    void purchase(PRODUCT_IDS.annual);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getEntitlement()).toBe('pro');
  });
});
