import type { CoreServices } from '../services/coreServices';
import { createPersistence, type Persistence } from './persistence';
import { createRecordStore, type RecordStore } from './recordStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createTodayStore, type TodayStore } from './todayStore';

/** The stores that every other part of the state builds on. */
export interface CoreState {
  services: CoreServices;
  recordStore: RecordStore;
  todayStore: TodayStore;
  toastStore: ToastStore;
  persistence: Persistence;
}

export function createCoreState(services: CoreServices): CoreState {
  const recordStore = createRecordStore();
  return {
    services,
    recordStore,
    todayStore: createTodayStore(services.clock),
    toastStore: createToastStore(),
    persistence: createPersistence(services, recordStore),
  };
}
