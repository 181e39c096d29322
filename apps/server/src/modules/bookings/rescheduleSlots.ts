import type { Schedule } from '@eightcount/domain/slots';
import { ApiError } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { assertSlotOpen } from './assertSlotOpen.ts';
import { getClassSchedule, selectBookedRanges } from './classSchedule.ts';
import { getDurationMin, type BookingRow } from './queries.ts';

/** Returns the schedule of the booking's class, listed or not, with the booking's own duration and without the booking. */
export async function getBookingSchedule(
  database: Database,
  booking: BookingRow,
  from: Date,
  to: Date,
): Promise<Schedule> {
  const schedule = await getClassSchedule(database, booking.classId, {
    from,
    to,
    ignoredBookingId: booking.id,
  });
  return { ...schedule, durationMin: getDurationMin(booking) };
}

export async function assertRescheduleSlotOpen(
  transaction: Transaction,
  booking: BookingRow,
  newStartUtc: Date,
  now: Date,
): Promise<void> {
  if (newStartUtc.getTime() === booking.startUtc.getTime()) {
    throw new ApiError('slot_unavailable', `newStartUtc ${newStartUtc.toISOString()} is the current start`);
  }

  const schedule = await getBookingSchedule(transaction, booking, newStartUtc, newStartUtc);
  const scope = { from: newStartUtc, to: newStartUtc, ignoredBookingId: booking.id };
  const { dancerRanges } = await transaction
    .selectNoFrom(selectBookedRanges(booking.dancerId, scope).as('dancerRanges'))
    .executeTakeFirstOrThrow();
  assertSlotOpen(schedule, dancerRanges, newStartUtc, now);
}
