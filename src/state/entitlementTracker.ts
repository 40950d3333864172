import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  buildEntitlementCache,
  type EntitlementCache,
  getRemainingProMs,
  observeClock,
} from '../domain/entitlement';
import type { Entitlement } from '../domain/model';
import type { EntitlementCheck } from '../services/billing';
import type { CoreState } from './coreState';

export interface BillingStoreState {
  /** The effective entitlement, which every gate uses. It is valid once `loadStatus` is `ready`. */
  entitlement: Entitlement;
  /**
   * Tells why `entitlement` is `free`. True: the store last said `pro`, and that answer has merely expired.
   * False: the store said `free`, or has never answered. Always false while `entitlement` is `pro`.
   */
  isProCacheExpired: boolean;
  /** True from a purchase that awaits approval or payment until Pro is granted or the app restarts. */
  isPurchasePending: boolean;
}

export type BillingStore = StoreApi<BillingStoreState>;

/** Holds the entitlement cache in memory, so that it applies to this run even when the settings write fails. */
export interface EntitlementTracker {
  store: BillingStore;
  /** Replaces the cache with an answer from the store. */
  recordCheck(check: EntitlementCheck): void;
  /** Ages a cached `pro` entitlement by the clock, which can expire it. */
  updateCacheAge(): void;
  /** Returns the milliseconds until the cached `pro` entitlement expires, or 0 when there is none. */
  getRemainingMs(): number;
}

export function createEntitlementTracker(core: CoreState): EntitlementTracker {
  const { persistence, recordStore, services } = core;
  const { clock } = services;
  const store = createStore<BillingStoreState>(() => ({
    entitlement: 'free',
    isProCacheExpired: false,
    isPurchasePending: false,
  }));
  let cache: EntitlementCache | null = null;
  let observedMonotonicTime = 0;

  function getAgedCache(currentCache: EntitlementCache): EntitlementCache {
    return observeClock(currentCache, clock.getNow(), clock.getMonotonicTime() - observedMonotonicTime);
  }

  function setCache(nextCache: EntitlementCache): void {
    cache = nextCache;
    observedMonotonicTime = clock.getMonotonicTime();
    const isPro = getRemainingProMs(nextCache) > 0;
    store.setState(({ isPurchasePending }) => ({
      entitlement: isPro ? 'pro' : 'free',
      isProCacheExpired: !isPro && nextCache.entitlement === 'pro',
      isPurchasePending: isPurchasePending && !isPro,
    }));
  }

  function saveCache(nextCache: EntitlementCache): void {
    // The next check or observation repeats a failed write.
    persistence.updateSettings(() => nextCache).catch(() => undefined);
    setCache(nextCache);
  }

  function loadCache(): void {
    const { loadStatus, settings } = recordStore.getState();
    if (cache !== null || loadStatus !== 'ready') return;
    const { entitlement, entitlementCheckedAt, entitlementObservedAt } = settings;
    setCache(observeClock({ entitlement, entitlementCheckedAt, entitlementObservedAt }, clock.getNow(), 0));
  }

  // Subscribing at creation puts this before every subscriber that reads the entitlement when the records load.
  recordStore.subscribe(loadCache);
  loadCache();

  return {
    store,
    recordCheck: ({ entitlement, checkedAt }) => saveCache(buildEntitlementCache(entitlement, checkedAt)),
    updateCacheAge() {
      if (cache?.entitlement === 'pro') saveCache(getAgedCache(cache));
    },
    getRemainingMs: () => (cache === null ? 0 : getRemainingProMs(getAgedCache(cache))),
  };
}
