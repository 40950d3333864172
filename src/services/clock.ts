import { requireNativeModule } from 'expo';

export interface Clock {
  /** Returns the wall-clock time, which the user can change. */
  getNow(): Date;
  /** Returns milliseconds on a clock that the user cannot change and that continues while the device sleeps. */
  getMonotonicTime(): number;
}

/** Implemented in modules/elapsed-clock, because `performance.now()` stops while the device sleeps. */
interface ElapsedClockModule {
  getElapsedMilliseconds(): number;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getMonotonicTime: () => requireNativeModule<ElapsedClockModule>('ElapsedClock').getElapsedMilliseconds(),
};
