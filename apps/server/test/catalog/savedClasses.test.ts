import { expect, test } from 'vitest';
import { createIndexedClass, createIndexedClasses } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createDancer, createInstructor } from '../support/userFactories.ts';

const { server, dancer } = await startCatalogServer();

function saveClass(danceClass) {
  return dancer.put(`/v1/me/saved-classes/${danceClass.id}`);
}

async function createSavedClass(title = 'Shines') {
  const fixture = await createIndexedClass(server, { title });
  await getSuccessBody(saveClass(fixture.danceClass));
  return fixture;
}

async function listSavedTitles(user) {
  const { items } = await getSuccessBody(user.get('/v1/me/saved-classes'));
  return items.map((listing) => listing.title);
}

test('lists the last saved class first', async () => {
  await createSavedClass('Shines');
  server.clock.advance(1000);
  await createSavedClass('Ochos');

  expect(await listSavedTitles(dancer)).toEqual(['Ochos', 'Shines']);
});

test('lists the ids of the saved classes', async () => {
  const { danceClass } = await createSavedClass();

  expect((await dancer.get('/v1/me/saved-class-ids')).body.items).toEqual([danceClass.id]);
});

test('accepts saving a class twice', async () => {
  const { danceClass } = await createSavedClass();

  expect((await saveClass(danceClass)).status).toBe(204);
});

test('removes a saved class', async () => {
  const { danceClass } = await createSavedClass();

  await dancer.delete(`/v1/me/saved-classes/${danceClass.id}`);

  expect(await listSavedTitles(dancer)).toEqual([]);
});

test('omits a saved class that is no longer listed', async () => {
  const { instructor, danceClass } = await createSavedClass();

  await instructor.patch(`/v1/classes/${danceClass.id}`, { active: false });

  expect((await dancer.get('/v1/me/saved-class-ids')).body.items).toEqual([]);
});

test('does not list another user’s saved classes', async () => {
  await createSavedClass();

  expect(await listSavedTitles(await createDancer(server))).toEqual([]);
});

test('refuses to save a class that is not listed', async () => {
  const { danceClass } = await createIndexedClass(server, { active: false });

  expect((await saveClass(danceClass)).status).toBe(404);
});

test('puts the 21st saved class on a second page', async () => {
  const classes = await createIndexedClasses(server, await createInstructor(server), 21);
  await Promise.all(classes.map(saveClass));
  const { nextCursor } = await getSuccessBody(dancer.get('/v1/me/saved-classes'));

  const response = await dancer.get(`/v1/me/saved-classes?cursor=${nextCursor}`);

  expect(response.body.items).toHaveLength(1);
});
