import type { Page } from '@eightcount/contracts/primitives';
import type { Review } from '@eightcount/contracts/reviews';
import { sql } from 'kysely';
import { pageByInstant, parsePagePosition } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadReviews } from './reviewResponses.ts';

type ListReviewsInput = { actorId: string; cursor?: string } & (
  { instructorId: string } | { classId: string }
);

/** The reviews of an instructor who is not published are listed only to that instructor. */
export async function listReviews(
  { database }: Dependencies,
  { actorId, cursor, ...subject }: ListReviewsInput,
): Promise<Page<Review>> {
  const [subjectColumn, subjectId] =
    'classId' in subject
      ? ['reviews.classId', subject.classId]
      : ['reviews.instructorId', subject.instructorId];
  const query = database
    .selectFrom('reviews')
    .where(sql.ref(subjectColumn), '=', subjectId)
    .where(
      sql<boolean>`(select published or user_id = ${actorId} from instructors where user_id = reviews.instructor_id)`,
    );

  const reviews = await loadReviews(
    pageByInstant(query, ['reviews.createdAt', 'reviews.id'], 'desc', parsePagePosition(cursor)),
  );
  return createPage(reviews, (review) => [review.createdAt, review.id]);
}
