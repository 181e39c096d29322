import { addMs, HOUR_MS } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS, findNextOpenSlot, MIN_BOOKING_NOTICE_MS } from '@eightcount/domain/slots';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { isAnyOf } from '../../db/isAnyOf.ts';
import { listClassSchedules, type ClassSchedule } from '../bookings/classSchedule.ts';

/** How long "no open slot" stays valid, while the booking horizon moves on. */
const NO_SLOT_VALIDITY_MS = HOUR_MS;

/** The schedule version of a class's instructor. The query must select from `classes`. */
export const currentScheduleVersion = sql<number>`coalesce((select version from schedule_versions where user_id = classes.instructor_id), 0)`;

export interface NextStart {
  schedule: ClassSchedule;
  startUtc: Date | null;
}

/** Computes the start of each class's earliest open slot, stores it in `next_starts` and returns it by class id. */
export async function updateNextStarts(
  database: Database,
  classIds: string[],
  now: Date,
): Promise<Map<string, NextStart>> {
  if (classIds.length === 0) return new Map();

  // Read the versions first: a change after this query makes the stored rows invalid rather than wrong.
  const versions = await database
    .selectFrom('classes')
    .select(['id as classId', currentScheduleVersion.as('scheduleVersion')])
    .where(isAnyOf('id', classIds))
    // Concurrent calls lock their rows in the same order.
    .orderBy('id')
    .execute();
  const schedules = await listClassSchedules(database, classIds, {
    from: now,
    to: addMs(now, BOOKING_HORIZON_MS),
  });

  const nextStarts = new Map<string, NextStart>();
  for (const schedule of schedules) {
    const slot = findNextOpenSlot(schedule, now);
    nextStarts.set(schedule.id, { schedule, startUtc: slot ? new Date(slot.startMs) : null });
  }

  const rows = versions.map((version) => {
    const startUtc = nextStarts.get(version.classId)?.startUtc;
    const validUntil = startUtc ? addMs(startUtc, -MIN_BOOKING_NOTICE_MS) : addMs(now, NO_SLOT_VALIDITY_MS);
    return { ...version, startUtc, computedAt: now, validUntil };
  });
  await database
    .insertInto('nextStarts')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('classId').doUpdateSet((eb) => ({
        startUtc: eb.ref('excluded.startUtc'),
        scheduleVersion: eb.ref('excluded.scheduleVersion'),
        computedAt: eb.ref('excluded.computedAt'),
        validUntil: eb.ref('excluded.validUntil'),
      })),
    )
    .execute();
  return nextStarts;
}
