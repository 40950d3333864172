import { compareDates } from '../src/domain/isoDate';
import type { LocalNotification, NotificationPermission, Notifications } from '../src/services/notifications';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotifications extends Notifications {
  /** Returns the pending notifications, earliest first. */
  listPending(): LocalNotification[];
  listDelivered(): LocalNotification[];
  getPromptCount(): number;
  /** Changes the permission as the system settings do. The initial state is not granted and never asked. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the user's answer to the permission prompt. The default is `allow`. */
  setPromptResponse(response: 'allow' | 'deny'): void;
  setSchedulingFailure(isFailing: boolean): void;
  deliver(notificationId: string): void;
  /** Without a subscriber this is a cold-start tap, which the next subscriber receives. */
  tap(notificationId: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const pendingById = new Map<string, LocalNotification>();
  const tapListeners = new Set<(notificationId: string) => void>();
  let delivered: LocalNotification[] = [];
  let currentPermission: NotificationPermission = { isGranted: false, canAskAgain: true };
  let promptResponse = 'allow';
  let promptCount = 0;
  let isSchedulingFailing = false;
  let launchTapId: string | null = null;

  return {
    enableForegroundDisplay: () => undefined,
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission.isGranted || !currentPermission.canAskAgain) return;
      promptCount += 1;
      currentPermission = { isGranted: promptResponse === 'allow', canAskAgain: false };
    },
    listPendingIds: async () => [...pendingById.keys()],
    async schedule(notification) {
      if (isSchedulingFailing) throw new Error(`Simulated failure to schedule ${notification.id}`);
      // iOS drops a request above its limit without an error.
      if (pendingById.size >= IOS_PENDING_LIMIT && !pendingById.has(notification.id)) return;
      pendingById.set(notification.id, notification);
    },
    async cancel(notificationId) {
      pendingById.delete(notificationId);
    },
    async dismissDelivered() {
      delivered = [];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => tapListeners.delete(listener);
    },

    listPending: () =>
      [...pendingById.values()].sort((left, right) => compareDates(left.fireAt, right.fireAt)),
    listDelivered: () => delivered,
    getPromptCount: () => promptCount,
    setPermission(permission) {
      currentPermission = permission;
    },
    setPromptResponse(response) {
      promptResponse = response;
    },
    setSchedulingFailure(isFailing) {
      isSchedulingFailing = isFailing;
    },
    deliver(notificationId) {
      const notification = pendingById.get(notificationId);
      if (notification === undefined) throw new RangeError(`notificationId ${notificationId} is not pending`);
      pendingById.delete(notificationId);
      delivered = [...delivered, notification];
    },
    tap(notificationId) {
      if (tapListeners.size === 0) launchTapId = notificationId;
      tapListeners.forEach((listener) => listener(notificationId));
    },
  };
}
