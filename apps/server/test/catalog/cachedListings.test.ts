import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createIndexedClass, listClassTitles } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createPhoto } from '../support/photoFactories.ts';

const { server, dancer } = await startCatalogServer();

async function getOnlyListing() {
  const { items } = await getSuccessBody(dancer.get('/v1/classes'));
  return items[0];
}

/** Changes the cached title alone, so that a response shows whether it came from the cache. */
async function createMarkedListing() {
  await createIndexedClass(server, { title: 'Stored title' });
  await sql`update cached_listings set content = content::jsonb || '{"title": "Cached title"}'`.execute(
    server.database,
  );
}

test.each([
  ['2027-01-12T21:00:00.000Z', 'Cached title'],
  ['2027-01-12T21:00:00.001Z', 'Stored title'],
])('at %s, around 12 hours before its last cached slot, a listing has the %s', async (now, expectedTitle) => {
  await createMarkedListing();

  server.clock.freeze(now);

  expect(await listClassTitles(dancer)).toEqual([expectedTitle]);
});

test('ignores a listing that a release with other fields has cached', async () => {
  await createMarkedListing();

  await server.database.updateTable('cachedListings').set({ formatHash: 1 }).execute();

  expect(await listClassTitles(dancer)).toEqual(['Stored title']);
});

test('lists a class after a crash has emptied the cache', async () => {
  await createMarkedListing();

  await server.database.deleteFrom('cachedListings').execute();

  expect(await listClassTitles(dancer)).toEqual(['Stored title']);
});

// These tests write to the tables, since a route would also enqueue a refresh that rebuilds the listing.
describe('without a refresh', () => {
  test.each([
    ['classes', { description: 'Bring socks.' }, { description: 'Bring socks.' }],
    ['classes', { priceMinor: 100 }, { priceMinor: 100 }],
    ['users', { displayName: 'Ana Souza' }, { instructor: { displayName: 'Ana Souza' } }],
    ['instructors', { studioName: 'Studio 8' }, { instructor: { studioName: 'Studio 8' } }],
    ['instructors', { ratingSum: 9, ratingCount: 2 }, { instructor: { ratingAvg: 4.5 } }],
  ])('shows an update of %s to %o', async (table, changes, expectedFields) => {
    await createIndexedClass(server);

    await server.database.updateTable(table).set(changes).execute();

    expect(await getOnlyListing()).toMatchObject(expectedFields);
  });

  test('drops a photo that is deleted', async () => {
    const { instructor } = await createIndexedClass(server);
    const photo = await createPhoto(server, instructor);
    await getSuccessBody(instructor.patch('/v1/me', { photoId: photo.id }));
    await server.runJobs();
    await getOnlyListing();

    await server.database.deleteFrom('photos').execute();

    expect(await getOnlyListing()).toMatchObject({ instructor: { photoUrl: null } });
  });
});
