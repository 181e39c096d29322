import { pushPayloadSchema } from '@eightcount/contracts/pushPayloads';
import { getApps } from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { Platform } from 'react-native';
import type { Push, RemoteNotifications } from '../ports/Notifications';

const DISABLED_MESSAGING: RemoteNotifications = {
  getPushToken: async () => null,
  subscribeToTokenChanges: () => () => undefined,
  subscribeToForegroundPushes: () => () => undefined,
  setBackgroundPushHandler: () => undefined,
  getInitialTap: async () => undefined,
  subscribeToTaps: () => () => undefined,
};

/** The listener ignores a message whose payload this version of the app does not know. */
function toMessageListener(handlePush: (push: Push) => unknown): (message: RemoteMessage) => Promise<void> {
  return async ({ data: rawData, notification }) => {
    const { data } = pushPayloadSchema.safeParse(rawData);
    if (!data) return;
    await handlePush(
      notification?.title ? { data, title: notification.title, body: notification.body ?? '' } : { data },
    );
  };
}

export function createFirebaseMessaging(): RemoteNotifications {
  // A build without the Firebase configuration files has no Firebase app.
  if (getApps().length === 0) return DISABLED_MESSAGING;

  const messaging = getMessaging();
  return {
    getPushToken: async () => ({
      token: await getToken(messaging),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),
    subscribeToTokenChanges: (listener) => onTokenRefresh(messaging, listener),
    subscribeToForegroundPushes: (listener) => onMessage(messaging, toMessageListener(listener)),
    setBackgroundPushHandler: (handler) => setBackgroundMessageHandler(messaging, toMessageListener(handler)),
    async getInitialTap() {
      const message = await getInitialNotification(messaging);
      return pushPayloadSchema.safeParse(message?.data).data;
    },
    subscribeToTaps: (listener) =>
      onNotificationOpenedApp(
        messaging,
        toMessageListener((push) => listener(push.data)),
      ),
  };
}
