import type { Review } from '@eightcount/contracts/reviews';
import type { SelectQueryBuilder } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/schema.ts';
import { getPhotoUrl } from '../users/photos.ts';

/** Runs `query` with the joins that the API's form of a review needs. Hidden reviews are left out. */
export async function loadReviews(query: SelectQueryBuilder<DB, 'reviews', object>): Promise<Review[]> {
  const rows = await query
    .innerJoin('bookings', 'bookings.id', 'reviews.bookingId')
    .innerJoin('users as dancer', 'dancer.id', 'reviews.dancerId')
    .innerJoin('users as instructor', 'instructor.id', 'reviews.instructorId')
    .selectAll('reviews')
    .select([
      'bookings.classTitle',
      'dancer.displayName as dancerName',
      'dancer.photoId as dancerPhotoId',
      'instructor.displayName as instructorName',
      'instructor.photoId as instructorPhotoId',
    ])
    .where('reviews.hiddenAt', 'is', null)
    .execute();

  return rows.map((row) => ({
    id: row.id,
    bookingId: row.bookingId,
    classId: row.classId,
    classTitle: row.classTitle,
    dancerId: row.dancerId,
    instructorId: row.instructorId,
    dancer: { id: row.dancerId, displayName: row.dancerName, photoUrl: getPhotoUrl(row.dancerPhotoId) },
    instructor: {
      id: row.instructorId,
      displayName: row.instructorName,
      photoUrl: getPhotoUrl(row.instructorPhotoId),
    },
    stars: row.stars,
    text: row.text,
    reply: row.reply,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Throws `not_found` unless `actorId` wrote or received the review. */
export async function getReviewAsParticipant(
  database: Database,
  reviewId: string,
  actorId: string,
): Promise<Review> {
  const [review] = await loadReviews(
    database
      .selectFrom('reviews')
      .where('reviews.id', '=', reviewId)
      .where((eb) => eb.or({ 'reviews.dancerId': actorId, 'reviews.instructorId': actorId })),
  );
  return review ?? throwNotFound('Review', reviewId);
}
