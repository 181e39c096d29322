import { addMs } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_ENTRY_AGE_MS } from './refreshSchedule.ts';

const MAX_REFRESH_COUNT_PER_CHECK = 2000;

export function enqueueDueRefreshes({ database, clock, jobQueue }: Dependencies): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const dueInstructorIds = transaction
      .selectFrom('catalogRefreshes')
      .select('instructorId')
      .where('dueAt', '<=', clock.now())
      .orderBy('dueAt')
      .limit(MAX_REFRESH_COUNT_PER_CHECK)
      .forUpdate()
      .skipLocked();
    // The new due time applies only if every retry of the job fails.
    const payloads = await transaction
      .updateTable('catalogRefreshes')
      .set({ dueAt: addMs(clock.now(), MAX_ENTRY_AGE_MS) })
      .where('instructorId', 'in', dueInstructorIds)
      .returning('instructorId')
      .execute();
    for (const payload of payloads) await jobQueue.enqueue(transaction, 'refreshCatalog', payload);
  });
}
