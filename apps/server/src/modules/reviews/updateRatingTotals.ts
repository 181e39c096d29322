import type { Transaction } from '../../db/database.ts';
import type { JobQueue } from '../../jobs/jobQueue.ts';

/** Adds the deltas to the instructor's rating totals, which the catalog's ranking reads. */
export async function updateRatingTotals(
  jobQueue: JobQueue,
  transaction: Transaction,
  instructorId: string,
  { sumDelta, countDelta }: { sumDelta: number; countDelta: number },
): Promise<void> {
  await transaction
    .updateTable('instructors')
    .set((eb) => ({
      ratingSum: eb('ratingSum', '+', sumDelta),
      ratingCount: eb('ratingCount', '+', countDelta),
    }))
    .where('userId', '=', instructorId)
    .execute();
  await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId });
}
