import { buildEntitlementCache, CLOCK_TOLERANCE_MS, getRemainingProMs, observeClock } from './entitlement';

const DAY_MS = 24 * 60 * 60 * 1000;
const CHECKED_AT = '2025-07-01T12:00:00.000Z';
const PRO_CACHE = buildEntitlementCache('pro', CHECKED_AT);

function getTimeAfterCheck(milliseconds: number) {
  return new Date(Date.parse(CHECKED_AT) + milliseconds);
}

/** Observes the clock at each of `offsetsMs` after the check, as separate launches do. */
function observeAtLaunches(...offsetsMs: number[]) {
  return offsetsMs.reduce(
    (cache, offsetMs) => observeClock(cache, getTimeAfterCheck(offsetMs), 0),
    PRO_CACHE,
  );
}

test('grants Pro 1 ms before 7 days have passed', () => {
  expect(getRemainingProMs(observeAtLaunches(7 * DAY_MS - 1))).toBe(1);
});

test('does not grant Pro once 7 days have passed', () => {
  expect(getRemainingProMs(observeAtLaunches(7 * DAY_MS))).toBe(0);
});

test('does not grant Pro for a free cache', () => {
  expect(getRemainingProMs(buildEntitlementCache('free', CHECKED_AT))).toBe(0);
});

test('does not grant Pro without entitlementCheckedAt', () => {
  expect(getRemainingProMs({ ...PRO_CACHE, entitlementCheckedAt: null })).toBe(0);
});

test('ages the cache from entitlementCheckedAt when entitlementObservedAt is null', () => {
  const cache = observeClock({ ...PRO_CACHE, entitlementObservedAt: null }, getTimeAfterCheck(DAY_MS), 0);

  expect(getRemainingProMs(cache)).toBe(6 * DAY_MS);
});

test('keeps the remaining time when the clock is set back by the tolerance', () => {
  expect(getRemainingProMs(observeAtLaunches(DAY_MS, DAY_MS - CLOCK_TOLERANCE_MS))).toBe(6 * DAY_MS);
});

test('expires when the clock is set back by more than the tolerance', () => {
  expect(getRemainingProMs(observeAtLaunches(DAY_MS, DAY_MS - CLOCK_TOLERANCE_MS - 1))).toBe(0);
});

test('expires when corrections within the tolerance add up to more than it', () => {
  const cache = observeAtLaunches(DAY_MS, DAY_MS - CLOCK_TOLERANCE_MS, DAY_MS - 2 * CLOCK_TOLERANCE_MS);

  expect(getRemainingProMs(cache)).toBe(0);
});

test('stays expired when a clock that was set back reaches the last observation again', () => {
  expect(getRemainingProMs(observeAtLaunches(6 * DAY_MS, DAY_MS, 6 * DAY_MS))).toBe(0);
});

test('stays expired when the clock is set back to just before the expiry', () => {
  expect(getRemainingProMs(observeAtLaunches(7 * DAY_MS, 7 * DAY_MS - 60_000))).toBe(0);
});

test('counts monotonic time that the wall clock does not show', () => {
  const cache = observeClock(PRO_CACHE, getTimeAfterCheck(DAY_MS - 60_000), DAY_MS);

  expect(getRemainingProMs(cache)).toBe(6 * DAY_MS);
});
