import type { Review } from '@eightcount/contracts/reviews';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingAsParticipant, type BookingInput } from '../bookings/access.ts';
import { loadReviews } from './reviewResponses.ts';

export async function getBookingReview(
  { database }: Dependencies,
  input: BookingInput,
): Promise<{ review: Review | null }> {
  const { booking } = await getBookingAsParticipant(database, input);
  const [review] = await loadReviews(
    database.selectFrom('reviews').where('reviews.bookingId', '=', booking.id),
  );
  return { review: review ?? null };
}
