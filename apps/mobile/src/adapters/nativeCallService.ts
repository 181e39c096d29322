import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

export interface CallService {
  /** Android refuses the service unless the camera and microphone permissions are granted. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

/** The foreground service without which Android silences a call in the background. iOS has a background mode for it. */
export function createNativeCallService(): CallService {
  let finishTask: (() => void) | undefined;
  // The pending task also keeps JavaScript timers running in the background.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishTask = resolve;
      }),
  );

  return {
    async start() {
      if (Platform.OS !== 'android') return;
      const channelId = await notifee.createChannel({
        id: 'call',
        name: 'Lesson in progress',
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: 'call',
        title: 'Lesson in progress',
        body: 'Tap to go back to your lesson.',
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
          ],
        },
      });
    },
    async stop() {
      finishTask?.();
      await notifee.stopForegroundService();
    },
  };
}
