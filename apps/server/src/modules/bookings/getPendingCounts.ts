import type { PendingCounts } from '@eightcount/contracts/bookings';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { selectUserBookings } from './queries.ts';

export function getPendingCounts(
  { database, clock }: Dependencies,
  { actorId }: { actorId: string },
): Promise<PendingCounts> {
  return selectUserBookings(database, actorId)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('dancerId', '=', actorId).as('dancer'),
      fn.countAll<number>().filterWhere('instructorId', '=', actorId).as('instructor'),
    ])
    .where('status', '=', sql.lit('requested'))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow();
}
