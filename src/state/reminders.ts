import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseReminderId, type ReminderKey } from '../domain/reminderId';
import type { LifecycleStatus } from '../services/lifecycle';
import type { Notifications } from '../services/notifications';
import type { CoreState } from './coreState';
import type { RecordState } from './recordStore';
import { createReminderSync } from './reminderSync';
import { createSerialQueue } from './serialQueue';

/** Lets the screen that caused a change render first, and merges a burst of changes into one reconcile. */
export const RECONCILE_DELAY_MS = 300;

export interface ReminderStatus {
  /** False until the user has been asked, although Android reports `denied` before that. */
  isPermissionDenied: boolean;
  canAskAgain: boolean;
  hasSchedulingFailed: boolean;
  /** The reminder that the user tapped, until its record has been opened. */
  tappedReminder: ReminderKey | null;
}

export interface ReminderState {
  store: StoreApi<ReminderStatus>;
  /** Reconciles after the load, on foreground and after each change. Returns a function that stops it. */
  start(): () => void;
  /** Never rejects: the result is in `store`. Does nothing unless `loadStatus` is `ready`. */
  reconcile(): Promise<void>;
  /** Shows the system prompt if it can still be shown, and reconciles. */
  requestPermission(): Promise<void>;
  clearTappedReminder(): void;
}

function hasScheduleInputChanged(state: RecordState, previous: RecordState): boolean {
  return (
    state.loadStatus !== previous.loadStatus ||
    state.records !== previous.records ||
    state.settings.lockEnabled !== previous.settings.lockEnabled ||
    state.settings.contestLeadDays !== previous.settings.contestLeadDays ||
    state.settings.abatementLeadDays !== previous.settings.abatementLeadDays
  );
}

function wasRecordSaved({ records }: RecordState, { records: previousRecords }: RecordState): boolean {
  const citationCount = records.citationRecords.size;
  return (
    records !== previousRecords && citationCount > 0 && citationCount >= previousRecords.citationRecords.size
  );
}

/** A delivered notification names a site, which must not outlast the records or show with the lock on. */
function shouldDismissDelivered(state: RecordState, previous: RecordState): boolean {
  const wereAllCitationsDeleted =
    state.records !== previous.records && state.records.citationRecords.size === 0;
  return wereAllCitationsDeleted || (state.settings.lockEnabled && !previous.settings.lockEnabled);
}

export function createReminderState(core: CoreState, notifications: Notifications): ReminderState {
  const { persistence, recordStore, services } = core;
  const store = createStore<ReminderStatus>(() => ({
    isPermissionDenied: false,
    canAskAgain: false,
    hasSchedulingFailed: false,
    tappedReminder: null,
  }));
  const enqueue = createSerialQueue();
  const syncReminders = createReminderSync(core, notifications);
  let reconcileTimer: ReturnType<typeof setTimeout> | undefined;
  let isPromptQueued = false;
  let hasPromptedSinceLaunch = false;
  let isDismissalQueued = false;

  async function promptForPermission(): Promise<void> {
    isPromptQueued = false;
    const { isGranted, canAskAgain } = await notifications.getPermission();
    if (isGranted || !canAskAgain) return;
    hasPromptedSinceLaunch = true;
    await notifications.requestPermission();
    // After a failed write the first save of the next launch sets the flag.
    await persistence.updateSettings(() => ({ hasRequestedNotifications: true })).catch(() => undefined);
  }

  async function refreshPermission(): Promise<boolean> {
    const { isGranted, canAskAgain } = await notifications.getPermission();
    const hasAsked = hasPromptedSinceLaunch || recordStore.getState().settings.hasRequestedNotifications;
    store.setState({ isPermissionDenied: !isGranted && (hasAsked || !canAskAgain), canAskAgain });
    return isGranted;
  }

  async function runReconcile(): Promise<void> {
    if (recordStore.getState().loadStatus !== 'ready') return;
    try {
      if (isPromptQueued) await promptForPermission();
      const isGranted = await refreshPermission();
      // Scheduling without permission lets the reminders fire once it is granted in the system settings.
      // iOS may reject those requests, which the permission notice already explains.
      const { failureCount } = await syncReminders();
      if (isDismissalQueued) await notifications.dismissDelivered();
      isDismissalQueued = false;
      store.setState({ hasSchedulingFailed: isGranted && failureCount > 0 });
    } catch {
      store.setState({ hasSchedulingFailed: true });
    }
  }

  function cancelDeferredReconcile(): void {
    clearTimeout(reconcileTimer);
    reconcileTimer = undefined;
  }

  function reconcile(): Promise<void> {
    cancelDeferredReconcile();
    return enqueue(runReconcile);
  }

  function deferReconcile(): void {
    reconcileTimer ??= setTimeout(() => void reconcile(), RECONCILE_DELAY_MS);
  }

  function handleRecordChange(state: RecordState, previous: RecordState): void {
    if (state.loadStatus !== 'ready' || !hasScheduleInputChanged(state, previous)) return;
    if (previous.loadStatus === 'ready') {
      isPromptQueued ||= !hasPromptedSinceLaunch && wasRecordSaved(state, previous);
      isDismissalQueued ||= shouldDismissDelivered(state, previous);
    }
    deferReconcile();
  }

  function handleLifecycleChange(status: LifecycleStatus): void {
    if (status === 'active') deferReconcile();
    // Timers stop in the background, so a deferred reconcile has to run now.
    else if (reconcileTimer !== undefined) void reconcile();
  }

  return {
    store,
    reconcile,

    start() {
      notifications.enableForegroundDisplay();
      const unsubscribers = [
        recordStore.subscribe(handleRecordChange),
        services.lifecycle.subscribe(handleLifecycleChange),
        notifications.subscribeToTaps((id) => store.setState({ tappedReminder: parseReminderId(id) })),
      ];
      return () => {
        cancelDeferredReconcile();
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },

    requestPermission() {
      isPromptQueued = true;
      return reconcile();
    },

    clearTappedReminder: () => store.setState({ tappedReminder: null }),
  };
}
