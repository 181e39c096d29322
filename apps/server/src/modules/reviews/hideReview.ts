import { throwNotFound } from '../../ApiError.ts';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { updateRatingTotals } from './updateRatingTotals.ts';

/** Removes a review from every list and from the instructor's rating. Does nothing if it is already hidden. */
export async function hideReview(
  { clock, jobQueue }: Dependencies,
  transaction: Transaction,
  reviewId: string,
): Promise<void> {
  const review = await transaction
    .selectFrom('reviews')
    .select(['instructorId', 'stars', 'hiddenAt'])
    .where('id', '=', reviewId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const { instructorId, stars, hiddenAt } = review ?? throwNotFound('Review', reviewId);
  if (hiddenAt) return;

  await transaction
    .updateTable('reviews')
    .set({ hiddenAt: clock.now() })
    .where('id', '=', reviewId)
    .execute();
  await updateRatingTotals(jobQueue, transaction, instructorId, { sumDelta: -stars, countDelta: -1 });
}
