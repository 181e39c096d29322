import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { processDueRows } from './processDueRows.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { lockBooking } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';
import { closePendingReschedule, findPendingReschedule } from './rescheduleQueries.ts';

/** Rejects the booking's pending proposal if its deadline has passed. */
export async function expireOverdueReschedule(dependencies: Dependencies, bookingId: string): Promise<void> {
  const changedBooking = await dependencies.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const reschedule = await findPendingReschedule(transaction, bookingId);
    if (!reschedule || dependencies.clock.now() <= reschedule.deadline) return undefined;

    await closePendingReschedule(transaction, bookingId, 'rejected');
    await recordBookingEvent(dependencies, transaction, booking, {
      type: 'expireReschedule',
      actorRole: null,
      newStartUtc: reschedule.newStartUtc,
    });
    return booking;
  });
  if (changedBooking) await publishBookingChanged(dependencies.pubSub, changedBooking);
}

export function expireReschedules(dependencies: Dependencies): Promise<void> {
  const overdueReschedules = dependencies.database
    .selectFrom('reschedules')
    .select(['id', 'bookingId', 'deadline as dueAt'])
    .where('status', '=', sql.lit('pending'))
    .where('deadline', '<', dependencies.clock.now());
  return processDueRows(dependencies, overdueReschedules, ({ bookingId }) =>
    expireOverdueReschedule(dependencies, bookingId),
  );
}
