import type { Entitlement } from '../domain/model';
import type { Product, ProductId } from '../domain/products';
import type { Billing, PurchaseOutcome } from '../services/billing';
import { type BillingFailure, withBillingTimeout } from './billingTimeout';
import type { CoreState } from './coreState';
import { type BillingStore, createEntitlementTracker } from './entitlementTracker';

export const PENDING_POLL_INTERVAL_MS = 10_000;

export type PurchaseResult = PurchaseOutcome | BillingFailure;
export type RestoreResult = 'restored' | 'nothing_to_restore' | 'cancelled' | BillingFailure;

/** No method rejects. An answer that arrives after `timed_out` still updates `store`. */
export interface BillingState {
  store: BillingStore;
  /** Checks the entitlement once the records load, on each foreground, at expiry and while a purchase is pending. */
  start(): () => void;
  /** Leaves the cached entitlement in effect when the store is unreachable. */
  checkEntitlement(): Promise<void>;
  loadProducts(): Promise<Product[] | BillingFailure>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}

export function createBillingState(core: CoreState, billing: Billing): BillingState {
  const { recordStore, services } = core;
  const { store, recordCheck, updateCacheAge, getRemainingMs } = createEntitlementTracker(core);
  /** Counts purchases and restores, so that a check which started before one cannot overwrite its result. */
  let transactionCount = 0;

  function recordTransaction(entitlement: Entitlement): void {
    transactionCount += 1;
    recordCheck({ entitlement, checkedAt: services.clock.getNow().toISOString() });
  }

  async function requestEntitlement(): Promise<void> {
    const initialTransactionCount = transactionCount;
    const check = await billing.getEntitlement();
    if (transactionCount === initialTransactionCount) recordCheck(check);
  }

  async function requestPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    const outcome = await billing.purchase(productId);
    if (outcome === 'purchased') recordTransaction('pro');
    if (outcome === 'pending') store.setState({ isPurchasePending: true });
    return outcome;
  }

  async function requestRestore(): Promise<RestoreResult> {
    const productIds = await billing.restore();
    if (productIds === 'cancelled') return 'cancelled';
    recordTransaction(productIds.length > 0 ? 'pro' : 'free');
    return productIds.length > 0 ? 'restored' : 'nothing_to_restore';
  }

  async function checkEntitlement(): Promise<void> {
    await withBillingTimeout(requestEntitlement(), services);
  }

  function start(): () => void {
    let checkTimer: ReturnType<typeof setTimeout> | undefined;

    function runCheck(): void {
      if (recordStore.getState().loadStatus !== 'ready') return;
      updateCacheAge();
      scheduleCheck();
      void checkEntitlement();
    }

    function scheduleCheck(): void {
      clearTimeout(checkTimer);
      const { entitlement, isPurchasePending } = store.getState();
      if (entitlement === 'pro') checkTimer = setTimeout(runCheck, getRemainingMs());
      else if (isPurchasePending) checkTimer = setTimeout(runCheck, PENDING_POLL_INTERVAL_MS);
    }

    const unsubscribeFunctions = [
      store.subscribe(scheduleCheck),
      recordStore.subscribe(({ loadStatus }, previousState) => {
        if (loadStatus !== previousState.loadStatus) runCheck();
      }),
      services.lifecycle.subscribe((status) => (status === 'active' ? runCheck() : updateCacheAge())),
    ];
    runCheck();
    return () => {
      clearTimeout(checkTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    store,
    start,
    checkEntitlement,
    loadProducts: () => withBillingTimeout(billing.getProducts(), services),
    purchase: (productId) => withBillingTimeout(requestPurchase(productId), services),
    restore: () => withBillingTimeout(requestRestore(), services),
  };
}
