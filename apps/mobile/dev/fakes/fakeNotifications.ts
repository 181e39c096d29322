import type { PushPayload } from '@eightcount/contracts/pushPayloads';
import { createClientId } from '../../src/data/createClientId';
import type {
  AlertNotification,
  NotificationPermission,
  Notifications,
  Push,
  Reminder,
} from '../../src/ports/Notifications';
import { createListenerSet } from './listenerSet';

interface FakeNotifications extends Notifications {
  /** A request grants an undetermined permission. */
  permission: NotificationPermission;
  token: string;
  initialTap: PushPayload | undefined;
  shownNotifications: AlertNotification[];
  reminders: Reminder[];
  hasOpenedSettings: boolean;
  changeToken: (token: string) => void;
  receiveForegroundPush: (push: Push) => void;
  receiveBackgroundPush: (push: Push) => Promise<void>;
  tapNotification: (payload: PushPayload) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const tokenListeners = createListenerSet<void>();
  const pushListeners = createListenerSet<Push>();
  const tapListeners = createListenerSet<PushPayload>();

  const fake: FakeNotifications = {
    permission: 'granted',
    token: `token-${createClientId()}`,
    initialTap: undefined,
    shownNotifications: [],
    reminders: [],
    hasOpenedSettings: false,
    changeToken(token) {
      fake.token = token;
      tokenListeners.emit();
    },
    receiveForegroundPush: pushListeners.emit,
    receiveBackgroundPush: () => Promise.reject(new Error('No background push handler is set')),
    tapNotification: tapListeners.emit,

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    async openSettings() {
      fake.hasOpenedSettings = true;
    },
    getPushToken: async () => ({ token: fake.token, platform: 'ios' }),
    subscribeToTokenChanges: tokenListeners.subscribe,
    subscribeToForegroundPushes: pushListeners.subscribe,
    setBackgroundPushHandler(handler) {
      fake.receiveBackgroundPush = handler;
    },
    async showNotification(notification) {
      fake.shownNotifications.push(notification);
    },
    async dismissNotifications() {
      fake.shownNotifications = [];
    },
    async replaceReminders(reminders) {
      fake.reminders = reminders.filter((reminder) => reminder.showAt > new Date());
    },
    getInitialTap: async () => fake.initialTap,
    subscribeToTaps: tapListeners.subscribe,
  };
  return fake;
}
