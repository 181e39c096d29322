import type { DeviceRegistration } from '@eightcount/contracts/notifications';
import type { PushPayload } from '@eightcount/contracts/pushPayloads';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** `title` and `body` are plain text. */
export interface AlertNotification {
  title: string;
  body: string;
  data: PushPayload;
}

export interface Reminder extends AlertNotification {
  /** By the device's clock. */
  showAt: Date;
}

/** A background push has only `data`. */
export type Push = AlertNotification | { data: PushPayload };

interface TapSource {
  /** Returns the payload of the notification that launched the app, if any. */
  getInitialTap: () => Promise<PushPayload | undefined>;
  subscribeToTaps: (listener: (payload: PushPayload) => void) => () => void;
}

export interface RemoteNotifications extends TapSource {
  /** Resolves to null if this build has no push service. */
  getPushToken: () => Promise<Pick<DeviceRegistration, 'token' | 'platform'> | null>;
  subscribeToTokenChanges: (listener: () => void) => () => void;
  /** The system shows none of these pushes. */
  subscribeToForegroundPushes: (listener: (push: Push) => void) => () => void;
  /** The system shows these pushes itself, and keeps the app running until `handler` settles. */
  setBackgroundPushHandler: (handler: (push: Push) => Promise<void>) => void;
}

export interface LocalNotifications extends TapSource {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  showNotification: (notification: AlertNotification) => Promise<void>;
  dismissNotifications: () => Promise<void>;
  /** Cancels every scheduled reminder, then schedules those of `reminders` that are in the future. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}

/** Each `subscribe` function returns the function that unsubscribes. */
export type Notifications = RemoteNotifications & LocalNotifications;
