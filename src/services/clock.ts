export interface Clock {
  /** Returns the wall-clock time, which the user can change. */
  getNow(): Date;
  /** Returns milliseconds on a clock that never goes back but stops while the device sleeps. */
  getMonotonicTime(): number;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getMonotonicTime: () => performance.now(),
};
