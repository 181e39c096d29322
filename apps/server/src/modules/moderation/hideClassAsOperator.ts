import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockUsers } from '../users/queries.ts';
import { insertAuditEntry, type OperatorInput } from './auditLog.ts';

/** Unlists a class. Its bookings stay. */
export function hideClassAsOperator(
  { database, clock, jobQueue }: Dependencies,
  input: OperatorInput,
): Promise<void> {
  const { subjectId: classId } = input;
  return database.transaction().execute(async (transaction) => {
    const danceClass = await transaction
      .selectFrom('classes')
      .select('instructorId')
      .where('id', '=', classId)
      .executeTakeFirst();
    const { instructorId } = danceClass ?? throwNotFound('Class', classId);

    await lockUsers(transaction, [instructorId]);
    await transaction
      .updateTable('classes')
      .set({ hiddenAt: clock.now() })
      .where('id', '=', classId)
      .execute();
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId });
    await insertAuditEntry(transaction, 'hideClass', input, clock.now());
  });
}
