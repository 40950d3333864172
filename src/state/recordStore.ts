import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../domain/model';
import { EMPTY_RECORDS } from '../domain/records';
import type { LoadedData } from '../storage/repository';

export type LoadStatus = 'loading' | 'ready' | 'failed' | 'unsupported_format';

/** The confirmed contents of storage. Only `Persistence` changes it, after a write has succeeded. */
export interface RecordState extends LoadedData {
  loadStatus: LoadStatus;
}

export type RecordStore = StoreApi<RecordState>;

export const EMPTY_DATA: LoadedData = {
  records: EMPTY_RECORDS,
  settings: DEFAULT_SETTINGS,
  drafts: [],
  reminders: [],
  pendingPhotoOwner: null,
  unreadableKeys: new Set(),
  wasRestored: false,
};

export function createRecordStore(): RecordStore {
  return createStore<RecordState>(() => ({ ...EMPTY_DATA, loadStatus: 'loading' }));
}
