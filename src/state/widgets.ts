import type { Entitlement } from '../domain/model';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { t } from '../i18n';
import type { Widgets } from '../services/widgets';
import { isCitationOrEventKey } from '../storage/keys';
import type { CoreState } from './coreState';
import type { BillingStore, BillingStoreState } from './entitlementTracker';

export interface WidgetDependencies {
  widgets: Widgets;
  billingStore: BillingStore;
}

export interface WidgetState {
  /** Keeps the widget snapshot equal to the stored records. Returns a function that stops it. */
  start(): () => void;
}

/** Longer than a screen transition, so that building the snapshot does not delay the screen after a save. */
export const WRITE_DELAY_MS = 600;

/** The widgets keep their dates until the store answers `free`: an expired cache is not a lapsed purchase. */
export function getWidgetEntitlement({ entitlement, isProCacheExpired }: BillingStoreState): Entitlement {
  return isProCacheExpired ? 'pro' : entitlement;
}

export function hasUnreadableRecords(unreadableKeys: ReadonlySet<string>): boolean {
  return [...unreadableKeys].some(isCitationOrEventKey);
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
    const { loadStatus, records, unreadableKeys } = recordStore.getState();
    if (!isStale || loadStatus !== 'ready') return;
    isStale = false;
    const input = {
      records,
      today: todayStore.getState().today,
      entitlement: getWidgetEntitlement(billingStore.getState()),
      hasUnreadableRecords: hasUnreadableRecords(unreadableKeys),
    };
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
            state.settings.lockEnabled !== previous.settings.lockEnabled;
          if (hasChanged) scheduleWrite();
        }),
        billingStore.subscribe((state, previous) => {
          if (getWidgetEntitlement(state) !== getWidgetEntitlement(previous)) scheduleWrite();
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
