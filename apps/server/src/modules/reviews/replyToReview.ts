import type { Review } from '@eightcount/contracts/reviews';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishBookingChanged } from '../bookings/publishBookingChanged.ts';
import { getReviewAsParticipant } from './reviewResponses.ts';

interface ReplyInput {
  actorId: string;
  reviewId: string;
  text: string;
}

export async function replyToReview(
  { database, pubSub }: Dependencies,
  { actorId, reviewId, text }: ReplyInput,
): Promise<Review> {
  const review = await getReviewAsParticipant(database, reviewId, actorId);
  if (review.instructorId !== actorId) {
    throw new ApiError('forbidden', `Only the instructor can reply to review ${reviewId}`);
  }

  const { numUpdatedRows } = await database
    .updateTable('reviews')
    .set({ reply: text })
    .where('id', '=', reviewId)
    .where('reply', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError('reply_exists', `Review ${reviewId} already has a reply`);

  await publishBookingChanged(pubSub, { ...review, id: review.bookingId });
  return { ...review, reply: text };
}
