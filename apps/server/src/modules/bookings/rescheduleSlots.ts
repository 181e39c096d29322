import type { SlotList } from '@eightcount/contracts/slots';
import type { Schedule } from '@eightcount/domain/slots';
import { ApiError } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingAsParticipant, type BookingInput } from './access.ts';
import { assertSlotOpen } from './assertSlotOpen.ts';
import { getClassSchedule, selectBookedRanges } from './classSchedule.ts';
import { createSlotList, type DateRange } from './listClassSlots.ts';
import { getDurationMin, type BookingRow } from './queries.ts';

/** Returns the schedule of the booking's class, listed or not, with the booking's own duration and without the booking. */
async function getBookingSchedule(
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

export async function listRescheduleSlots(
  { database, clock }: Dependencies,
  input: BookingInput & DateRange,
): Promise<SlotList> {
  const { booking } = await getBookingAsParticipant(database, input);
  const schedule = await getBookingSchedule(database, booking, new Date(input.from), new Date(input.to));
  if (booking.status !== 'confirmed') return { timeZone: schedule.timeZone, items: [] };

  const { timeZone, items } = createSlotList(schedule, input, clock.now());
  const currentStartUtc = booking.startUtc.toISOString();
  return { timeZone, items: items.filter((slot) => slot.startUtc !== currentStartUtc) };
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
