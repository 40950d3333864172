import { AppState, type AppStateStatus } from 'react-native';

/** `inactive` occurs only on iOS: the app switcher, Face ID and other system sheets. */
export type LifecycleStatus = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getStatus(): LifecycleStatus;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (status: LifecycleStatus) => void): () => void;
}

function toLifecycleStatus(status: AppStateStatus): LifecycleStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceLifecycle: Lifecycle = {
  getStatus: () => toLifecycleStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleStatus(status)));
    return () => subscription.remove();
  },
};
