import { addMs, HOUR_MS } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS, findNextOpenSlot, MIN_BOOKING_NOTICE_MS } from '@eightcount/domain/slots';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { listClassSchedules, type ClassSchedule } from '../bookings/classSchedule.ts';

/** How long "no open slot" stays valid, although the booking horizon advances. */
const NO_SLOT_VALIDITY_MS = HOUR_MS;

/** The schedule version of a class's instructor. The query must select from `classes`. */
export const currentScheduleVersion = sql<number>`coalesce((select version from schedule_versions where user_id = classes.instructor_id), 0)`;

export interface NextStart {
  schedule: ClassSchedule;
  startUtc: Date | null;
}

/**
 * Computes the start of each class's earliest open slot, stores it in `next_starts` and returns it by class id.
 * The caller has read each `scheduleVersion`, so a later change makes the stored row invalid rather than wrong.
 */
export async function updateNextStarts(
  database: Database,
  classes: { id: string; scheduleVersion: number }[],
  now: Date,
): Promise<Map<string, NextStart>> {
  const nextStarts = new Map<string, NextStart>();
  if (classes.length === 0) return nextStarts;

  const classIds = classes.map(({ id }) => id);
  const scope = { from: now, to: addMs(now, BOOKING_HORIZON_MS) };
  for (const schedule of await listClassSchedules(database, classIds, scope)) {
    const slot = findNextOpenSlot(schedule, now);
    nextStarts.set(schedule.id, { schedule, startUtc: slot ? new Date(slot.startMs) : null });
  }

  const rows = classes.map(({ id, scheduleVersion }) => {
    const start = nextStarts.get(id)?.startUtc;
    const expiry = start ? addMs(start, -MIN_BOOKING_NOTICE_MS) : addMs(now, NO_SLOT_VALIDITY_MS);
    return { id, version: scheduleVersion, start, expiry };
  });
  // Concurrent calls lock their rows in the same order.
  await sql`
    insert into next_starts (class_id, schedule_version, start_utc, computed_at, valid_until)
    select id, version, start, ${now}, expiry
    from json_to_recordset(${JSON.stringify(rows)}) as starts (id text, version integer, start timestamptz, expiry timestamptz)
    order by id
    on conflict (class_id) do update set (schedule_version, start_utc, computed_at, valid_until) =
      (excluded.schedule_version, excluded.start_utc, excluded.computed_at, excluded.valid_until)
  `.execute(database);
  return nextStarts;
}
