import type { CoreServices } from '../services/coreServices';
import type { LifecycleStatus } from '../services/lifecycle';

const BILLING_TIMEOUT_MS = 15_000;

export type BillingFailure = 'unreachable' | 'timed_out';

/**
 * Resolves to the result of `request`, to `unreachable` if it rejects, or to `timed_out`. Only time in the
 * foreground counts, so the timeout pauses while the store's sheet covers the app. `request` is not cancelled.
 */
export function withBillingTimeout<Result>(
  request: Promise<Result>,
  { clock, lifecycle }: Pick<CoreServices, 'clock' | 'lifecycle'>,
): Promise<Result | BillingFailure> {
  return new Promise((resolve) => {
    let remainingMs = BILLING_TIMEOUT_MS;
    let resumedAt: number | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateTimer(status: LifecycleStatus): void {
      const now = clock.getMonotonicTime();
      clearTimeout(timer);
      if (resumedAt !== null) remainingMs -= now - resumedAt;
      resumedAt = status === 'active' ? now : null;
      if (status === 'active') timer = setTimeout(() => settleRequest('timed_out'), remainingMs);
    }

    function settleRequest(result: Result | BillingFailure): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }

    const unsubscribe = lifecycle.subscribe(updateTimer);
    updateTimer(lifecycle.getStatus());
    request.then(settleRequest, () => settleRequest('unreachable'));
  });
}
