import type { Clock } from '../src/services/clock';

export interface FakeClock extends Clock {
  /** Sets the wall clock only, as a user does in the system settings. */
  setNow(now: Date): void;
  /** Moves both clocks forward without running timers, as time in the background does. */
  advanceTime(milliseconds: number): void;
}

/** Returns a clock that starts at `initialNow` and then follows `Date.now`, so Jest's fake timers move it. */
export function createFakeClock(initialNow = new Date()): FakeClock {
  let wallOffset = initialNow.getTime() - Date.now();
  let monotonicOffset = -Date.now();
  return {
    getNow: () => new Date(Date.now() + wallOffset),
    getMonotonicTime: () => Date.now() + monotonicOffset,
    setNow(now) {
      wallOffset = now.getTime() - Date.now();
    },
    advanceTime(milliseconds) {
      wallOffset += milliseconds;
      monotonicOffset += milliseconds;
    },
  };
}
