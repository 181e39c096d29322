import type { DanceClass } from '@eightcount/contracts/classes';
import { OPEN_BOOKING_STATUSES } from '@eightcount/domain/bookingTransitions';
import { addMs, DAY_MS, MINUTE_MS } from '@eightcount/domain/durations';
import { cancelBookingAsOperator } from '../../src/modules/bookings/operatorActions.ts';
import { listOwnedClasses } from '../../src/modules/classes/queries.ts';
import type { DevServer } from '../devServer.ts';
import { getDemoUserId } from './accounts.ts';
import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL } from './credentials.ts';
import { DEMO_DANCER_NAME } from './dancers.ts';
import { confirmDemoLesson } from './demoLessons.ts';

const CLASS_TITLE = 'Salsa On2 from step one';
const START_DELAY_MS = 5 * MINUTE_MS;

/** Books the class as of yesterday, in a slot far from the other demo bookings. Returns the booking's id. */
async function bookLesson(server: DevServer, dancerId: string, danceClass: DanceClass): Promise<string> {
  server.clock.advance(-DAY_MS);
  const booking = await confirmDemoLesson(
    { ...server, classes: [danceClass], dancerIdsByName: new Map([[DEMO_DANCER_NAME, dancerId]]) },
    { dancerName: DEMO_DANCER_NAME, classTitle: danceClass.title, minDayCount: 30 },
  );
  return booking.id;
}

/** Gives the two demo accounts a confirmed lesson that starts in five minutes. May leave the clock frozen. */
export async function seedJoinableLesson(server: DevServer): Promise<void> {
  const { database, clock, jobQueue } = server;
  const dancerId = await getDemoUserId(server, DEMO_DANCER_EMAIL);
  const instructorId = await getDemoUserId(server, DEMO_INSTRUCTOR_EMAIL);
  const classes = (await listOwnedClasses(database, instructorId)).filter(({ active }) => active);
  const danceClass = classes.find(({ title }) => title === CLASS_TITLE) ?? classes[0];
  if (!danceClass) throw new Error('The demo instructor has no active class');

  const startUtc = new Date(Math.floor(clock.now().getTime() / MINUTE_MS) * MINUTE_MS + START_DELAY_MS);
  const endUtc = addMs(startUtc, danceClass.durationMin * MINUTE_MS);
  const userIds = [dancerId, instructorId];
  const overlappingBookings = await database
    .selectFrom('bookings')
    .select(['id', 'classId', 'dancerId', 'status'])
    .where('status', 'in', OPEN_BOOKING_STATUSES)
    .where((eb) => eb.or([eb('dancerId', 'in', userIds), eb('instructorId', 'in', userIds)]))
    .where('startUtc', '<', endUtc)
    .where('endUtc', '>', startUtc)
    .execute();

  // A restart moves the lesson of the previous start instead of adding another.
  const previousLesson = overlappingBookings.find(
    (booking) =>
      booking.status === 'confirmed' && booking.classId === danceClass.id && booking.dancerId === dancerId,
  );
  for (const booking of overlappingBookings) {
    if (booking !== previousLesson) await cancelBookingAsOperator(server, booking.id);
  }
  const bookingId = previousLesson?.id ?? (await bookLesson(server, dancerId, danceClass));
  // No use case books at this notice, or outside the class's weekly hours.
  await database.updateTable('bookings').set({ startUtc, endUtc }).where('id', '=', bookingId).execute();
  await jobQueue.drain();
}
