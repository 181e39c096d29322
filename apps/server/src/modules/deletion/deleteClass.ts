import type { ClassDeletion } from '@eightcount/contracts/classes';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { replaceRules } from '../availability/queries.ts';
import { getOwnedClass } from '../classes/queries.ts';
import { lockUsers } from '../users/queries.ts';

async function hasUpcomingBookings(
  transaction: Transaction,
  instructorId: string,
  classId: string,
  now: Date,
): Promise<boolean> {
  const booking = await transaction
    .selectFrom('bookings')
    .select('id')
    // Bookings are indexed by instructor, not by class.
    .where('instructorId', '=', instructorId)
    .where('classId', '=', classId)
    .where((eb) =>
      eb.or([
        eb('status', '=', 'requested').and('expiresAt', '>', now),
        eb('status', '=', 'confirmed').and('endUtc', '>', now),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return booking !== undefined;
}

/** Deletes a class, or only deactivates it if it has a pending request or a lesson that has not ended. */
export function deleteClass(
  { database, clock, jobQueue }: Dependencies,
  { actorId, classId }: { actorId: string; classId: string },
): Promise<ClassDeletion> {
  return database.transaction().execute(async (transaction) => {
    // A request takes the same lock, so none is inserted between the check and the deletion.
    await lockUsers(transaction, [actorId]);
    const danceClass = await getOwnedClass(transaction, classId, actorId);
    const now = clock.now();
    const isDeleted = !(await hasUpcomingBookings(transaction, actorId, classId, now));

    await transaction
      .updateTable('classes')
      .set({ active: false, deletedAt: isDeleted ? now : null })
      .where('id', '=', classId)
      .execute();
    if (isDeleted) await replaceRules(transaction, classId, []);
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    return { ...danceClass, active: false, isDeleted };
  });
}
