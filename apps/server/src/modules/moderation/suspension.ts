import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserSessions, publishSessionsEnded } from '../auth/sessions.ts';
import { updatePublished } from '../instructors/queries.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';
import { attemptBookingAction } from './paymentActions.ts';

async function setSuspendedAt(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  const user = await transaction
    .updateTable('users')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!user) throwNotFound('User', userId);
  await updatePublished(transaction, userId);
  await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: userId });
}

async function cancelUpcomingBookings(dependencies: Dependencies, input: OperatorInput): Promise<number> {
  const { database, clock } = dependencies;
  const bookings = await database
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.or({ dancerId: input.subjectId, instructorId: input.subjectId }))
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

export function restoreUser(dependencies: Dependencies, input: OperatorInput): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await setSuspendedAt(dependencies, transaction, input.subjectId, null);
    await insertAuditEntry(transaction, 'restoreUser', input, dependencies.clock.now());
  });
}
