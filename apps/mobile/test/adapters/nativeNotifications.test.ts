import { getApps } from '@react-native-firebase/app';
import * as messaging from '@react-native-firebase/messaging';
import { Platform } from 'react-native';
import notifyKit, { AlarmType, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createNativeNotifications } from '../../src/adapters/nativeNotifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{ name: '[DEFAULT]' }]) }));
jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: jest.fn(),
  getToken: async () => 'fcm-token',
  getInitialNotification: jest.fn(async () => null),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(() => () => undefined),
  setBackgroundMessageHandler: jest.fn(),
}));

// The library's mock lacks this method.
notifyKit.setNotificationConfig = async () => undefined;

const PAYLOAD = { type: 'lesson_starting', bookingId: 'b1', userId: 'u1', role: 'dancer' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: PAYLOAD } } };

jest.useFakeTimers({ now: new Date('2027-01-12T14:00:00Z') });

function createReminder(showAt) {
  return { title: 'Your lesson starts in 1 hour', body: 'Salsa', data: PAYLOAD, showAt: new Date(showAt) };
}

/** Returns the listener that the adapter last passed to the mocked `register`. */
function getListener(register) {
  return register.mock.lastCall.at(-1);
}

/** Makes the library's mock keep the scheduled triggers, in the returned array. */
function recordTriggers() {
  const triggers = [];
  notifyKit.createTriggerNotification.mockImplementation(async (_notification, trigger) =>
    triggers.push(trigger),
  );
  notifyKit.cancelTriggerNotifications.mockImplementation(async () => triggers.splice(0));
  return triggers;
}

function recordTaps() {
  const taps = [];
  const unsubscribe = createNativeNotifications().subscribeToTaps((payload) => taps.push(payload));
  return { taps, unsubscribe };
}

describe('without a Firebase configuration', () => {
  beforeEach(() => getApps.mockReturnValueOnce([]));

  test('has no push token', async () => {
    expect(await createNativeNotifications().getPushToken()).toBeNull();
  });

  test('schedules a reminder with an inexact alarm', async () => {
    const triggers = recordTriggers();

    await createNativeNotifications().replaceReminders([createReminder('2027-01-18T22:00:00Z')]);

    expect(triggers).toMatchObject([
      {
        timestamp: Date.parse('2027-01-18T22:00:00Z'),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });
});

test('returns the FCM token with the platform', async () => {
  expect(await createNativeNotifications().getPushToken()).toEqual({
    token: 'fcm-token',
    platform: Platform.OS,
  });
});

test.each([
  [
    'an alert',
    { data: PAYLOAD, notification: { title: 'A', body: 'B' } },
    [{ data: PAYLOAD, title: 'A', body: 'B' }],
  ],
  ['a data message', { data: PAYLOAD }, [{ data: PAYLOAD }]],
  ['nothing for an unknown type', { data: { type: 'added_in_a_later_version' } }, []],
])('reports %s in the foreground', async (_description, message, expectedPushes) => {
  const pushes = [];
  createNativeNotifications().subscribeToForegroundPushes((push) => pushes.push(push));

  await getListener(messaging.onMessage)(message);

  expect(pushes).toEqual(expectedPushes);
});

test('keeps the background task running until the handler has finished', async () => {
  const triggers = recordTriggers();
  const notifications = createNativeNotifications();
  notifications.setBackgroundPushHandler(() =>
    notifications.replaceReminders([createReminder('2027-01-18T22:00:00Z')]),
  );

  await getListener(messaging.setBackgroundMessageHandler)({ data: PAYLOAD });

  expect(triggers).toHaveLength(1);
});

test.each([
  ['a push', messaging.getInitialNotification, { data: PAYLOAD }],
  ['a local notification', notifyKit.getInitialNotification, { notification: { data: PAYLOAD } }],
])(
  'returns the payload of %s that launched the app',
  async (_description, getInitialNotification, result) => {
    getInitialNotification.mockResolvedValueOnce(result);

    expect(await createNativeNotifications().getInitialTap()).toEqual(PAYLOAD);
  },
);

test.each([
  ['a push', messaging.onNotificationOpenedApp, { data: PAYLOAD }],
  ['a local notification in the foreground', notifyKit.onForegroundEvent, PRESS_EVENT],
  ['a local notification in the background', notifyKit.onBackgroundEvent, PRESS_EVENT],
])('reports a tap on %s', async (_description, register, event) => {
  const { taps } = recordTaps();

  await getListener(register)(event);

  expect(taps).toEqual([PAYLOAD]);
});

test('does not report a dismissal as a tap', () => {
  const { taps } = recordTaps();

  getListener(notifyKit.onForegroundEvent)({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(taps).toEqual([]);
});

test('reports no tap after unsubscribing', () => {
  const { taps, unsubscribe } = recordTaps();
  unsubscribe();

  getListener(notifyKit.onForegroundEvent)(PRESS_EVENT);

  expect(taps).toEqual([]);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reads the authorization status %s as %s', async (statusName, expectedPermission) => {
  notifyKit.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

test('escapes markup only where the library parses HTML', async () => {
  await createNativeNotifications().showNotification({ title: 'Hanna', body: '<b>R&B\nnow', data: PAYLOAD });

  const [notification] = notifyKit.displayNotification.mock.lastCall;
  expect(notification.body).toBe(Platform.select({ ios: '<b>R&B\nnow', android: '&lt;b>R&amp;B<br>now' }));
});

test('skips a reminder whose time has passed', async () => {
  const triggers = recordTriggers();

  await createNativeNotifications().replaceReminders([createReminder('2027-01-12T14:00:00Z')]);

  expect(triggers).toEqual([]);
});

test('keeps only the reminders of the last of two concurrent calls', async () => {
  const triggers = recordTriggers();
  const { replaceReminders } = createNativeNotifications();

  await Promise.all([replaceReminders([createReminder('2027-01-18T22:00:00Z')]), replaceReminders([])]);

  expect(triggers).toEqual([]);
});
