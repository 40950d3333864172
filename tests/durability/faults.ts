import fc from 'fast-check';

/** Starts after `stepIndex` disk steps. A kill stops every later step of the process. */
export type Fault = { stepIndex: number } & ({ type: 'kill' } | { type: 'failure'; failureCount: number });

/** A save takes about 6 steps, and deleting all data takes about 4 for each key. */
const stepIndex = fc.oneof({ arbitrary: fc.nat(8), weight: 3 }, { arbitrary: fc.nat(30), weight: 1 });

export const faultArbitrary: fc.Arbitrary<Fault | null> = fc.oneof(
  { arbitrary: fc.constant(null), weight: 3 },
  fc.record({ type: fc.constant('kill'), stepIndex }),
  fc.record({ type: fc.constant('failure'), stepIndex, failureCount: fc.constantFrom(1, 1, 2, 3, Infinity) }),
);

/** The faults of one process. */
export class FaultInjector {
  isKilled = false;
  /** The number of steps that have failed since `setFault`. */
  failedStepCount = 0;
  private fault: Fault | null = null;
  private stepCount = 0;

  setFault(fault: Fault | null): void {
    this.fault = fault;
    this.stepCount = 0;
    this.failedStepCount = 0;
  }

  beforeStep = (): void => {
    const { fault } = this;
    this.stepCount += 1;
    if (fault === null || this.stepCount <= fault.stepIndex) return;
    if (fault.type === 'failure' && this.failedStepCount >= fault.failureCount) return;
    this.isKilled = fault.type === 'kill';
    this.failedStepCount += 1;
    throw new Error(`Injected ${fault.type} at step ${this.stepCount}`);
  };
}
