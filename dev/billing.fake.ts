import type { Entitlement } from '../src/domain/model';
import { PRODUCT_IDS, type ProductId } from '../src/domain/products';
import type { Billing, PurchaseOutcome } from '../src/services/billing';
import type { FakeClock } from './clock.fake';

/** `unreachable` rejects every call, `cancel` applies to purchases and restores, and the rest to purchases. */
export type FakeBillingMode = 'approve' | 'unreachable' | 'refuse' | 'cancel' | 'pending';

export interface FakeBilling extends Billing {
  mode: FakeBillingMode;
  /** The time that each call takes. */
  delayMs: number;
  isTrialEligible: boolean;
  /** Sets what the store holds. `pro` also stands for an approved pending purchase, and `free` for a refund. */
  setEntitlement(entitlement: Entitlement): void;
  /** Moves the app's clock forward without running timers. */
  advanceClock(milliseconds: number): void;
}

const PURCHASE_OUTCOMES: Partial<Record<FakeBillingMode, PurchaseOutcome>> = {
  refuse: 'refused',
  cancel: 'cancelled',
  pending: 'pending',
};

export function createFakeBilling(clock: FakeClock): FakeBilling {
  let ownedProductIds: ProductId[] = [];

  async function simulateRequest(): Promise<void> {
    if (billing.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    if (billing.mode === 'unreachable') throw new Error('mode is unreachable');
  }

  const billing: FakeBilling = {
    mode: 'approve',
    delayMs: 0,
    isTrialEligible: true,
    setEntitlement(entitlement) {
      ownedProductIds = entitlement === 'pro' ? [PRODUCT_IDS.annual] : [];
    },
    advanceClock: (milliseconds) => clock.advanceTime(milliseconds),

    async getProducts() {
      await simulateRequest();
      return [
        { id: PRODUCT_IDS.annual, displayPrice: '$39.99', trialDays: billing.isTrialEligible ? 7 : null },
        { id: PRODUCT_IDS.lifetime, displayPrice: '$99.99', trialDays: null },
      ];
    },
    async purchase(productId) {
      await simulateRequest();
      const outcome = PURCHASE_OUTCOMES[billing.mode] ?? 'purchased';
      if (outcome === 'purchased') {
        ownedProductIds = [...ownedProductIds, productId];
        if (productId === PRODUCT_IDS.annual) billing.isTrialEligible = false;
      }
      return outcome;
    },
    async restore() {
      await simulateRequest();
      return billing.mode === 'cancel' ? 'cancelled' : ownedProductIds;
    },
    async getEntitlement() {
      await simulateRequest();
      return {
        entitlement: ownedProductIds.length > 0 ? 'pro' : 'free',
        checkedAt: clock.getNow().toISOString(),
      };
    },
  };
  return billing;
}
