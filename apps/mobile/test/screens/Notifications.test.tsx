import { DAY_MS } from '@eightcount/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createBookableClass,
  createConfirmedBooking,
  requestSlot,
} from '../../../server/test/support/bookingFactories';
import { cancelBooking, rescheduleBooking } from '../../../server/test/support/lifecycleFactories';
import { createConversation, sendMessage } from '../../../server/test/support/messagingFactories';
import { listDeliveredPushes, registerDevice } from '../../../server/test/support/notificationFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { registerBackgroundPushHandler } from '../../src/app/registerBackgroundPushHandler';
import { pressButton, pressControl } from '../support/actions';
import { openProfileRow, openTab } from '../support/navigation';
import { launchApp, renderApp, renderTab, restartApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function getLatestPush(token) {
  return (await listDeliveredPushes(server, token)).at(-1);
}

function renderAppWithUndeterminedPermission(user) {
  return renderApp(server, user, ({ notifications }) => {
    notifications.permission = 'undetermined';
  });
}

describe('reminders', () => {
  /** The device's clock differs from the server's, so only the time until a reminder is fixed. */
  function listDaysUntilReminders({ notifications }) {
    return notifications.reminders.map((reminder) => Math.floor((reminder.showAt - Date.now()) / DAY_MS));
  }

  async function renderAppWithReminders() {
    const fixture = await createConfirmedBooking(server);
    const device = await renderApp(server, fixture.dancer);
    await waitFor(() => expect(listDaysUntilReminders(device)).toEqual([6, 6]));
    return { ...fixture, device };
  }

  /** Leaves the device with no screens and no socket, as when the system has suspended the app. */
  async function renderSuspendedApp() {
    const fixture = await renderAppWithReminders();
    registerBackgroundPushHandler(fixture.device);
    fixture.device.appLifecycle.setForeground(false);
    await screen.unmount();
    await server.runJobs();
    return fixture;
  }

  async function receiveBackgroundPushes({ notifications }) {
    const pushes = await listDeliveredPushes(server, notifications.token);
    await Promise.all(pushes.map(notifications.receiveBackgroundPush));
  }

  test('are removed when the lesson is cancelled while the app is in the background', async () => {
    const { device, instructor, booking } = await renderSuspendedApp();

    await cancelBooking(instructor, booking, 4800);
    await receiveBackgroundPushes(device);

    expect(listDaysUntilReminders(device)).toEqual([]);
  });

  test('follow a lesson that is rescheduled while the app is in the background', async () => {
    const fixture = await renderSuspendedApp();

    await rescheduleBooking(fixture, '2027-01-20T23:00:00.000Z');
    await receiveBackgroundPushes(fixture.device);

    expect(listDaysUntilReminders(fixture.device)).toEqual([8, 8]);
  });

  test('are not restored from the cache after a cancellation in the background', async () => {
    const { device, dancer, instructor, booking } = await renderSuspendedApp();
    await waitFor(() => expect(device.storage.getItem(`cache:${dancer.id}`)).toContain('upcomingLessons'));
    await cancelBooking(instructor, booking, 4800);
    await receiveBackgroundPushes(device);
    device.network.injectFault(/upcoming-lessons/, 'stall');

    await launchApp(device);
    await openProfileRow('Notifications');
    await screen.findByRole('switch', { name: 'Reminders: Push' });

    expect(listDaysUntilReminders(device)).toEqual([]);
  });

  test('are removed on resume if the push of the cancellation was lost', async () => {
    const { device, instructor, booking } = await renderAppWithReminders();
    device.appLifecycle.setForeground(false);
    await cancelBooking(instructor, booking, 4800);

    device.appLifecycle.setForeground(true);

    await waitFor(() => expect(listDaysUntilReminders(device)).toEqual([]));
  });

  test('are removed when their setting is turned off', async () => {
    const { device } = await renderAppWithReminders();
    await openProfileRow('Notifications');

    await pressControl('switch', 'Reminders: Push');

    await waitFor(() => expect(listDaysUntilReminders(device)).toEqual([]));
  });

  test('are removed on sign-out, with the shown notifications', async () => {
    const { notifications } = (await renderAppWithReminders()).device;
    await notifications.showNotification(notifications.reminders[0]);
    await openTab('Profile');

    await pressButton('Sign out');

    await waitFor(() => expect(notifications).toMatchObject({ reminders: [], shownNotifications: [] }));
  });
});

describe('a push in the foreground', () => {
  async function createMessagePush() {
    const { dancer, instructor, conversation } = await createConversation(server);
    const token = await registerDevice(server, instructor);
    await sendMessage(dancer, conversation, { text: 'Do I need dance shoes?' });
    return { instructor, push: await getLatestPush(token) };
  }

  test('is shown', async () => {
    const { instructor, push } = await createMessagePush();
    const { notifications } = await renderTab(server, instructor, 'Profile');

    notifications.receiveForegroundPush(push);

    expect(notifications.shownNotifications).toMatchObject([
      { title: 'Hanna Weber', body: 'Do I need dance shoes?' },
    ]);
  });

  test('is not shown over its own conversation', async () => {
    const { instructor, push } = await createMessagePush();
    const { notifications } = await renderTab(server, instructor, 'Profile');
    notifications.tapNotification(push.data);
    await screen.findByText('Do I need dance shoes?');

    notifications.receiveForegroundPush(push);

    expect(notifications.shownNotifications).toEqual([]);
  });

  test('is not shown to the next account on the device', async () => {
    const { push } = await createMessagePush();
    const { notifications } = await renderTab(server, await createDancer(server), 'Profile');

    notifications.receiveForegroundPush(push);

    expect(notifications.shownNotifications).toEqual([]);
  });
});

test('registers the push token again when it changes', async () => {
  const { network, notifications } = await renderApp(server, await createDancer(server));
  const countRegistrations = () =>
    network.requestLines.filter((line) => line === 'PUT /v1/me/device-token').length;
  await waitFor(() => expect(countRegistrations()).toBe(1));

  notifications.changeToken('new-token');

  await waitFor(() => expect(countRegistrations()).toBe(2));
});

describe('permission', () => {
  test('is not requested from a dancer without a booking', async () => {
    const { dancer } = await createBookableClass(server);

    const { notifications } = await renderAppWithUndeterminedPermission(dancer);
    await screen.findByText('Salsa On2 from step one');

    expect(notifications.permission).toBe('undetermined');
  });

  test('is requested after the first booking', async () => {
    const { dancer, danceClass } = await createBookableClass(server);
    const { notifications } = await renderAppWithUndeterminedPermission(dancer);
    await screen.findByText('Salsa On2 from step one');

    await requestSlot(dancer, danceClass);

    await waitFor(() => expect(notifications.permission).toBe('granted'));
  });

  test('is offered to an instructor with a listed class', async () => {
    const { instructor } = await createBookableClass(server);
    const { notifications } = await renderAppWithUndeterminedPermission(instructor);

    await pressButton('Turn on notifications');

    await waitFor(() => expect(notifications.permission).toBe('granted'));
  });

  test('is not offered again after “Not now”', async () => {
    const { instructor } = await createBookableClass(server);
    const device = await renderAppWithUndeterminedPermission(instructor);
    await pressButton('Not now');

    await restartApp(device);
    await pressButton(/My classes/);
    await screen.findByText('Salsa On2 from step one');

    expect(screen.queryByText('Your class is listed')).not.toBeOnTheScreen();
  });
});
