import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { processDueRows } from './processDueRows.ts';
import { expireRequest } from './transitionBooking.ts';

export function expireRequests(dependencies: Dependencies): Promise<void> {
  const overdueRequests = dependencies.database
    .selectFrom('bookings')
    .select(['id', 'id as bookingId', 'expiresAt as dueAt'])
    .where('status', '=', sql.lit('requested'))
    .where('expiresAt', '<=', dependencies.clock.now());
  return processDueRows(dependencies, overdueRequests, ({ bookingId }) =>
    expireRequest(dependencies, bookingId),
  );
}
