import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '../domain/model';
import type { Services } from '../services/services';
import { type AbatementActions, createAbatementActions } from './abatements';
import { type BillingState, createBillingState } from './billing';
import { type CitationActions, createCitationActions } from './citations';
import { type CoreState, createCoreState } from './coreState';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createExportState, type ExportState } from './exports';
import { createLockState, type LockState } from './lock';
import { createPhotoState, type PhotoState } from './photos';
import { createReminderState, type ReminderState } from './reminders';
import { startTodayUpdates } from './todayStore';
import { createWidgetState } from './widgets';

export interface AppState extends CoreState {
  services: Services;
  dialogStore: DialogStore;
  /** The site that the Citations tab shows, or null for all sites. */
  filterStore: StoreApi<{ siteId: string | null }>;
  /** The number of sheets, viewers and dialogs that are open. */
  overlayStore: StoreApi<{ openCount: number }>;
  /** What the user was doing when the Paywall opened. */
  paywallStore: StoreApi<{ resume?: () => void }>;
  abatements: AbatementActions;
  billing: BillingState;
  citations: CitationActions;
  exports: ExportState;
  lock: LockState;
  photos: PhotoState;
  reminders: ReminderState;
  /** Starts the subscribers and loads the records. Returns a function that stops the subscribers. */
  start(): () => void;
}

export function createAppState(services: Services): AppState {
  const core = createCoreState(services);
  // Billing subscribes first, so that the entitlement is current when later subscribers see the loaded records.
  const billing = createBillingState(core, services.billing);
  const getEntitlement = (): Entitlement => billing.store.getState().entitlement;
  const dependencies = { ...services, getEntitlement };
  const exports = createExportState(core, dependencies);
  const lock = createLockState(core, services);
  const photos = createPhotoState(core, dependencies);
  const reminders = createReminderState(core, services.notifications);
  const widgets = createWidgetState(core, { widgets: services.widgets, billingStore: billing.store });

  return {
    ...core,
    services,
    dialogStore: createDialogStore(),
    filterStore: createStore<{ siteId: string | null }>(() => ({ siteId: null })),
    overlayStore: createStore(() => ({ openCount: 0 })),
    paywallStore: createStore(() => ({})),
    abatements: createAbatementActions(core, dependencies),
    billing,
    citations: createCitationActions(core, dependencies),
    exports,
    lock,
    photos,
    reminders,
    start() {
      const stopFunctions = [
        startTodayUpdates(core.todayStore, services.clock, services.lifecycle),
        ...[billing, lock, reminders, widgets, exports].map((subscriber) => subscriber.start()),
      ];
      void core.persistence.load().then(() => photos.recoverPendingPhoto());
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
