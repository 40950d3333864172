import { createStore, type StoreApi } from 'zustand/vanilla';

import { addCalendarDays, type IsoDate, toLocalInstant, toLocalIsoDate } from '../domain/isoDate';
import type { Clock } from '../services/clock';
import type { Lifecycle } from '../services/lifecycle';

export type TodayStore = StoreApi<{ today: IsoDate }>;

export function createTodayStore(clock: Clock): TodayStore {
  return createStore(() => ({ today: toLocalIsoDate(clock.getNow()) }));
}

/** Updates `store` at each local midnight and on return to the foreground. Returns a function that stops it. */
export function startTodayUpdates(store: TodayStore, clock: Clock, lifecycle: Lifecycle): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    const now = clock.getNow();
    const today = toLocalIsoDate(now);
    if (today !== store.getState().today) store.setState({ today });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      updateToday,
      toLocalInstant(addCalendarDays(today, 1), 0).getTime() - now.getTime(),
    );
  }

  updateToday();
  const unsubscribe = lifecycle.subscribe((status) => {
    if (status === 'active') updateToday();
  });
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}
