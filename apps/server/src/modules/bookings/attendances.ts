import type { Attendance } from '@eightcount/domain/attendance';
import type { Role } from '@eightcount/domain/roles';
import type { Database, Transaction } from '../../db/database.ts';

export function listAttendances(database: Database, bookingId: string): Promise<Attendance[]> {
  return database
    .selectFrom('attendances')
    .select(['role', 'joinedAt', 'leftAt'])
    .where('bookingId', '=', bookingId)
    .orderBy('joinedAt')
    .execute();
}

/** Ends the party's open attendance, if any, and starts another. Returns its id. Lock the booking first. */
export async function startAttendance(
  transaction: Transaction,
  { bookingId, role }: { bookingId: string; role: Role },
  now: Date,
): Promise<string> {
  await transaction
    .updateTable('attendances')
    .set({ leftAt: now })
    .where('bookingId', '=', bookingId)
    .where('role', '=', role)
    .where('leftAt', 'is', null)
    .execute();
  const { id } = await transaction
    .insertInto('attendances')
    .values({ bookingId, role, joinedAt: now, lastSeenAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Does nothing if the attendance has ended. */
export async function updateOpenAttendance(
  database: Database,
  attendanceId: string,
  changes: { lastSeenAt: Date } | { leftAt: Date },
): Promise<void> {
  await database
    .updateTable('attendances')
    .set(changes)
    .where('id', '=', attendanceId)
    .where('leftAt', 'is', null)
    .execute();
}

/** Ends each open attendance last seen before `cutoff`, at that time. Returns their booking ids. */
export async function endAttendancesSeenBefore(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await database
    .updateTable('attendances')
    .set((eb) => ({ leftAt: eb.ref('lastSeenAt') }))
    .where('leftAt', 'is', null)
    .where('lastSeenAt', '<', cutoff)
    .returning('bookingId')
    .execute();
  return rows.map((row) => row.bookingId);
}
