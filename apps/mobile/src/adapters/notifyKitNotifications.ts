import type { NotificationCategory } from '@eightcount/contracts/notifications';
import {
  getNotificationCategory,
  getSubjectId,
  pushPayloadSchema,
  type PushPayload,
} from '@eightcount/contracts/pushPayloads';
import { Linking, Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {
  AlertNotification,
  LocalNotifications,
  NotificationPermission,
  Reminder,
} from '../ports/Notifications';

const CHANNEL_NAMES: Record<NotificationCategory, string> = {
  bookings: 'Bookings',
  reminders: 'Reminders',
  messages: 'Messages',
  reviews: 'Reviews',
};

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function toNativeNotification({ title, body, data }: AlertNotification): Notification {
  if (Platform.OS === 'ios')
    return { title, body, data, ios: { sound: 'default', threadId: getSubjectId(data) } };

  // On Android the library parses every text as HTML.
  return {
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: getNotificationCategory(data.type),
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    },
  };
}

async function configurePlatform(): Promise<void> {
  // Leaves pushes, and the taps on them, to Firebase.
  await notifyKit.setNotificationConfig({ ios: { handleRemoteNotifications: false } });
  await notifyKit.createChannels(
    Object.entries(CHANNEL_NAMES).map(([id, name]) => ({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}

async function replaceTriggers(reminders: Reminder[]): Promise<void> {
  await notifyKit.cancelTriggerNotifications();
  for (const reminder of reminders) {
    const timestamp = reminder.showAt.getTime();
    if (timestamp <= Date.now()) continue;
    await notifyKit.createTriggerNotification(toNativeNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

export function createNotifyKitNotifications(): LocalNotifications {
  const tapListeners = new Set<(payload: PushPayload) => void>();
  let lastOperation = configurePlatform();

  function handleEvent({ type, detail }: Event): void {
    const { data: payload } = pushPayloadSchema.safeParse(detail.notification?.data);
    if (type === EventType.PRESS && payload) tapListeners.forEach((listener) => listener(payload));
  }
  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    getPermission: async () => toPermission(await notifyKit.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifyKit.requestPermission()),
    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifyKit.openNotificationSettings(),
    async showNotification(notification) {
      await notifyKit.displayNotification({
        ...toNativeNotification(notification),
        id: getSubjectId(notification.data),
      });
    },
    dismissNotifications: () => notifyKit.cancelDisplayedNotifications(),
    replaceReminders(reminders) {
      // One at a time: an earlier call would otherwise schedule reminders after this one has cancelled them.
      lastOperation = Promise.allSettled([lastOperation]).then(() => replaceTriggers(reminders));
      return lastOperation;
    },
    async getInitialTap() {
      const tap = await notifyKit.getInitialNotification();
      return pushPayloadSchema.safeParse(tap?.notification.data).data;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
