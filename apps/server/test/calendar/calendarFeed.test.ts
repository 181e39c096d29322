import { expect, test } from 'vitest';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
} from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  addConfirmedBooking,
  cancelBooking,
  createCompletedBooking,
  rescheduleBooking,
} from '../support/lifecycleFactories.ts';
import { parseCalendarEvents } from '../support/parseCalendar.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

async function createFeedUrl(user) {
  return (await getSuccessBody(user.post('/v1/me/calendar-feed'))).url;
}

async function listFeedEvents(user) {
  return parseCalendarEvents(await getSuccessBody(server.anonymous.get(await createFeedUrl(user))));
}

test('has no URL until the user creates one', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.get('/v1/me/calendar-feed');

  expect(response.body).toEqual({ url: null });
});

test('has a URL with a 192-bit token once created', async () => {
  const dancer = await createDancer(server);
  await createFeedUrl(dancer);

  const response = await dancer.get('/v1/me/calendar-feed');

  expect(response.body.url).toMatch(/^http:\/\/localhost:3000\/calendars\/[\w-]{32}\.ics$/);
});

test('is served as a calendar that no cache stores', async () => {
  const url = await createFeedUrl(await createDancer(server));

  const response = await server.anonymous.get(url);

  expect(response.headers).toMatchObject({
    'content-type': 'text/calendar; charset=utf-8',
    'cache-control': 'private, no-store',
  });
});

test('lists a confirmed lesson', async () => {
  const { dancer } = await createConfirmedBooking(server);

  expect(await listFeedEvents(dancer)).toMatchObject([
    {
      summary: 'Salsa On2 from step one with Lucía Reyes',
      status: 'CONFIRMED',
      start: '2027-01-18T23:00:00Z',
      end: '2027-01-19T00:00:00Z',
    },
  ]);
});

test('lists the lessons of both roles', async () => {
  const { instructor } = await createConfirmedBooking(server);
  await instructor.patch('/v1/me', { roles: ['instructor', 'dancer'] });
  const tango = await createBookableClass(server, { title: 'Tango walk' });
  await addConfirmedBooking({ ...tango, dancer: instructor }, '2027-01-20T23:00:00.000Z');

  expect(await listFeedEvents(instructor)).toMatchObject([
    { summary: 'Salsa On2 from step one with Hanna Weber' },
    { summary: 'Tango walk with Lucía Reyes' },
  ]);
});

test('omits the lessons of other users', async () => {
  await createConfirmedBooking(server);

  expect(await listFeedEvents(await createDancer(server))).toEqual([]);
});

test('omits a request that was never confirmed', async () => {
  const { dancer, booking } = await createRequestedBooking(server);
  await cancelBooking(dancer, booking, 0);

  expect(await listFeedEvents(dancer)).toEqual([]);
});

test('keeps a completed lesson unchanged', async () => {
  const { dancer } = await createCompletedBooking(server);

  expect(await listFeedEvents(dancer)).toMatchObject([{ status: 'CONFIRMED', sequence: 0 }]);
});

test('has one cancelled event with SEQUENCE 3 after two reschedules and a cancellation', async () => {
  const fixture = await createConfirmedBooking(server);
  await rescheduleBooking(fixture, '2027-01-20T23:00:00.000Z');
  await rescheduleBooking(fixture, '2027-01-21T23:00:00.000Z');
  await cancelBooking(fixture.dancer, fixture.booking, 4800);

  expect(await listFeedEvents(fixture.instructor)).toMatchObject([
    {
      uid: `${fixture.booking.id}@eightcount`,
      sequence: 3,
      status: 'CANCELLED',
      start: '2027-01-21T23:00:00Z',
    },
  ]);
});

test('keeps special characters in a title as text', async () => {
  const fixture = await createBookableClass(server, { title: '</script>"A", B; 100% & :* \\n 💃' });
  await addConfirmedBooking(fixture, '2027-01-20T23:00:00.000Z');

  expect(await listFeedEvents(fixture.dancer)).toMatchObject([
    { summary: '</script>"A", B; 100% & :* \\n 💃 with Lucía Reyes' },
  ]);
});

test('keeps line breaks in a note from starting another event', async () => {
  const { instructor } = await createConfirmedBooking(server, {
    dancerNote: 'Turns\r\nEND:VEVENT\rBEGIN:VEVENT',
  });

  expect(await listFeedEvents(instructor)).toMatchObject([
    { description: expect.stringContaining('To work on: Turns\nEND:VEVENT\nBEGIN:VEVENT') },
  ]);
});

test.each(['post', 'delete'])('answers 404 at the old URL after a %s request', async (method) => {
  const dancer = await createDancer(server);
  const url = await createFeedUrl(dancer);

  await dancer[method]('/v1/me/calendar-feed');

  expect((await server.anonymous.get(url)).status).toBe(404);
});

test('answers 404 while the user is suspended', async () => {
  const dancer = await createDancer(server);
  const url = await createFeedUrl(dancer);

  await server.database
    .updateTable('users')
    .set({ suspendedAt: server.clock.now() })
    .where('id', '=', dancer.id)
    .execute();

  expect((await server.anonymous.get(url)).status).toBe(404);
});
