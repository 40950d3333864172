import type { Lifecycle, LifecycleStatus } from '../src/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setStatus(status: LifecycleStatus): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(status: LifecycleStatus) => void>();
  let currentStatus: LifecycleStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus(status) {
      currentStatus = status;
      listeners.forEach((listener) => listener(status));
    },
  };
}
