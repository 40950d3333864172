import type { IsoDate } from '../domain/isoDate';
import type { Entitlement } from '../domain/model';
import { buildWidgetSnapshot, type WidgetSnapshotInput } from '../domain/widgetSnapshot';
import { t } from '../i18n';
import type { Widgets } from '../services/widgets';
import { CASE_EVENT_KEY_PREFIX, CITATION_KEY_PREFIX } from '../storage/keys';
import type { CoreState } from './coreState';
import type { RecordState } from './recordStore';

interface EntitlementState {
  entitlement: Entitlement;
}

export interface WidgetDependencies {
  widgets: Widgets;
  billingStore: {
    getState(): EntitlementState;
    subscribe(listener: (state: EntitlementState, previousState: EntitlementState) => void): () => void;
  };
}

export interface WidgetState {
  /** Keeps the widget snapshot equal to the stored records. Returns a function that stops it. */
  start(): () => void;
}

/** Longer than a screen transition, so that building the snapshot does not delay the screen after a save. */
export const WRITE_DELAY_MS = 600;

export function getWidgetSnapshotInput(
  { records, settings, unreadableKeys }: Pick<RecordState, 'records' | 'settings' | 'unreadableKeys'>,
  entitlement: Entitlement,
  today: IsoDate,
): WidgetSnapshotInput {
  return {
    records,
    today,
    // `settings` has the store's last answer, which does not expire. An old answer is not a lapsed purchase.
    entitlement: settings.entitlement === 'pro' ? 'pro' : entitlement,
    hasUnreadableRecords: [...unreadableKeys].some(
      (key) => key.startsWith(CITATION_KEY_PREFIX) || key.startsWith(CASE_EVENT_KEY_PREFIX),
    ),
  };
}

export function createWidgetState(
  core: CoreState,
  { widgets, billingStore }: WidgetDependencies,
): WidgetState {
  const { recordStore, todayStore, services } = core;
  let isStale = false;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeIfStale(): void {
    clearTimeout(writeTimer);
    const recordState = recordStore.getState();
    if (!isStale || recordState.loadStatus !== 'ready') return;
    isStale = false;
    const { entitlement } = billingStore.getState();
    const input = getWidgetSnapshotInput(recordState, entitlement, todayStore.getState().today);
    widgets.writeSnapshot(buildWidgetSnapshot(input, t)).catch(() => {
      isStale = true;
    });
  }

  function scheduleWrite(): void {
    isStale = true;
    clearTimeout(writeTimer);
    writeTimer = setTimeout(writeIfStale, WRITE_DELAY_MS);
  }

  return {
    start() {
      const unsubscribeFunctions = [
        recordStore.subscribe((state, previous) => {
          const hasChanged =
            state.loadStatus !== previous.loadStatus ||
            state.records !== previous.records ||
            state.settings !== previous.settings;
          if (hasChanged) scheduleWrite();
        }),
        billingStore.subscribe((state, previous) => {
          if (state.entitlement !== previous.entitlement) scheduleWrite();
        }),
        todayStore.subscribe(scheduleWrite),
        // Timers stop in the background, so a pending write runs now. This also retries a failed write.
        services.lifecycle.subscribe(writeIfStale),
      ];
      scheduleWrite();
      return () => {
        clearTimeout(writeTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
