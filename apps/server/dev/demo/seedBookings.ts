import type { Booking } from '@eightcount/contracts/bookings';
import type { DanceClass } from '@eightcount/contracts/classes';
import { addDays } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/ApiError.ts';
import { confirmBooking } from '../../src/modules/bookings/confirmBooking.ts';
import { listClassSlots } from '../../src/modules/bookings/listClassSlots.ts';
import { requestBooking } from '../../src/modules/bookings/requestBooking.ts';
import type { DevDependencies } from '../devDependencies.ts';
import { createDemoUser } from './accounts.ts';
import { DEMO_DANCER_EMAIL } from './credentials.ts';

/** Requests the first slot, at least `minDayCount` days ahead, for which the dancer is free. */
async function requestFirstSlot(
  dependencies: DevDependencies,
  actorId: string,
  danceClass: DanceClass,
  minDayCount: number,
): Promise<Booking> {
  const from = addDays(toLocalDateTime(dependencies.clock.now(), 'UTC').date, minDayCount);
  const { id: classId, priceMinor: expectedPriceMinor, durationMin: expectedDurationMin } = danceClass;
  const slots = await listClassSlots(dependencies, { actorId, classId, from, to: addDays(from, 14) });

  for (const { startUtc } of slots.items) {
    try {
      return await requestBooking(dependencies, {
        actorId,
        classId,
        startUtc,
        expectedPriceMinor,
        expectedDurationMin,
        idempotencyKey: randomUUID(),
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'schedule_conflict')) throw error;
    }
  }
  throw new Error(`Class ${danceClass.title} has no open slot from ${from}`);
}

export async function seedBookings(dependencies: DevDependencies, classes: DanceClass[]): Promise<void> {
  const hannaId = await createDemoUser(
    dependencies,
    {
      email: DEMO_DANCER_EMAIL,
      displayName: 'Hanna Weber',
      timeZone: 'Europe/Berlin',
      avatarName: 'avatar-09',
    },
    'dancer',
  );
  const tomId = await createDemoUser(
    dependencies,
    { email: 'tom@eightcount.test', displayName: 'Tom Ellis', timeZone: 'Europe/London' },
    'dancer',
  );
  const demoBookings = [
    { dancerId: hannaId, title: 'Grooves and freestyle', minDayCount: 2, isConfirmed: true },
    { dancerId: hannaId, title: 'Salsa On2 from step one', minDayCount: 5, isConfirmed: true },
    { dancerId: hannaId, title: 'Tango walk and ochos', minDayCount: 9, isConfirmed: true },
    { dancerId: hannaId, title: 'Ballet barre at home', minDayCount: 11, isConfirmed: false },
    { dancerId: tomId, title: 'Salsa On2 from step one', minDayCount: 3, isConfirmed: false },
    { dancerId: tomId, title: 'Bachata body movement', minDayCount: 7, isConfirmed: false },
  ];

  for (const { dancerId, title, minDayCount, isConfirmed } of demoBookings) {
    const danceClass = classes.find((candidate) => candidate.title === title);
    if (!danceClass) throw new Error(`title ${title} is not a demo class`);
    const booking = await requestFirstSlot(dependencies, dancerId, danceClass, minDayCount);
    if (isConfirmed)
      await confirmBooking(dependencies, { actorId: booking.instructorId, bookingId: booking.id });
  }
}
