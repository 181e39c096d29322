import { expect, test } from 'vitest';
import { createReviewedBooking, replyToReview } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

test('shows the reply to other users', async () => {
  const { instructor, review } = await createReviewedBooking(server);
  const reader = await createDancer(server);

  await replyToReview(instructor, review, 'Thank you, Hanna!');

  const response = await reader.get(`/v1/instructors/${instructor.id}/reviews`);
  expect(response.body.items).toEqual([{ ...review, reply: 'Thank you, Hanna!' }]);
});

test('refuses a second reply', async () => {
  const { instructor, review } = await createReviewedBooking(server);
  await replyToReview(instructor, review, 'Thank you, Hanna!');

  const response = await replyToReview(instructor, review, 'Thank you, Hanna!');

  expect(response.body.error.code).toBe('reply_exists');
});

test('refuses a blank reply', async () => {
  const { instructor, review } = await createReviewedBooking(server);

  const response = await replyToReview(instructor, review, ' ');

  expect(response.body.error.code).toBe('validation_failed');
});
