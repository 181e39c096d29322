import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserSessions, publishSessionsEnded } from '../auth/sessions.ts';
import { selectUserBookings } from '../bookings/queries.ts';
import { attemptBookingAction } from './attemptBookingAction.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';
import { setSuspendedAt } from './setSuspendedAt.ts';

async function cancelUpcomingBookings(dependencies: Dependencies, input: OperatorInput): Promise<number> {
  const { database, clock } = dependencies;
  const bookings = await selectUserBookings(database, input.subjectId)
    .select('id')
    .where((eb) =>
      eb.or([eb('status', '=', 'requested'), eb('status', '=', 'confirmed').and('endUtc', '>', clock.now())]),
    )
    .orderBy('startUtc')
    .execute();

  const failedIds: string[] = [];
  for (const { id } of bookings) {
    const isApplied = await attemptBookingAction(dependencies, 'cancelBooking', { ...input, subjectId: id });
    if (!isApplied) failedIds.push(id);
  }
  if (failedIds.length > 0) {
    throw new ApiError(
      'payment_failed',
      `The user is suspended, but a gateway call failed for bookings ${failedIds.join(', ')}`,
    );
  }
  return bookings.length;
}

/** Ends the user's sessions, unlists their classes, and returns the number of bookings cancelled. Safe to repeat. */
export async function suspendUser(dependencies: Dependencies, input: OperatorInput): Promise<number> {
  const { database, clock, pubSub } = dependencies;
  const endedSessionIds = await database.transaction().execute(async (transaction) => {
    await setSuspendedAt(dependencies, transaction, input.subjectId, clock.now());
    await insertAuditEntry(transaction, 'suspendUser', input, clock.now());
    return deleteUserSessions(transaction, input.subjectId);
  });
  await publishSessionsEnded(pubSub, endedSessionIds);
  return cancelUpcomingBookings(dependencies, input);
}
