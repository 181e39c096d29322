import { expect, test } from 'vitest';
import { hideReview } from '../../src/modules/reviews/hideReview.ts';
import { createReviewedBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function hideReviewInTransaction(review) {
  return server.database.transaction().execute((transaction) => hideReview(server, transaction, review.id));
}

test('removes the review from the list', async () => {
  const { instructor, dancer, review } = await createReviewedBooking(server);

  await hideReviewInTransaction(review);

  const response = await dancer.get(`/v1/instructors/${instructor.id}/reviews`);
  expect(response.body.items).toEqual([]);
});

test('subtracts the review from the rating once', async () => {
  const { instructor, review } = await createReviewedBooking(server);

  await Promise.all([hideReviewInTransaction(review), hideReviewInTransaction(review)]);

  const response = await instructor.get('/v1/me/instructor');
  expect(response.body.profile).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test('refuses an unknown review', async () => {
  await expect(hideReviewInTransaction({ id: 'unknown' })).rejects.toMatchObject({ code: 'not_found' });
});
