import type { Booking } from '@eightcount/contracts/bookings';
import type { DanceClass } from '@eightcount/contracts/classes';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@eightcount/domain/durations';
import { addDays } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { JobQueue } from '../../src/jobs/jobQueue.ts';
import { cancelBooking } from '../../src/modules/bookings/cancelBooking.ts';
import { declineBooking } from '../../src/modules/bookings/declineBooking.ts';
import { expireRequests } from '../../src/modules/bookings/expireRequests.ts';
import { listRescheduleSlots } from '../../src/modules/bookings/listRescheduleSlots.ts';
import { proposeReschedule } from '../../src/modules/bookings/proposeReschedule.ts';
import type { DevDependencies } from '../devDependencies.ts';
import { createDemoUser } from './accounts.ts';
import { DEMO_DANCER_NAME, DEMO_DANCERS } from './dancers.ts';
import {
  ANSWER_DELAY_MS,
  claimFirstSlot,
  confirmDemoLesson,
  requestDemoLesson,
  SEARCH_DAY_COUNT,
  toBookingInput,
  type DemoContext,
} from './demoLessons.ts';
import { seedPastLessons } from './seedPastLessons.ts';
import { seedTodaysLessons } from './seedTodaysLessons.ts';

const DEMO_DANCER = { dancerName: DEMO_DANCER_NAME };

/** Gives the demo dancer an expired, a declined and a cancelled booking. */
async function seedEndedBookings(context: DemoContext, now: Date): Promise<void> {
  function requestDaysAgo(classTitle: string, daysAgo: number): Promise<Booking> {
    context.clock.freeze(addMs(now, -daysAgo * DAY_MS));
    return requestDemoLesson(context, { ...DEMO_DANCER, classTitle, minDayCount: 4 });
  }

  const expiredBooking = await requestDaysAgo('Tap time steps', 38);
  context.clock.freeze(expiredBooking.expiresAt);
  await expireRequests(context);

  const declinedBooking = await requestDaysAgo('Flamenco footwork', 24);
  context.clock.advance(ANSWER_DELAY_MS);
  await declineBooking(context, toBookingInput(declinedBooking, 'instructor'));

  context.clock.freeze(addMs(now, -15 * DAY_MS));
  const cancelledBooking = await confirmDemoLesson(context, {
    ...DEMO_DANCER,
    classTitle: 'Afrobeats foundations',
    minDayCount: 4,
  });
  context.clock.advance(DAY_MS);
  await cancelBooking(context, {
    ...toBookingInput(cancelledBooking, 'dancer'),
    expectedRefundMinor: cancelledBooking.priceMinor,
  });
}

async function proposeLaterDay(context: DemoContext, booking: Booking): Promise<void> {
  const input = toBookingInput(booking, 'instructor');
  const from = addDays(toLocalDateTime(new Date(booking.startUtc), booking.instructorTimeZone).date, 1);
  const slots = await listRescheduleSlots(context, { ...input, from, to: addDays(from, SEARCH_DAY_COUNT) });
  await claimFirstSlot(slots, (newStartUtc) => proposeReschedule(context, { ...input, newStartUtc }));
}

/** Gives the demo dancer three confirmed lessons, the last with a pending proposal. */
async function seedUpcomingLessons(context: DemoContext, now: Date): Promise<void> {
  context.clock.freeze(addMs(now, -5 * HOUR_MS));
  await confirmDemoLesson(context, { ...DEMO_DANCER, classTitle: 'Grooves and freestyle', minDayCount: 2 });
  await confirmDemoLesson(context, {
    ...DEMO_DANCER,
    classTitle: 'Salsa On2 from step one',
    minDayCount: 5,
    dancerNote: 'I’d love to start on the cross-body lead.',
  });
  const booking = await confirmDemoLesson(context, {
    ...DEMO_DANCER,
    classTitle: 'Tango walk and ochos',
    minDayCount: 9,
  });
  context.clock.advance(2 * HOUR_MS);
  await proposeLaterDay(context, booking);
}

/** Creates one request by the demo dancer, and two for the demo instructor, of which one expires soon. */
async function seedPendingRequests(context: DemoContext, now: Date): Promise<void> {
  context.clock.freeze(addMs(now, -(66 * HOUR_MS + 48 * MINUTE_MS)));
  await requestDemoLesson(context, {
    dancerName: 'Tom Ellis',
    classTitle: 'Salsa On2 from step one',
    minDayCount: 7,
    dancerNote: 'I lose the beat whenever the song speeds up. Can we work on that?',
  });
  context.clock.freeze(addMs(now, -2 * HOUR_MS));
  await requestDemoLesson(context, {
    dancerName: 'Inês Duarte',
    classTitle: 'Bachata body movement',
    minDayCount: 7,
  });
  await requestDemoLesson(context, { ...DEMO_DANCER, classTitle: 'Ballet barre at home', minDayCount: 11 });
}

/** Delivering months of past notifications would only slow the start. */
function omitNotifications(jobQueue: JobQueue): JobQueue {
  return {
    ...jobQueue,
    async enqueue(transaction, name, payload) {
      if (name === 'refreshCatalog') await jobQueue.enqueue(transaction, name, payload);
    },
  };
}

/** Creates the demo dancers at the clock's time, and their bookings from then to `now`. Moves the clock. */
export async function seedBookings(
  dependencies: DevDependencies,
  classes: DanceClass[],
  now: Date,
): Promise<void> {
  const dancerIdsByName = new Map<string, string>();
  for (const dancer of DEMO_DANCERS) {
    dancerIdsByName.set(dancer.displayName, await createDemoUser(dependencies, dancer, 'dancer'));
  }

  const context = {
    ...dependencies,
    jobQueue: omitNotifications(dependencies.jobQueue),
    classes,
    dancerIdsByName,
  };
  await seedPastLessons(context, now);
  await seedEndedBookings(context, now);
  await seedTodaysLessons(context, now);
  await seedUpcomingLessons(context, now);
  await seedPendingRequests(context, now);
}
