import type { SlotList } from '@eightcount/contracts/slots';
import type { LocalDate } from '@eightcount/domain/localDates';
import { listOpenSlots } from '@eightcount/domain/slots';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getClassSchedule } from './classSchedule.ts';

interface ListClassSlotsInput {
  actorId: string;
  classId: string;
  from: LocalDate;
  to: LocalDate;
}

export async function listClassSlots(
  { database, clock }: Dependencies,
  { actorId, classId, from, to }: ListClassSlotsInput,
): Promise<SlotList> {
  const schedule = await getClassSchedule(database, classId, { from: new Date(from), to: new Date(to) });
  if (!schedule.isListed && schedule.instructorId !== actorId) throwNotFound('Class', classId);

  const items = listOpenSlots(schedule, from, to, clock.now()).map(({ startMs, endMs }) => ({
    startUtc: new Date(startMs).toISOString(),
    endUtc: new Date(endMs).toISOString(),
  }));
  return { timeZone: schedule.timeZone, items };
}
