import type { Clock } from '../services/clock';

const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function readClock(clock: Clock): ClockReading {
  return { wallTime: clock.getNow().getTime(), monotonicTime: clock.getMonotonicTime() };
}

/** The monotonic clock decides. A wall clock that was set back or shows a longer absence also locks. */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDelta = end.wallTime - start.wallTime;
  const monotonicDelta = end.monotonicTime - start.monotonicTime;
  return wallDelta < 0 || wallDelta > LOCK_TIMEOUT_MS || monotonicDelta > LOCK_TIMEOUT_MS;
}
