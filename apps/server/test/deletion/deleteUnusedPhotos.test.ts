import { expect, test } from 'vitest';
import { createClass } from '../support/bookingFactories.ts';
import { runJobsAt } from '../support/lifecycleFactories.ts';
import { createPhoto } from '../support/photoFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createInstructor } from '../support/userFactories.ts';

const NEXT_DAY = '2027-01-13T14:00:00.000Z';

const server = await startTestServer();

async function getStatusAfterJobs(photo, now) {
  await runJobsAt(server, now);
  return (await server.anonymous.get(photo.url)).status;
}

test.each([
  ['2027-01-13T13:59:59.999Z', 200],
  [NEXT_DAY, 404],
])('at %s, around a day after its upload, an unused photo answers %i', async (now, expectedStatus) => {
  const photo = await createPhoto(server, await createDancer(server));

  expect(await getStatusAfterJobs(photo, now)).toBe(expectedStatus);
});

test('counts the day from the latest upload of the same image', async () => {
  const dancer = await createDancer(server);
  await createPhoto(server, dancer);
  server.clock.advance(1);
  const photo = await createPhoto(server, dancer);

  expect(await getStatusAfterJobs(photo, NEXT_DAY)).toBe(200);
});

test('keeps a profile photo', async () => {
  const dancer = await createDancer(server);
  const photo = await createPhoto(server, dancer);
  await dancer.patch('/v1/me', { photoId: photo.id });

  expect(await getStatusAfterJobs(photo, NEXT_DAY)).toBe(200);
});

test('keeps a class cover', async () => {
  const instructor = await createInstructor(server);
  const photo = await createPhoto(server, instructor);
  await createClass(instructor, { coverPhotoId: photo.id });

  expect(await getStatusAfterJobs(photo, NEXT_DAY)).toBe(200);
});
