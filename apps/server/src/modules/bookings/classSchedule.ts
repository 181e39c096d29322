import type { DanceClass } from '@eightcount/contracts/classes';
import type { Blackout, Schedule, TimeRange } from '@eightcount/domain/slots';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { DB } from '../../db/schema.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import { classRules } from '../availability/queries.ts';
import { isClassListed } from '../classes/queries.ts';

export interface ScheduleScope {
  from: Date;
  to: Date;
  /** The booking that is being rescheduled, which does not conflict with itself. */
  ignoredBookingId?: string;
}

type ScheduleQuery = ScheduleScope & { classIds: string[] };

export type ClassSchedule = Schedule &
  Pick<DanceClass, 'id' | 'instructorId' | 'title' | 'priceMinor' | 'currency'> & { isListed: boolean };

/** Covers any UTC offset, plus the longest lesson and buffer. */
const SCOPE_MARGIN = sql`interval '48 hours'`;

function getScopeBounds({
  from,
  to,
}: ScheduleScope | Placeholders<ScheduleScope>): [RawBuilder<Date>, RawBuilder<Date>] {
  return [sql`(${from}::timestamptz - ${SCOPE_MARGIN})`, sql`(${to}::timestamptz + ${SCOPE_MARGIN})`];
}

/** Selects a user's requested and confirmed bookings, in either role, around `scope`. */
export function selectBookedRanges(
  userId: RawBuilder<unknown> | string,
  scope: ScheduleScope | Placeholders<ScheduleScope>,
): RawBuilder<TimeRange[]> {
  const [start, end] = getScopeBounds(scope);
  return sql`(
    select coalesce(json_agg(json_build_object(
      'startMs', date_part('epoch', start_utc) * 1000, 'endMs', date_part('epoch', end_utc) * 1000
    )), '[]')
    from bookings
    where (bookings.instructor_id = ${userId} or bookings.dancer_id = ${userId})
      and bookings.status in ('requested', 'confirmed')
      and start_utc between ${start} and ${end}
      and bookings.id is distinct from ${scope.ignoredBookingId ?? null}
  )`;
}

/** Selects the classes' terms, and what determines their open slots within `scope`. */
export function selectClassSchedules(
  database: Database,
  scope: Placeholders<ScheduleScope>,
): SelectQueryBuilder<DB, 'classes' | 'instructors', ClassSchedule> {
  const [start, end] = getScopeBounds(scope);
  const blackouts = sql<Blackout[]>`(
    select coalesce(json_agg(json_build_object('date', date, 'startLocal', start_local, 'endLocal', end_local)), '[]')
    from blackouts
    where blackouts.instructor_id = classes.instructor_id
      and date between ${start}::date and ${end}::date
  )`;

  return database
    .selectFrom('classes')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .select([
      'classes.id',
      'classes.instructorId',
      'classes.title',
      'classes.priceMinor',
      'classes.currency',
      'classes.durationMin',
      'instructors.timeZone',
      'instructors.bufferMin',
      isClassListed.as('isListed'),
      classRules.as('rules'),
      blackouts.as('blackouts'),
      selectBookedRanges(sql.ref('classes.instructorId'), scope).as('bookedRanges'),
    ]);
}

const queryClassSchedules = precompileQuery((database, input: Placeholders<ScheduleQuery>) =>
  selectClassSchedules(database, input).where(isAnyOf('classes.id', input.classIds)),
);

export function listClassSchedules(
  database: Database,
  classIds: string[],
  scope: ScheduleScope,
): Promise<ClassSchedule[]> {
  return queryClassSchedules(database, { ...scope, classIds });
}

export async function getClassSchedule(
  database: Database,
  classId: string,
  scope: ScheduleScope,
): Promise<ClassSchedule> {
  const [schedule] = await listClassSchedules(database, [classId], scope);
  return schedule ?? throwNotFound('Class', classId);
}
