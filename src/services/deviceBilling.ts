import { getStoreBillingModule } from '../../modules/store-billing';
import { parseTrialDays, PRODUCT_IDS, type ProductId } from '../domain/products';
import type { Billing } from './billing';
import { deviceClock } from './clock';

const ALL_PRODUCT_IDS = [PRODUCT_IDS.annual, PRODUCT_IDS.lifetime];

/** The product request covers Wi-Fi without Internet access, which iOS reports as an available network. */
async function assertStoreReachable(): Promise<void> {
  const store = getStoreBillingModule();
  if (!(await store.isNetworkAvailable())) {
    throw new Error('The store returned no purchases while the network is unavailable');
  }
  await store.getProducts(PRODUCT_IDS.annual, PRODUCT_IDS.lifetime);
}

/** Rejects an empty answer given offline, which may be an empty cache rather than the absence of a purchase. */
async function getOwnedProductIds(): Promise<ProductId[]> {
  const storeProductIds = await getStoreBillingModule().getOwnedProductIds();
  const ownedProductIds = ALL_PRODUCT_IDS.filter((id) => storeProductIds.includes(id));
  if (ownedProductIds.length === 0) await assertStoreReachable();
  return ownedProductIds;
}

export const deviceBilling: Billing = {
  async getProducts() {
    const storeProducts = await getStoreBillingModule().getProducts(PRODUCT_IDS.annual, PRODUCT_IDS.lifetime);
    const products = ALL_PRODUCT_IDS.flatMap((id) =>
      storeProducts
        .filter((storeProduct) => storeProduct.id === id)
        .map(({ displayPrice, trialPeriod }) => ({
          id,
          displayPrice,
          trialDays: trialPeriod ? parseTrialDays(trialPeriod) : null,
        })),
    );
    if (products.length === 0) throw new Error(`The store returned none of ${ALL_PRODUCT_IDS.join(', ')}`);
    return products;
  },

  async purchase(productId) {
    const outcome = await getStoreBillingModule().purchase(productId, productId === PRODUCT_IDS.annual);
    if (outcome !== 'already_owned') return outcome;
    // Google Play also reports a purchase that still awaits payment as already owned.
    return (await getOwnedProductIds()).includes(productId) ? 'purchased' : 'pending';
  },

  async restore() {
    const isSynced = await getStoreBillingModule().syncPurchases();
    return isSynced ? getOwnedProductIds() : 'cancelled';
  },

  async getEntitlement() {
    const ownedProductIds = await getOwnedProductIds();
    return {
      entitlement: ownedProductIds.length > 0 ? 'pro' : 'free',
      checkedAt: deviceClock.getNow().toISOString(),
    };
  },
};
