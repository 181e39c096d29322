import type { SlotList, SlotListQuery } from '@eightcount/contracts/slots';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingAsParticipant, type BookingInput } from './access.ts';
import { createSlotList } from './createSlotList.ts';
import { getBookingSchedule } from './rescheduleSlots.ts';

export async function listRescheduleSlots(
  { database, clock }: Dependencies,
  input: BookingInput & SlotListQuery,
): Promise<SlotList> {
  const { booking } = await getBookingAsParticipant(database, input);
  const schedule = await getBookingSchedule(database, booking, new Date(input.from), new Date(input.to));
  if (booking.status !== 'confirmed') return { timeZone: schedule.timeZone, items: [] };

  const { timeZone, items } = createSlotList(schedule, input, clock.now());
  const currentStartUtc = booking.startUtc.toISOString();
  return { timeZone, items: items.filter((slot) => slot.startUtc !== currentStartUtc) };
}
