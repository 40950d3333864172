import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '../domain/isoDate';
import type { Citation, Entitlement, Settings } from '../domain/model';
import type { Records } from '../domain/records';
import type { Services } from '../services/services';
import type { AppState } from '../state/appState';
import type { RecordState } from '../state/recordStore';

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (appState === null) throw new Error('useAppState was called outside AppStateContext');
  return appState;
}

export function useServices(): Services {
  return useAppState().services;
}

/** `selector` must return a value whose identity is stable while the state is unchanged. */
export function useRecordState<Value>(selector: (state: RecordState) => Value): Value {
  return useStore(useAppState().recordStore, selector);
}

export function useRecords(): Records {
  return useRecordState((state) => state.records);
}

export function useCitation(citationId = ''): Citation | undefined {
  return useRecordState((state) => state.records.citationRecords.get(citationId)?.citation);
}

export function useSettings(): Settings {
  return useRecordState((state) => state.settings);
}

export function useToday(): IsoDate {
  return useStore(useAppState().todayStore, (state) => state.today);
}

export function useEntitlement(): Entitlement {
  return useStore(useAppState().billing.store, (state) => state.entitlement);
}

export function useIsLocked(): boolean {
  return useStore(useAppState().lock.store, (state) => state.isLocked);
}
