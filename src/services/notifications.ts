import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { IsoDateTime } from '../domain/isoDate';
import { t } from '../i18n';

export interface NotificationPermission {
  isGranted: boolean;
  /** Whether `requestPermission` can still show the system prompt. */
  canAskAgain: boolean;
}

export interface LocalNotification {
  id: string;
  /** Must be in the future. */
  fireAt: IsoDateTime;
  title: string;
  body: string;
}

export interface Notifications {
  enableForegroundDisplay(): void;
  /** On Android this also creates the channel, so it must precede `requestPermission` and `schedule`. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Reports each tap, starting with the one that launched the app. Returns a function that removes `listener`. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

/** Creating an existing channel keeps the importance that the user chose and returns it. */
async function createChannel(): Promise<{ isBlocked: boolean }> {
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
  });
  return { isBlocked: channel?.importance === AndroidImportance.NONE };
}

/** A calendar trigger follows the device's time zone, but only iOS supports it. */
function buildTrigger(date: Date): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

export const deviceNotifications: Notifications = {
  enableForegroundDisplay() {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  },

  async getPermission() {
    const isChannelBlocked = Platform.OS === 'android' && (await createChannel()).isBlocked;
    if (isChannelBlocked) return { isGranted: false, canAskAgain: false };
    const { granted, canAskAgain } = await getPermissionsAsync();
    return { isGranted: granted, canAskAgain };
  },

  async requestPermission() {
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  listPendingIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule({ id, fireAt, title, body }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: buildTrigger(new Date(fireAt)),
    });
  },

  cancel: (notificationId) => cancelScheduledNotificationAsync(notificationId),

  dismissDelivered: () => dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse): void {
      clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    // The tap that launched the app can precede the subscription.
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
