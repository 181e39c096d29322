import type { SlotList, SlotListQuery } from '@eightcount/contracts/slots';
import { listOpenSlots, type Schedule } from '@eightcount/domain/slots';
import { formatInstant } from '../../formatInstant.ts';

export function createSlotList(schedule: Schedule, { from, to }: SlotListQuery, now: Date): SlotList {
  const items = listOpenSlots(schedule, from, to, now).map(({ startMs, endMs }) => ({
    startUtc: formatInstant(startMs),
    endUtc: formatInstant(endMs),
  }));
  return { timeZone: schedule.timeZone, items };
}
