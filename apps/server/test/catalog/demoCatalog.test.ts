import { beforeAll, expect, test } from 'vitest';
import { DEMO_DANCER_EMAIL } from '../../dev/demo/credentials.ts';
import { seedDemoData } from '../../dev/demo/seedDemoData.ts';
import { getStyleCoverUrl } from '../../src/modules/catalog/pages/staticFiles.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { START_TIME } from '../support/startTime.ts';
import { startTestServer } from '../support/testServer.ts';

const SEED_TIMEOUT_MS = 120_000;

const server = await startTestServer();

beforeAll(async () => {
  server.clock.freeze(START_TIME);
  await seedDemoData(server);
}, SEED_TIMEOUT_MS);

async function listDemoClasses() {
  const dancer = await server.signIn(DEMO_DANCER_EMAIL);
  const firstPage = await getSuccessBody(dancer.get('/v1/classes'));
  const secondPage = await getSuccessBody(dancer.get(`/v1/classes?cursor=${firstPage.nextCursor}`));
  return [...firstPage.items, ...secondPage.items];
}

test('Browse opens on the demo instructor’s salsa class', async () => {
  const [listing] = await listDemoClasses();

  expect(listing.title).toBe('Salsa On2 from step one');
});

test('no two neighbouring cards share a cover', async () => {
  const coverUrls = (await listDemoClasses()).map((listing) => getStyleCoverUrl(listing.styleId));

  expect(coverUrls.filter((url, index) => url === coverUrls[index - 1])).toEqual([]);
});
