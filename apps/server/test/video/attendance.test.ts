import { describe, expect, test } from 'vitest';
import { listAttendances, startAttendance } from '../../src/modules/bookings/attendances.ts';
import { listPaymentStatuses } from '../support/bookingFactories.ts';
import { createLessonAt, enterRoom, observeRoom, toLessonDayInstant } from '../support/callSockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();
const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

/** The dancer enters the call at the lesson's start. */
async function createWaitingDancer() {
  const fixture = await createLessonAt(server, '23:00');
  const dancerSocket = await enterRoom(url, fixture.dancer, fixture.booking);
  return { ...fixture, dancerSocket, noShowPath: `/v1/bookings/${fixture.booking.id}/no-show` };
}

async function createNoShow() {
  const fixture = await createWaitingDancer();
  server.clock.freeze(toLessonDayInstant('23:15'));
  return fixture;
}

describe('attendance', () => {
  test('records when a party was in the call', async () => {
    const { booking, dancerSocket } = await createWaitingDancer();
    server.clock.freeze(toLessonDayInstant('23:40'));

    dancerSocket.send({ type: 'leave' });

    await expect
      .poll(() => listAttendances(server.database, booking.id))
      .toEqual([
        { role: 'dancer', joinedAt: new Date('2027-01-18T23:00Z'), leftAt: new Date('2027-01-18T23:40Z') },
      ]);
  });

  test('ends the attendance of a crashed instance at the time it was last seen', async () => {
    const { booking } = await createLessonAt(server, '23:00');
    await startAttendance(server.database, { bookingId: booking.id, role: 'dancer' }, server.clock.now());
    server.clock.freeze(toLessonDayInstant('23:02'));

    await server.runJobs();

    expect(await listAttendances(server.database, booking.id)).toMatchObject([
      { leftAt: new Date('2027-01-18T23:00Z') },
    ]);
  });
});

describe('no-show', () => {
  test.each([
    ['23:14:59.999', false],
    ['23:15:00.000', true],
  ])('at %s the offer to a waiting dancer is %s', async (time, isClaimable) => {
    const { dancer, noShowPath } = await createWaitingDancer();
    server.clock.freeze(toLessonDayInstant(time));

    const response = await dancer.get(noShowPath);

    expect(response.body.isClaimable).toBe(isClaimable);
  });

  test('makes no offer to the instructor', async () => {
    const { instructor, noShowPath } = await createNoShow();

    expect((await instructor.get(noShowPath)).body.isClaimable).toBe(false);
  });

  test('cancels the booking', async () => {
    const { dancer, noShowPath } = await createNoShow();

    expect((await dancer.post(noShowPath)).body.status).toBe('cancelled');
  });

  test('refunds the payment', async () => {
    const { dancer, noShowPath } = await createNoShow();

    await dancer.post(noShowPath);

    expect(await listPaymentStatuses(server, dancer)).toEqual(['refunded']);
  });

  test('does not count an instructor in the lobby', async () => {
    const { dancer, instructor, booking, noShowPath } = await createWaitingDancer();
    await observeRoom(url, instructor, booking);
    server.clock.freeze(toLessonDayInstant('23:15'));

    expect((await dancer.post(noShowPath)).status).toBe(200);
  });

  test('refuses the claim when the instructor came', async () => {
    const { dancer, instructor, booking, noShowPath } = await createWaitingDancer();
    await enterRoom(url, instructor, booking);
    server.clock.freeze(toLessonDayInstant('23:15'));

    expect((await dancer.post(noShowPath)).body.error.code).toBe('invalid_transition');
  });

  test('refuses the instructor’s claim with 403', async () => {
    const { instructor, noShowPath } = await createNoShow();

    expect((await instructor.post(noShowPath)).status).toBe(403);
  });

  test.each(['get', 'post'])('answers an unrelated user’s %s request with 404', async (method) => {
    const { noShowPath } = await createNoShow();
    const unrelatedUser = await createDancer(server);

    expect((await unrelatedUser[method](noShowPath)).status).toBe(404);
  });
});
