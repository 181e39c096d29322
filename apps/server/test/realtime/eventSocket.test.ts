import { ACCESS_TOKEN_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { signOut } from '../support/authRequests.ts';
import { confirmBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { connectEventSocket, openEventSocket } from '../support/eventSockets.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { terminateListenConnections } from '../support/listenConnections.ts';
import {
  createConversation,
  createUnreadConversation,
  markRead,
  sendMessage,
} from '../support/messagingFactories.ts';
import { startInstance } from '../support/serverInstance.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

describe('events', () => {
  test.each(['dancer', 'instructor'])('sends the dancer’s message to the %s', async (role) => {
    const fixture = await createConversation(server);
    const socket = await connectEventSocket(serverUrl, fixture[role]);

    await sendMessage(fixture.dancer, fixture.conversation, { text: 'Hello' });

    expect(await socket.readFrame()).toMatchObject({ type: 'message_created', message: { text: 'Hello' } });
  });

  test('announces a message that exceeds a NOTIFY payload without its content', async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    const socket = await connectEventSocket(serverUrl, instructor);

    await sendMessage(dancer, conversation, { text: '💃'.repeat(2000) });

    expect(await socket.readFrame()).toEqual({
      type: 'message_created',
      conversationId: conversation.id,
      message: null,
    });
  });

  test('sends nothing of other users’ conversations', async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    const socket = await connectEventSocket(serverUrl, dancer);

    await createUnreadConversation(server, { instructor, text: 'To another dancer' });
    await sendMessage(instructor, conversation, { text: 'To this dancer' });

    expect((await socket.readFrame()).message.text).toBe('To this dancer');
  });

  test('tells the sender that the other member has read', async () => {
    const { dancer, instructor, conversation } = await createUnreadConversation(server);
    const socket = await connectEventSocket(serverUrl, instructor);

    await markRead(dancer, conversation, 1);

    expect(await socket.readFrame()).toEqual({
      type: 'conversation_read',
      conversationId: conversation.id,
      userId: dancer.id,
    });
  });

  test('tells the dancer of a confirmation', async () => {
    const { dancer, instructor, booking } = await createRequestedBooking(server);
    const socket = await connectEventSocket(serverUrl, dancer);

    await confirmBooking(instructor, booking);

    expect(await socket.readFrame()).toEqual({ type: 'booking_changed', bookingId: booking.id });
  });
});

describe('authentication', () => {
  test('refuses an expired token', async () => {
    const { session } = await createDancer(server);
    const socket = await openEventSocket(serverUrl);
    server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);

    socket.sendToken(session.accessToken);

    expect(await socket.closeCode).toBe(4401);
  });

  test.each(['not JSON', '{"type":"authenticate"}'])('refuses the first frame %s', async (text) => {
    const socket = await openEventSocket(serverUrl);

    socket.sendText(text);

    expect(await socket.closeCode).toBe(4400);
  });

  test('closes when the session signs out on another instance', async () => {
    const dancer = await createDancer(server);
    const otherInstance = await startInstance(server);
    const socket = await connectEventSocket(otherInstance.url, dancer);

    await getSuccessBody(signOut(server, dancer.session));

    expect(await socket.closeCode).toBe(4401);
  });

  test('stays open when another session of the user signs out', async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    const socket = await connectEventSocket(serverUrl, dancer);

    const otherDevice = await server.signIn(dancer.email);
    await getSuccessBody(signOut(server, otherDevice.session));

    await sendMessage(instructor, conversation);
    expect((await socket.readFrame()).type).toBe('message_created');
  });

  test('closes after an interruption of the LISTEN connection', async () => {
    const socket = await connectEventSocket(serverUrl, await createDancer(server));

    await terminateListenConnections(server);

    expect(await socket.closeCode).toBe(4503);
  });
});

describe('timers', () => {
  const ABNORMAL_CLOSE_CODE = 1006;

  afterEach(() => vi.useRealTimers());

  test('sends a heartbeat frame after 20 seconds', async () => {
    const dancer = await createDancer(server);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const socket = await connectEventSocket(serverUrl, dancer);

    vi.advanceTimersByTime(20_000);

    expect(await socket.readFrame()).toEqual({ type: 'heartbeat' });
  });

  test('terminates a socket that misses a pong', async () => {
    const dancer = await createDancer(server);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const socket = await connectEventSocket(serverUrl, dancer, { autoPong: false });

    vi.advanceTimersByTime(40_000);

    expect(await socket.closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });

  test('terminates a socket that sends no token within 10 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const socket = await openEventSocket(serverUrl);

    vi.advanceTimersByTime(10_000);

    expect(await socket.closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });
});
