import { expect, test } from 'vitest';
import { createReviewedBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

function postReply(user, review, text = 'Thank you, Hanna!') {
  return user.post(`/v1/reviews/${review.id}/reply`, { text });
}

test('shows the reply to other users', async () => {
  const { instructor, review } = await createReviewedBooking(server);
  const reader = await createDancer(server);

  await postReply(instructor, review);

  const response = await reader.get(`/v1/instructors/${instructor.id}/reviews`);
  expect(response.body.items).toEqual([{ ...review, reply: 'Thank you, Hanna!' }]);
});

test('refuses a second reply', async () => {
  const { instructor, review } = await createReviewedBooking(server);
  await postReply(instructor, review);

  const response = await postReply(instructor, review);

  expect(response.body.error.code).toBe('reply_exists');
});

test('refuses a blank reply', async () => {
  const { instructor, review } = await createReviewedBooking(server);

  const response = await postReply(instructor, review, ' ');

  expect(response.body.error.code).toBe('validation_failed');
});

test('answers not_found to another instructor', async () => {
  const { review } = await createReviewedBooking(server);

  const response = await postReply(await createInstructor(server), review);

  expect(response.body.error.code).toBe('not_found');
});
