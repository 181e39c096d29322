import type { SlotList } from '@eightcount/contracts/slots';
import type { LocalDate } from '@eightcount/domain/localDates';
import { listOpenSlots, type Schedule } from '@eightcount/domain/slots';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatInstant } from '../../formatInstant.ts';
import { getClassSchedule } from './classSchedule.ts';

/** Inclusive dates in the teaching zone. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function createSlotList(schedule: Schedule, { from, to }: DateRange, now: Date): SlotList {
  const items = listOpenSlots(schedule, from, to, now).map(({ startMs, endMs }) => ({
    startUtc: formatInstant(startMs),
    endUtc: formatInstant(endMs),
  }));
  return { timeZone: schedule.timeZone, items };
}

export async function listClassSlots(
  { database, clock }: Dependencies,
  { actorId, classId, from, to }: DateRange & { actorId: string; classId: string },
): Promise<SlotList> {
  const schedule = await getClassSchedule(database, classId, { from: new Date(from), to: new Date(to) });
  if (!schedule.isListed && schedule.instructorId !== actorId) throwNotFound('Class', classId);
  return createSlotList(schedule, { from, to }, clock.now());
}
