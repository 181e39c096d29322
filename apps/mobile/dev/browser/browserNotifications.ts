import { SECOND_MS } from '@eightcount/domain/durations';
import type { AlertNotification, Notifications, Push } from '../../src/ports/Notifications';
import { createFakeNotifications } from '../fakes/fakeNotifications';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

/** Shows due reminders, and the pushes that the dev server recorded for this tab, as desktop notifications. */
export function createBrowserNotifications(): Notifications {
  const fake = createFakeNotifications();
  if (!('Notification' in window)) return fake;
  let receivedPushCount = 0;

  async function showNotification({ title, body, data }: AlertNotification): Promise<void> {
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      fake.tapNotification(data);
    });
  }

  function showDueReminders(): void {
    const now = new Date();
    for (const reminder of fake.reminders.filter(({ showAt }) => showAt <= now))
      void showNotification(reminder);
    fake.reminders = fake.reminders.filter(({ showAt }) => showAt > now);
  }

  async function pollPushes(): Promise<void> {
    const response = await fetch(`/dev/pushes?token=${fake.token}`);
    const { items }: { items: Push[] } = await response.json();
    items.slice(receivedPushCount).forEach(fake.receiveForegroundPush);
    receivedPushCount = items.length;
  }

  setInterval(() => {
    if (Notification.permission !== 'granted') return;
    showDueReminders();
    // A poll fails while offline. The next one catches up.
    pollPushes().catch(() => undefined);
  }, POLL_INTERVAL_MS);

  return {
    ...fake,
    showNotification,
    getPermission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    openSettings: async () => window.alert('Allow notifications in this site’s browser settings.'),
  };
}
