import type { Page } from '@eightcount/contracts/primitives';
import type { Review, ReviewListQuery } from '@eightcount/contracts/reviews';
import { pageByInstant, parsePagePosition } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadReviews } from './reviewResponses.ts';

/** The reviews of an instructor who is not published are listed only to that instructor. */
export async function listReviews(
  { database }: Dependencies,
  { actorId, instructorId, classId, cursor }: ReviewListQuery & { actorId: string; instructorId: string },
): Promise<Page<Review>> {
  const published = database.selectFrom('instructors').select('published').where('userId', '=', instructorId);
  let query = database.selectFrom('reviews').where('reviews.instructorId', '=', instructorId);
  if (actorId !== instructorId) query = query.where(published, '=', true);
  if (classId) query = query.where('reviews.classId', '=', classId);

  const reviews = await loadReviews(
    pageByInstant(query, ['reviews.createdAt', 'reviews.id'], 'desc', parsePagePosition(cursor)),
  );
  return createPage(reviews, (review) => [review.createdAt, review.id]);
}
