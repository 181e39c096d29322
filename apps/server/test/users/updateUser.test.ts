import { expect, test } from 'vitest';
import { createPhoto } from '../support/photoFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

test('changes only the given fields', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.patch('/v1/me', { displayName: ' Hanna\nMarie ' });

  expect(response.body).toMatchObject({
    displayName: 'Hanna Marie',
    roles: ['dancer'],
    timeZone: 'Europe/Berlin',
  });
});

test('ignores a field that the user cannot change', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.patch('/v1/me', { email: 'other@example.test' });

  expect(response.body.email).toBe(dancer.email);
});

test.each([
  { displayName: ' ' },
  { displayName: 'a\0' },
  { roles: [] },
  { roles: ['admin'] },
  { timeZone: 'Mars/Base' },
])('refuses %j', async (changes) => {
  const dancer = await createDancer(server);

  const response = await dancer.patch('/v1/me', changes);

  expect(response.body.error.code).toBe('validation_failed');
});

test('sets an uploaded photo', async () => {
  const dancer = await createDancer(server);
  const photo = await createPhoto(server, dancer);

  const response = await dancer.patch('/v1/me', { photoId: photo.id });

  expect(response.body.photoUrl).toBe(photo.url);
});

test('removes the photo', async () => {
  const dancer = await createDancer(server);
  await dancer.patch('/v1/me', { photoId: (await createPhoto(server, dancer)).id });

  const response = await dancer.patch('/v1/me', { photoId: null });

  expect(response.body.photoUrl).toBeNull();
});
