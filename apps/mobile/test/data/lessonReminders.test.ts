import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { applyLessonPush, clearReminders, scheduleReminders } from '../../src/data/lessonReminders';

const LESSON = {
  bookingId: 'b1',
  role: 'dancer',
  classTitle: 'Salsa On2 from step one',
  otherPartyName: 'Lucía Reyes',
  startUtc: '2027-01-18T23:00:00.000Z',
  isCancelled: false,
  sequence: 0,
};
const RESCHEDULE = { startUtc: '2027-01-20T23:00:00.000Z', sequence: 1 };

jest.useFakeTimers({ now: new Date('2027-01-12T14:00:00Z') });

async function createScheduledDevice(fields = {}) {
  const device = { notifications: createFakeNotifications(), storage: createFakeStorage() };
  await scheduleReminders(device, { userId: 'u1', lessons: [LESSON], clockOffsetMs: 0, ...fields });
  return device;
}

function pushLesson(device, fields, userId = 'u1') {
  const lesson = JSON.stringify({ ...LESSON, ...fields });
  return applyLessonPush(device, {
    type: 'reschedule_accepted',
    bookingId: 'b1',
    role: 'dancer',
    userId,
    lesson,
  });
}

function listReminderTimes(device) {
  return device.notifications.reminders.map((reminder) => reminder.showAt.toISOString());
}

test('reminds 1 hour and 10 minutes before the start', async () => {
  const device = await createScheduledDevice();

  expect(listReminderTimes(device)).toEqual(['2027-01-18T22:00:00.000Z', '2027-01-18T22:50:00.000Z']);
});

test('corrects for a device clock that is 7 minutes slow', async () => {
  const device = await createScheduledDevice({ clockOffsetMs: 420_000 });

  expect(listReminderTimes(device)).toEqual(['2027-01-18T21:53:00.000Z', '2027-01-18T22:43:00.000Z']);
});

test('schedules at most 50 reminders', async () => {
  const device = await createScheduledDevice({ lessons: Array(26).fill(LESSON) });

  expect(device.notifications.reminders).toHaveLength(50);
});

test('moves the reminders of a rescheduled lesson', async () => {
  const device = await createScheduledDevice();

  await pushLesson(device, RESCHEDULE);

  expect(listReminderTimes(device)).toEqual(['2027-01-20T22:00:00.000Z', '2027-01-20T22:50:00.000Z']);
});

test('ignores a reschedule that arrives after the cancellation', async () => {
  const device = await createScheduledDevice();
  await pushLesson(device, { isCancelled: true, sequence: 2 });

  await pushLesson(device, RESCHEDULE);

  expect(listReminderTimes(device)).toEqual([]);
});

test('ignores a push for another account', async () => {
  const device = await createScheduledDevice({ lessons: [] });

  await pushLesson(device, RESCHEDULE, 'u2');

  expect(listReminderTimes(device)).toEqual([]);
});

test('ignores a push after the reminders were cleared', async () => {
  const device = await createScheduledDevice();
  await clearReminders(device);

  await pushLesson(device, RESCHEDULE);

  expect(listReminderTimes(device)).toEqual([]);
});
