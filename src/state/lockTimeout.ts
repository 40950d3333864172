import type { Clock } from '../services/clock';

const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function readClock(clock: Clock): ClockReading {
  return { wallTime: clock.getNow().getTime(), monotonicTime: clock.getMonotonicTime() };
}

/** Compares both clocks: the monotonic one stops while the device sleeps, and the wall clock can be set back. */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDelta = end.wallTime - start.wallTime;
  const monotonicDelta = end.monotonicTime - start.monotonicTime;
  return wallDelta < 0 || wallDelta > LOCK_TIMEOUT_MS || monotonicDelta > LOCK_TIMEOUT_MS;
}
