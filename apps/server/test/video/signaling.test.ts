import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { startPubSub } from '../../src/realtime/pubSub.ts';
import { signOut } from '../support/authRequests.ts';
import { createConfirmedBooking } from '../support/bookingFactories.ts';
import {
  createLessonAt,
  enterRoom,
  getJoinToken,
  observeRoom,
  openSignalingSocket,
} from '../support/callSockets.ts';
import { cancelBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const LOOPBACK = { host: '127.0.0.1', port: 0 };
const OFFER = { type: 'offer', offerId: 1, sdp: 'v=0' };

const server = await startTestServer();
const url = await server.app.listen(LOOPBACK);

// A second instance, which shares only the database and the clock.
const secondPubSub = await startPubSub(server.databaseUrl, server.database, server.logger);
const secondApp = await createApp({ ...server, pubSub: secondPubSub });
const secondUrl = await secondApp.listen(LOOPBACK);
afterAll(async () => {
  await secondApp.close();
  await secondPubSub.stop();
});

/** Puts the dancer and the instructor in the call, on different instances. */
async function startCall() {
  const fixture = await createLessonAt(server, '23:00');
  const dancerSocket = await enterRoom(url, fixture.dancer, fixture.booking);
  const instructorSocket = await enterRoom(secondUrl, fixture.instructor, fixture.booking);
  await dancerSocket.readFrame('peer');
  const sendToDancer = (signal) =>
    instructorSocket.send({ type: 'signal', recipientId: instructorSocket.peer.attendanceId, signal });
  return { ...fixture, dancerSocket, instructorSocket, sendToDancer };
}

/** Like `startCall`, except that the sockets' 10-second poll runs only when the test advances the timers. */
function startCallWithFakeTimers() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  return startCall();
}

describe('handshake', () => {
  test('refuses an expired join token', async () => {
    const { dancer, booking } = await createLessonAt(server, '23:00');
    const token = await getJoinToken(dancer, booking);
    server.clock.freeze('2027-01-18T23:02:00Z');

    expect(await openSignalingSocket(url, booking, token).closed).toBe('unauthenticated');
  });

  test('refuses the join token of another booking', async () => {
    const { booking: otherBooking } = await createConfirmedBooking(server);
    const { dancer, booking } = await createLessonAt(server, '23:00');

    const socket = openSignalingSocket(url, otherBooking, await getJoinToken(dancer, booking));

    expect(await socket.closed).toBe('not_found');
  });

  test('refuses an access token', async () => {
    const { dancer, booking } = await createLessonAt(server, '23:00');

    const socket = openSignalingSocket(url, booking, await dancer.getAccessToken());

    expect(await socket.closed).toBe('unauthenticated');
  });

  test('refuses the join token of a session that has ended', async () => {
    const { dancer, booking } = await createLessonAt(server, '23:00');
    const token = await getJoinToken(dancer, booking);
    await signOut(server, dancer.session);

    expect(await openSignalingSocket(url, booking, token).closed).toBe('unauthenticated');
  });
});

describe('signals', () => {
  test('relays an offer of 20,000 bytes to another instance', async () => {
    const { dancerSocket, sendToDancer } = await startCall();

    sendToDancer({ ...OFFER, sdp: 'a'.repeat(20_000) });

    expect((await dancerSocket.readFrame('signal')).signal.sdp).toHaveLength(20_000);
  });

  test('relays signals in order', async () => {
    const { dancerSocket, sendToDancer } = await startCall();

    sendToDancer(OFFER);
    sendToDancer({ type: 'candidate', candidate: { candidate: 'host' } });

    const frames = [await dancerSocket.readFrame('signal'), await dancerSocket.readFrame('signal')];
    expect(frames.map((frame) => frame.signal.type)).toEqual(['offer', 'candidate']);
  });

  test('drops a signal addressed to anyone but the current peer', async () => {
    const { dancerSocket, instructorSocket, sendToDancer } = await startCall();

    instructorSocket.send({ type: 'signal', recipientId: 'another-attendance', signal: OFFER });
    sendToDancer({ ...OFFER, offerId: 2 });

    expect((await dancerSocket.readFrame('signal')).signal.offerId).toBe(2);
  });

  test('refuses a signal from the lobby', async () => {
    const { dancer, booking } = await startCall();
    const lobbySocket = await observeRoom(url, dancer, booking);

    lobbySocket.send({ type: 'signal', recipientId: lobbySocket.peer.attendanceId, signal: OFFER });

    expect(await lobbySocket.closed).toBe('forbidden');
  });

  test('closes a socket that sends an unknown frame', async () => {
    const { dancerSocket } = await startCall();

    dancerSocket.send({ type: 'unknown' });

    expect(await dancerSocket.closed).toBe('validation_failed');
  });

  test('closes a socket that sends 300 frames at once', async () => {
    const { dancerSocket } = await startCallWithFakeTimers();

    Array(300)
      .fill({ type: 'signal', recipientId: 'another-attendance', signal: OFFER })
      .forEach(dancerSocket.send);

    expect(await dancerSocket.closed).toBe('rate_limited');
  });
});

describe('presence', () => {
  test('tells the lobby that the other party is in the call', async () => {
    const { dancer, instructor, booking } = await createLessonAt(server, '23:00');
    const lobbySocket = await observeRoom(url, dancer, booking);

    await enterRoom(secondUrl, instructor, booking);

    expect((await lobbySocket.readFrame('peer')).peer).toEqual({
      clientId: 'phone',
      attendanceId: expect.any(String),
      isPresent: true,
    });
  });

  test('does not report a party who is in the lobby', async () => {
    const { dancer, instructor, booking } = await createLessonAt(server, '23:00');
    await observeRoom(url, instructor, booking);

    const dancerSocket = await enterRoom(url, dancer, booking);

    expect(dancerSocket.peer).toBeNull();
  });

  test('keeps a party whose socket is lost as an absent peer', async () => {
    const { dancerSocket, instructorSocket } = await startCall();

    instructorSocket.close();

    expect((await dancerSocket.readFrame('peer')).peer.isPresent).toBe(false);
  });

  test('removes a party who leaves', async () => {
    const { dancerSocket, instructorSocket } = await startCall();

    instructorSocket.send({ type: 'leave' });

    expect((await dancerSocket.readFrame('peer')).peer).toBeNull();
  });
});

describe('closing', () => {
  test('replaces a user’s first device with the second', async () => {
    const { dancer, booking, dancerSocket } = await startCall();

    await enterRoom(secondUrl, await server.signIn(dancer.email), booking, { clientId: 'tablet' });

    expect((await dancerSocket.readFrame('closed')).reason).toBe('replaced');
  });

  test('does not let a replaced device take the call back by reconnecting', async () => {
    const { dancer, booking } = await startCall();
    await enterRoom(secondUrl, await server.signIn(dancer.email), booking, { clientId: 'tablet' });
    const socket = openSignalingSocket(url, booking, await getJoinToken(dancer, booking));
    await socket.readFrame('ready');

    socket.send({ type: 'enter', clientId: 'phone', isReconnect: true });

    expect((await socket.readFrame('closed')).reason).toBe('replaced');
  });

  test('closes the room when the booking is cancelled', async () => {
    const { instructor, booking, instructorSocket } = await startCall();

    await cancelBooking(instructor, booking, 4800);

    expect((await instructorSocket.readFrame('closed')).reason).toBe('cancelled');
  });

  test('closes the socket when its session ends', async () => {
    const { dancer, dancerSocket } = await startCall();

    await signOut(server, dancer.session);

    expect(await dancerSocket.closed).toBe('unauthenticated');
  });

  test('closes the room five minutes after the end', async () => {
    const { dancerSocket } = await startCallWithFakeTimers();

    server.clock.freeze('2027-01-19T00:05:00Z');
    vi.advanceTimersByTime(10_000);

    expect((await dancerSocket.readFrame('closed')).reason).toBe('ended');
  });

  test.each([
    ['2027-01-19T00:04:59.999Z', 200],
    ['2027-01-19T00:05:00.000Z', 409],
  ])('at %s, answers the token request of a running call with %i', async (now, expectedStatus) => {
    const { dancer, booking } = await startCall();
    server.clock.freeze(now);

    const response = await dancer.post(`/v1/bookings/${booking.id}/join`);

    expect(response.status).toBe(expectedStatus);
  });
});
