import type { Database } from '../../db/database.ts';
import { selectUserBookings } from '../bookings/queries.ts';

/** Returns what the operator needs to answer a support request: the user and their `limit` latest bookings. */
export async function getUserOverview(database: Database, userId: string, limit: number): Promise<object> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'displayName', 'roles', 'createdAt', 'suspendedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const bookings = await selectUserBookings(database, userId)
    .select(['id', 'classTitle', 'dancerId', 'instructorId', 'startUtc', 'status', 'paymentStatus'])
    .orderBy('startUtc', 'desc')
    .limit(limit)
    .execute();
  return { ...user, bookings };
}
