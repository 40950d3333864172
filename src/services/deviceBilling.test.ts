import { requireNativeModule } from 'expo';

import { PRODUCT_IDS } from '../domain/products';
import { deviceBilling } from './deviceBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const importTimeLoadCount = jest.mocked(requireNativeModule).mock.calls.length;
const { annual, lifetime } = PRODUCT_IDS;

function mockStoreModule() {
  const storeModule = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn().mockResolvedValue(true),
    getOwnedProductIds: jest.fn().mockResolvedValue([]),
    isNetworkAvailable: jest.fn().mockResolvedValue(true),
  };
  jest.mocked(requireNativeModule).mockReturnValue(storeModule);
  return storeModule;
}

test('does not load the native module at import', () => {
  expect(importTimeLoadCount).toBe(0);
});

test('loads the native module by its registered name', async () => {
  mockStoreModule();

  await deviceBilling.getEntitlement();

  expect(requireNativeModule).toHaveBeenCalledWith('StoreBilling');
});

describe('getProducts', () => {
  test("returns the annual plan first, with the store's prices and trial", async () => {
    const storeModule = mockStoreModule();
    storeModule.getProducts.mockResolvedValue([
      { id: lifetime, displayPrice: '99,99 €' },
      { id: annual, displayPrice: '39,99 €', trialPeriod: 'P1W' },
    ]);

    expect(await deviceBilling.getProducts()).toEqual([
      { id: annual, displayPrice: '39,99 €', trialDays: 7 },
      { id: lifetime, displayPrice: '99,99 €', trialDays: null },
    ]);
    expect(storeModule.getProducts).toHaveBeenCalledWith(annual, lifetime);
  });

  test('returns no trial to a user who is not eligible', async () => {
    mockStoreModule().getProducts.mockResolvedValue([{ id: annual, displayPrice: '$5', trialPeriod: null }]);

    expect(await deviceBilling.getProducts()).toEqual([{ id: annual, displayPrice: '$5', trialDays: null }]);
  });

  test('rejects when the store returns no product', async () => {
    mockStoreModule().getProducts.mockResolvedValue([]);

    await expect(deviceBilling.getProducts()).rejects.toThrow('returned none');
  });
});

describe('purchase', () => {
  test.each([
    [annual, true],
    [lifetime, false],
  ])('buys %s with isSubscription %s', async (productId, isSubscription) => {
    const storeModule = mockStoreModule();

    await deviceBilling.purchase(productId);

    expect(storeModule.purchase).toHaveBeenCalledWith(productId, isSubscription);
  });

  test.each(['purchased', 'pending', 'cancelled', 'refused'])('returns the outcome %s', async (outcome) => {
    mockStoreModule().purchase.mockResolvedValue(outcome);

    expect(await deviceBilling.purchase(annual)).toBe(outcome);
  });

  test.each([
    ['purchased', [lifetime]],
    ['pending', []],
  ])('returns %s for already_owned when the store holds %j', async (expectedOutcome, ownedProductIds) => {
    const storeModule = mockStoreModule();
    storeModule.purchase.mockResolvedValue('already_owned');
    storeModule.getOwnedProductIds.mockResolvedValue(ownedProductIds);

    expect(await deviceBilling.purchase(lifetime)).toBe(expectedOutcome);
  });
});

describe('restore', () => {
  test('returns the purchases that the store holds after synchronizing', async () => {
    const storeModule = mockStoreModule();
    storeModule.syncPurchases.mockImplementation(async () => {
      storeModule.getOwnedProductIds.mockResolvedValue([lifetime]);
      return true;
    });

    expect(await deviceBilling.restore()).toEqual([lifetime]);
  });

  test('returns cancelled when the sign-in prompt is dismissed', async () => {
    mockStoreModule().syncPurchases.mockResolvedValue(false);

    expect(await deviceBilling.restore()).toBe('cancelled');
  });

  test('rejects an empty answer given offline', async () => {
    mockStoreModule().isNetworkAvailable.mockResolvedValue(false);

    await expect(deviceBilling.restore()).rejects.toThrow('network is unavailable');
  });
});

describe('getEntitlement', () => {
  afterEach(() => jest.useRealTimers());

  test.each([annual, lifetime])('returns pro at the current time for %s', async (productId) => {
    jest.useFakeTimers({ now: Date.parse('2025-07-09T16:00:00.000Z') });
    mockStoreModule().getOwnedProductIds.mockResolvedValue([productId]);

    expect(await deviceBilling.getEntitlement()).toEqual({
      entitlement: 'pro',
      checkedAt: '2025-07-09T16:00:00.000Z',
    });
  });

  test('returns free when the store holds only another product', async () => {
    mockStoreModule().getOwnedProductIds.mockResolvedValue(['com.citeclock.app.other']);

    expect(await deviceBilling.getEntitlement()).toMatchObject({ entitlement: 'free' });
  });

  test("returns pro offline when the store's cache holds a purchase", async () => {
    const storeModule = mockStoreModule();
    storeModule.getOwnedProductIds.mockResolvedValue([annual]);
    storeModule.isNetworkAvailable.mockResolvedValue(false);

    expect(await deviceBilling.getEntitlement()).toMatchObject({ entitlement: 'pro' });
  });

  test('rejects an empty answer given offline', async () => {
    mockStoreModule().isNetworkAvailable.mockResolvedValue(false);

    await expect(deviceBilling.getEntitlement()).rejects.toThrow('network is unavailable');
  });

  test('rejects an empty answer given on a network that does not reach the store', async () => {
    mockStoreModule().getProducts.mockRejectedValue(new Error('networkError'));

    await expect(deviceBilling.getEntitlement()).rejects.toThrow('networkError');
  });

  test('rejects when the store fails', async () => {
    mockStoreModule().getOwnedProductIds.mockRejectedValue(new Error('responseCode 2'));

    await expect(deviceBilling.getEntitlement()).rejects.toThrow('responseCode 2');
  });

  test('does not trigger the sign-in prompt', async () => {
    const storeModule = mockStoreModule();

    await deviceBilling.getEntitlement();

    expect(storeModule.syncPurchases).not.toHaveBeenCalled();
  });
});
