import { expect, test } from 'vitest';
import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL } from '../../dev/demo/credentials.ts';
import { getStyleCoverUrl } from '../../src/modules/catalog/pages/staticFiles.ts';
import { verifyLedger } from '../../src/modules/payments/verifyLedger.ts';
import { startDemoServer } from '../support/demoServer.ts';
import { getSuccessBody } from '../support/httpClient.ts';

const server = await startDemoServer();

async function listDancerBookings() {
  const dancer = await server.signIn(DEMO_DANCER_EMAIL);
  const pages = await Promise.all(
    ['pending', 'upcoming', 'past'].map((view) =>
      getSuccessBody(dancer.get(`/v1/bookings?role=dancer&view=${view}`)),
    ),
  );
  return pages.flatMap((page) => page.items);
}

test('gives the demo dancer a booking in each status', async () => {
  const bookings = await listDancerBookings();

  expect(new Set(bookings.map((booking) => booking.status))).toEqual(
    new Set(['requested', 'confirmed', 'declined', 'expired', 'cancelled', 'completed']),
  );
});

test('leaves the demo dancer one lesson to review', async () => {
  const bookings = await listDancerBookings();

  expect(bookings.filter(({ status, hasReview }) => status === 'completed' && !hasReview)).toHaveLength(1);
});

test('leaves the demo dancer one proposal to answer', async () => {
  const bookings = await listDancerBookings();

  expect(bookings.filter((booking) => booking.pendingReschedule)).toHaveLength(1);
});

test('gives the demo instructor two lessons later today', async () => {
  const instructor = await server.signIn(DEMO_INSTRUCTOR_EMAIL);

  const response = await instructor.get('/v1/bookings?role=instructor&view=upcoming');

  expect(response.body.items.slice(0, 2)).toMatchObject([
    { startUtc: '2027-01-12T16:00:00.000Z' },
    { startUtc: '2027-01-12T22:30:00.000Z' },
  ]);
});

test.each(['pendingMinor', 'availableMinor', 'paidMinor'])(
  'gives the demo instructor a positive %s',
  async (balanceName) => {
    const instructor = await server.signIn(DEMO_INSTRUCTOR_EMAIL);

    const response = await instructor.get('/v1/me/earnings');

    expect(response.body[balanceName]).toBeGreaterThan(0);
  },
);

test('leaves a consistent ledger', async () => {
  expect(await verifyLedger(server.database)).toEqual([]);
});

async function listDemoClasses() {
  const dancer = await server.signIn(DEMO_DANCER_EMAIL);
  const firstPage = await getSuccessBody(dancer.get('/v1/classes'));
  const secondPage = await getSuccessBody(dancer.get(`/v1/classes?cursor=${firstPage.nextCursor}`));
  return [...firstPage.items, ...secondPage.items];
}

test('opens Browse on the demo instructor’s salsa class', async () => {
  const [listing] = await listDemoClasses();

  expect(listing.title).toBe('Salsa On2 from step one');
});

test('gives no two adjacent cards the same cover', async () => {
  const coverUrls = (await listDemoClasses()).map((listing) => getStyleCoverUrl(listing.styleId));

  expect(coverUrls.filter((url, index) => url === coverUrls[index - 1])).toEqual([]);
});
