import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const { AndroidImportance } = ExpoNotifications;
const removeSubscription = jest.fn();

const FIRE_DATE = new Date(2026, 0, 5, 9);
const NOTIFICATION = { id: 'reminder-1', fireAt: FIRE_DATE.toISOString(), title: 'Title', body: 'Body' };

function buildResponse(identifier: string) {
  return { notification: { request: { identifier } } } as ExpoNotifications.NotificationResponse;
}

function mockPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  expo.getPermissionsAsync.mockResolvedValue(permission as ExpoNotifications.NotificationPermissionsStatus);
}

function mockChannel(importance: ExpoNotifications.AndroidImportance) {
  expo.setNotificationChannelAsync.mockResolvedValue({ importance } as ExpoNotifications.NotificationChannel);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission({ granted: true, canAskAgain: true });
  mockChannel(AndroidImportance.HIGH);
  expo.getLastNotificationResponse.mockReturnValue(null);
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
});

test('schedules with a zoneless calendar trigger on iOS and a date trigger on Android', async () => {
  await deviceNotifications.schedule(NOTIFICATION);

  const trigger = Platform.select<object>({
    ios: { type: 'calendar', year: 2026, month: 1, day: 5, hour: 9, minute: 0 },
    android: { type: 'date', date: FIRE_DATE, channelId: 'reminders' },
  });
  expect(expo.scheduleNotificationAsync.mock.calls).toStrictEqual([
    [{ identifier: 'reminder-1', content: { title: 'Title', body: 'Body', sound: true }, trigger }],
  ]);
});

test('creates the channel with the permission check, only on Android', async () => {
  await deviceNotifications.getPermission();

  expect(expo.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [['reminders', { name: 'Deadline reminders', importance: AndroidImportance.HIGH }]],
    }),
  );
});

test('returns the permission of the app', async () => {
  mockPermission({ granted: false, canAskAgain: true });

  expect(await deviceNotifications.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('treats a channel with importance NONE as denied, only on Android', async () => {
  mockChannel(AndroidImportance.NONE);

  expect(await deviceNotifications.getPermission()).toEqual(
    Platform.select({
      ios: { isGranted: true, canAskAgain: true },
      android: { isGranted: false, canAskAgain: false },
    }),
  );
});

test('is granted on an Android version without channels', async () => {
  expo.setNotificationChannelAsync.mockResolvedValue(null);

  expect(await deviceNotifications.getPermission()).toMatchObject({ isGranted: true });
});

test('requests alerts and sounds', async () => {
  await deviceNotifications.requestPermission();

  expect(expo.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true } }],
  ]);
});

test('lists the identifiers of the scheduled requests', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([
    buildResponse('reminder-1').notification.request,
  ]);

  expect(await deviceNotifications.listPendingIds()).toEqual(['reminder-1']);
});

test('cancels by identifier', async () => {
  await deviceNotifications.cancel('reminder-1');

  expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-1']]);
});

test('dismisses all delivered notifications', async () => {
  await deviceNotifications.dismissDelivered();

  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('shows a notification that fires in the foreground', async () => {
  deviceNotifications.enableForegroundDisplay();

  const handler = expo.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification(buildResponse('reminder-1').notification)).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('subscribeToTaps', () => {
  test('reports a tap', () => {
    const listener = jest.fn();
    deviceNotifications.subscribeToTaps(listener);

    expo.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse('reminder-1'));

    expect(listener.mock.calls).toEqual([['reminder-1']]);
  });

  test('reports the tap that launched the app and clears it', () => {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValue(buildResponse('reminder-1'));

    deviceNotifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['reminder-1']]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('removes the subscription', () => {
    const unsubscribe = deviceNotifications.subscribeToTaps(jest.fn());

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
