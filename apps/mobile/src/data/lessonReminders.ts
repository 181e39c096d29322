import { lessonSchema, type Lesson } from '@eightcount/contracts/calendar';
import type { PushPayload } from '@eightcount/contracts/pushPayloads';
import { JOIN_LEAD_TIME_MS } from '@eightcount/domain/bookingDeadlines';
import { addMs } from '@eightcount/domain/durations';
import { getFirstName } from '@eightcount/domain/names';
import { LESSON_REMINDER_LEAD_TIME_MS, MAX_REMINDED_LESSON_COUNT } from '@eightcount/domain/reminders';
import type { Reminder } from '../ports/Notifications';
import type { Ports } from '../ports/Ports';

/** Stored on the device, so that a push can update the reminders with neither the screens nor the network. */
interface ReminderSchedule {
  userId: string;
  lessons: Lesson[];
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

type ReminderPorts = Pick<Ports, 'notifications' | 'storage'>;

const STORAGE_KEY = 'reminderSchedule';

const REMINDER_TEMPLATES = [
  {
    leadTimeMs: LESSON_REMINDER_LEAD_TIME_MS,
    title: 'Your lesson starts in 1 hour',
    hint: 'Clear some floor and charge your phone.',
  },
  { leadTimeMs: JOIN_LEAD_TIME_MS, title: 'Your lesson starts in 10 minutes', hint: 'Tap to join.' },
];

function createReminders({ userId, lessons, clockOffsetMs }: ReminderSchedule): Reminder[] {
  const serverNow = addMs(new Date(), clockOffsetMs);
  const nextLessons = lessons
    .filter((lesson) => !lesson.isCancelled && new Date(lesson.startUtc) > serverNow)
    .sort((first, second) => Date.parse(first.startUtc) - Date.parse(second.startUtc))
    .slice(0, MAX_REMINDED_LESSON_COUNT);

  return nextLessons.flatMap(({ bookingId, role, classTitle, otherPartyName, startUtc }) =>
    REMINDER_TEMPLATES.map(({ leadTimeMs, title, hint }) => ({
      title,
      body: `${classTitle} with ${getFirstName(otherPartyName)}. ${hint}`,
      data: { type: 'lesson_starting', bookingId, userId, role },
      showAt: addMs(new Date(startUtc), -leadTimeMs - clockOffsetMs),
    })),
  );
}

export function scheduleReminders(
  { notifications, storage }: ReminderPorts,
  schedule: ReminderSchedule,
): Promise<void> {
  storage.setItem(STORAGE_KEY, JSON.stringify(schedule));
  return notifications.replaceReminders(createReminders(schedule));
}

export function clearReminders({ notifications, storage }: ReminderPorts): Promise<void> {
  storage.removeItem(STORAGE_KEY);
  return notifications.replaceReminders([]);
}

/** Updates the reminders of the lesson in `payload`, if it has one and reminders are on for its recipient. */
export async function applyLessonPush(ports: ReminderPorts, payload: PushPayload): Promise<void> {
  const schedule: ReminderSchedule | null = JSON.parse(ports.storage.getItem(STORAGE_KEY) ?? 'null');
  if (payload.type === 'message_received' || !payload.lesson || schedule?.userId !== payload.userId) return;

  const lesson = lessonSchema.parse(JSON.parse(payload.lesson));
  const storedLesson = schedule.lessons.find(({ bookingId }) => bookingId === lesson.bookingId);
  // Pushes can arrive out of order.
  if (storedLesson && storedLesson.sequence >= lesson.sequence) return;

  const otherLessons = schedule.lessons.filter((candidate) => candidate !== storedLesson);
  await scheduleReminders(ports, { ...schedule, lessons: [...otherLessons, lesson] });
}
