import { addMs, DAY_MS } from '@eightcount/domain/durations';
import { toMinuteOfDay } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { saveAvailability } from '../../src/modules/availability/saveAvailability.ts';
import { getClassSchedule } from '../../src/modules/bookings/classSchedule.ts';
import { confirmDemoLesson, getDemoClass, type DemoContext } from './demoLessons.ts';

const CLASS_TITLE = 'Bachata body movement';
const DANCER_NAMES = ['Maya Chen', 'Daniel Osei'];
const WINDOWS = [
  { startLocal: '11:00', endLocal: '12:00' },
  { startLocal: '17:30', endLocal: '18:30' },
  { startLocal: '20:00', endLocal: '21:00' },
  { startLocal: '22:30', endLocal: '23:30' },
];

/** Avoids an overlap with the lesson of `seedJoinableLesson`. */
const MIN_LEAD_TIME_MIN = 90;

/** Gives the demo instructor two lessons today: later ones if the day has room, otherwise earlier ones. */
export async function seedTodaysLessons(context: DemoContext, now: Date): Promise<void> {
  const { id: classId, instructorId: actorId } = getDemoClass(context, CLASS_TITLE);
  const { timeZone, rules } = await getClassSchedule(context.database, classId, { from: now, to: now });
  const { weekday, minuteOfDay } = toLocalDateTime(now, timeZone);
  const laterWindows = WINDOWS.filter(
    ({ startLocal }) => toMinuteOfDay(startLocal) >= minuteOfDay + MIN_LEAD_TIME_MIN,
  );
  const windows = [...laterWindows, ...WINDOWS].slice(0, DANCER_NAMES.length);

  // The class has no rule on some weekdays, so its rules are replaced while these lessons are requested.
  await saveAvailability(context, {
    actorId,
    classId,
    rules: windows.map((window) => ({ ...window, weekday })),
  });
  context.clock.freeze(addMs(now, -4 * DAY_MS));
  for (const dancerName of DANCER_NAMES) {
    await confirmDemoLesson(context, { dancerName, classTitle: CLASS_TITLE, minDayCount: 0 });
  }
  await saveAvailability(context, { actorId, classId, rules: [...rules] });
}
