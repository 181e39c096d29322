import { expect, test } from 'vitest';
import { createIceServers } from '../../src/modules/video/iceServers.ts';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { createLessonAt } from '../support/callSockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const TURN = { urls: ['turn:turn.example.test:3478'], secret: 'turn-secret-for-tests' };
const server = await startTestServer({ turn: TURN });

test.each([
  ['2027-01-18T22:49:59.999Z', 409, 'join_window_closed'],
  ['2027-01-18T22:50:00.000Z', 200, undefined],
  ['2027-01-18T23:59:59.999Z', 200, undefined],
  ['2027-01-19T00:00:00.000Z', 409, 'join_window_closed'],
])('at %s, around the join window, answers %i', async (now, expectedStatus, expectedCode) => {
  const { dancer, booking } = await createConfirmedBooking(server);
  server.clock.freeze(now);

  const response = await dancer.post(`/v1/bookings/${booking.id}/join`);

  expect([response.status, response.body.error?.code]).toEqual([expectedStatus, expectedCode]);
});

test('refuses a booking that is not confirmed', async () => {
  const { dancer, booking } = await createRequestedBooking(server);

  const response = await dancer.post(`/v1/bookings/${booking.id}/join`);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('answers an unrelated user with 404', async () => {
  const { booking } = await createLessonAt(server, '23:00');
  const unrelatedUser = await createDancer(server);

  const response = await unrelatedUser.post(`/v1/bookings/${booking.id}/join`);

  expect(response.status).toBe(404);
});

test('issues TURN credentials that expire when the room closes', async () => {
  const { dancer, booking } = await createLessonAt(server, '23:00');

  const response = await dancer.post(`/v1/bookings/${booking.id}/join`);

  // 1800317100 is 2027-01-19T00:05:00Z.
  expect(response.body.iceServers).toMatchObject([
    { urls: ['turn:turn.example.test:3478'], username: `1800317100:${dancer.id}` },
  ]);
});

test('signs the TURN username with HMAC-SHA1', () => {
  const [iceServer] = createIceServers({ turn: TURN }, 'user-1', new Date('2027-01-19T00:05:00Z'));

  expect(iceServer.credential).toBe('Bpb+bR5t5WV5p3vhnJNA+zh5RaE=');
});

test('names no ICE server without TURN settings', () => {
  expect(createIceServers({}, 'user-1', new Date('2027-01-19T00:05:00Z'))).toEqual([]);
});
