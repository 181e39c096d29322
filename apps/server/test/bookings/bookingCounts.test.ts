import { expect, test } from 'vitest';
import {
  createClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { createDailyLessons, runJobsAt } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

test('counts the pending requests in each role', async () => {
  const { instructor, dancer, danceClass } = await createConfirmedBooking(server);
  await requestSlot(dancer, danceClass, { startUtc: '2027-01-19T23:00:00Z' });
  await requestSlot(dancer, danceClass, { startUtc: '2027-01-20T23:00:00Z' });
  await requestSlot(instructor, await createClass(await createInstructor(server)), {
    startUtc: '2027-01-21T23:00:00Z',
  });

  const response = await instructor.get('/v1/me/pending-counts');

  expect(response.body).toEqual({ dancer: 1, instructor: 2 });
});

test('does not count an overdue request as pending', async () => {
  const { instructor } = await createRequestedBooking(server);
  server.clock.freeze('2027-01-15T14:00:00Z');

  const response = await instructor.get('/v1/me/pending-counts');

  expect(response.body).toEqual({ dancer: 0, instructor: 0 });
});

test.each([
  ['dancer', { lessonCount: 2, styleCount: 1 }],
  ['instructor', { lessonCount: 0, styleCount: 0 }],
])('summarizes a dancer’s completed lessons in the role of %s', async (role, expectedSummary) => {
  const { dancer } = await createDailyLessons(server, 3);
  await runJobsAt(server, '2027-02-02T12:00:00Z');

  const response = await dancer.get(`/v1/me/lesson-summary?role=${role}`);

  expect(response.body).toEqual(expectedSummary);
});
