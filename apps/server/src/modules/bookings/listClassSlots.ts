import type { SlotList, SlotListQuery } from '@eightcount/contracts/slots';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getClassSchedule } from './classSchedule.ts';
import { createSlotList } from './createSlotList.ts';

export async function listClassSlots(
  { database, clock }: Dependencies,
  { actorId, classId, from, to }: SlotListQuery & { actorId: string; classId: string },
): Promise<SlotList> {
  const schedule = await getClassSchedule(database, classId, { from: new Date(from), to: new Date(to) });
  if (!schedule.isListed && schedule.instructorId !== actorId) throwNotFound('Class', classId);
  return createSlotList(schedule, { from, to }, clock.now());
}
