import { expect, test } from 'vitest';
import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL } from '../../dev/demo/credentials.ts';
import { seedJoinableLesson } from '../../dev/demo/seedJoinableLesson.ts';
import { startDemoServer } from '../support/demoServer.ts';

const server = await startDemoServer();

async function simulateStart(now) {
  server.clock.freeze(now);
  await seedJoinableLesson(server);
  server.clock.freeze(now);
}

async function listUpcomingBookings(user, role) {
  return (await user.get(`/v1/bookings?role=${role}&view=upcoming`)).body.items;
}

test.each([
  ['the first start', '2027-01-12T14:00:30Z'],
  ['a restart during that lesson', '2027-01-12T14:50:00Z'],
  ['a start a month later', '2027-02-12T03:58:00Z'],
])('the demo dancer can join a lesson after %s', async (_title, now) => {
  await simulateStart(now);
  const dancer = await server.signIn(DEMO_DANCER_EMAIL);
  const [booking] = await listUpcomingBookings(dancer, 'dancer');

  const response = await dancer.post(`/v1/bookings/${booking.id}/join`);

  expect(response.status).toBe(200);
});

test('the demo lesson replaces another booking of the instructor at that time', async () => {
  const instructor = await server.signIn(DEMO_INSTRUCTOR_EMAIL);
  const bookings = await listUpcomingBookings(instructor, 'instructor');

  await simulateStart(bookings.find(({ dancer }) => dancer.displayName !== 'Hanna Weber').startUtc);

  const [nextBooking] = await listUpcomingBookings(instructor, 'instructor');
  expect(nextBooking.dancer.displayName).toBe('Hanna Weber');
});
