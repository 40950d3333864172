import type { Entitlement, Settings } from './model';

const HOUR_MS = 60 * 60 * 1000;

/** How long after the last successful check a cached `pro` entitlement is honored. */
const ENTITLEMENT_CACHE_TTL_MS = 7 * 24 * HOUR_MS;

/** The largest backward clock change that counts as a correction. It covers a manual daylight saving change. */
export const CLOCK_TOLERANCE_MS = 2 * HOUR_MS;

export type EntitlementCache = Pick<
  Settings,
  'entitlement' | 'entitlementCheckedAt' | 'entitlementObservedAt'
>;

export function buildEntitlementCache(entitlement: Entitlement, checkedAt: string): EntitlementCache {
  return { entitlement, entitlementCheckedAt: checkedAt, entitlementObservedAt: checkedAt };
}

/**
 * Returns `cache` with `entitlementObservedAt` advanced to `now`, and by at least `elapsedMs`, the monotonic time
 * since the previous observation. A clock set back beyond the tolerance makes the age of the cache unknown, so
 * both timestamps are cleared and the cache stays expired until the next successful check.
 */
export function observeClock(cache: EntitlementCache, now: Date, elapsedMs: number): EntitlementCache {
  const { entitlement, entitlementCheckedAt, entitlementObservedAt } = cache;
  if (entitlement === 'free' || entitlementCheckedAt === null) return cache;

  const expectedTime = Date.parse(entitlementObservedAt ?? entitlementCheckedAt) + elapsedMs;
  if (expectedTime - now.getTime() > CLOCK_TOLERANCE_MS) {
    return { entitlement, entitlementCheckedAt: null, entitlementObservedAt: null };
  }
  const observedAt = new Date(Math.max(expectedTime, now.getTime())).toISOString();
  return { entitlement, entitlementCheckedAt, entitlementObservedAt: observedAt };
}

/** Returns the milliseconds for which `cache` grants Pro after its last observation, or 0 if it does not. */
export function getRemainingProMs(cache: EntitlementCache): number {
  const { entitlement, entitlementCheckedAt, entitlementObservedAt } = cache;
  if (entitlement === 'free' || entitlementCheckedAt === null) return 0;
  const ageMs = Date.parse(entitlementObservedAt ?? entitlementCheckedAt) - Date.parse(entitlementCheckedAt);
  return Math.max(0, ENTITLEMENT_CACHE_TTL_MS - ageMs);
}
