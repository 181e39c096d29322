import { COMPLETION_DELAY_MS } from '@eightcount/domain/bookingDeadlines';
import { addMs } from '@eightcount/domain/durations';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { processDueRows } from './processDueRows.ts';
import { transitionAsSystem } from './transitionBooking.ts';

export function completeBookings(dependencies: Dependencies): Promise<void> {
  const endedLessons = dependencies.database
    .selectFrom('bookings')
    .select(['id', 'id as bookingId', 'endUtc as dueAt'])
    .where('status', '=', sql.lit('confirmed'))
    .where('endUtc', '<=', addMs(dependencies.clock.now(), -COMPLETION_DELAY_MS));
  return processDueRows(dependencies, endedLessons, ({ bookingId }) =>
    transitionAsSystem(dependencies, bookingId, 'complete', () => null),
  );
}
