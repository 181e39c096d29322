import type { Notifications } from '../ports/Notifications';
import { createFirebaseMessaging } from './firebaseMessaging';
import { createNotifyKitNotifications } from './notifyKitNotifications';

/** Firebase handles pushes, and Notify Kit the notifications that the app creates. Each reports the taps on its own. */
export function createNativeNotifications(): Notifications {
  const remote = createFirebaseMessaging();
  const local = createNotifyKitNotifications();
  return {
    ...remote,
    ...local,
    getInitialTap: async () => (await remote.getInitialTap()) ?? local.getInitialTap(),
    subscribeToTaps(listener) {
      const unsubscribeFromRemote = remote.subscribeToTaps(listener);
      const unsubscribeFromLocal = local.subscribeToTaps(listener);
      return () => {
        unsubscribeFromRemote();
        unsubscribeFromLocal();
      };
    },
  };
}
