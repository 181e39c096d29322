import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createFcmEndpointSender } from '../../src/adapters/fcmPushSender.ts';

const MESSAGE_DATA = {
  type: 'message_received',
  conversationId: 'c1',
  senderId: 'u2',
  userId: 'u1',
  role: 'dancer',
};
const LESSON_DATA = {
  type: 'booking_cancelled',
  bookingId: 'b1',
  userId: 'u1',
  role: 'dancer',
  lesson: '{}',
};
const PUSH = { token: 'token-1', title: 'Lucía Reyes', body: 'Socks are perfect.', data: MESSAGE_DATA };

/** Starts a loopback FCM endpoint that gives every request the same response. */
async function startFcmServer(status = 200, responseText = '{"name":"projects/eightcount/messages/1"}') {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    const body = await buffer(request);
    requests.push({ headers: request.headers, byteCount: body.length, message: JSON.parse(body).message });
    response.writeHead(status).end(responseText);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close());

  const sendUrl = `http://127.0.0.1:${httpServer.address().port}/v1/projects/eightcount/messages:send`;
  const sender = createFcmEndpointSender(
    sendUrl,
    async () => new Headers({ authorization: 'Bearer access-token' }),
  );
  return { sender, requests };
}

function createErrorText(status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return JSON.stringify({ error: { status, details } });
}

test('reports an accepted push as sent', async () => {
  const { sender } = await startFcmServer();

  expect(await sender.send(PUSH)).toBe('sent');
});

test('authorizes the request', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.send(PUSH);

  expect(requests[0].headers.authorization).toBe('Bearer access-token');
});

test('sends an alert as a notification message', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.send(PUSH);

  expect(requests[0].message).toEqual({
    token: 'token-1',
    data: MESSAGE_DATA,
    notification: { title: 'Lucía Reyes', body: 'Socks are perfect.' },
    android: { priority: 'HIGH', notification: { channel_id: 'messages', tag: 'c1' } },
    apns: { payload: { aps: { sound: 'default', 'thread-id': 'c1' } } },
  });
});

test('wakes the iOS app for an alert that carries a lesson', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.send({ ...PUSH, data: LESSON_DATA });

  expect(requests[0].message.apns.payload.aps['content-available']).toBe(1);
});

test('sends a background push as a data message', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.send({ token: 'token-1', data: LESSON_DATA });

  expect(requests[0].message).toEqual({
    token: 'token-1',
    data: LESSON_DATA,
    android: { priority: 'HIGH' },
    apns: {
      headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
      payload: { aps: { 'content-available': 1 } },
    },
  });
});

test.each([
  ['emoji', '💃'],
  ['control characters', '\u0001'],
])('fits a body of 2,000 %s in 4,096 bytes', async (_description, character) => {
  const { sender, requests } = await startFcmServer();

  await sender.send({ ...PUSH, body: character.repeat(2000) });

  expect(requests[0].byteCount).toBeLessThanOrEqual(4096);
});

test('shortens a body between graphemes', async () => {
  const { sender, requests } = await startFcmServer();

  await sender.send({ ...PUSH, body: '👯‍♀️'.repeat(500) });

  expect(requests[0].message.notification.body).toMatch(/^(👯‍♀️)+…$/u);
});

test('reports an unregistered token', async () => {
  const { sender } = await startFcmServer(404, createErrorText('NOT_FOUND', 'UNREGISTERED'));

  expect(await sender.send(PUSH)).toBe('unregistered');
});

test.each([
  [404, '{"error":{"status":"NOT_FOUND"}}', 'status 404 with error code NOT_FOUND'],
  [429, createErrorText('RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), 'status 429 with error code QUOTA_EXCEEDED'],
  [502, '<html>Bad Gateway</html>', 'status 502'],
])('throws on another error with status %i', async (status, responseText, expectedMessage) => {
  const { sender } = await startFcmServer(status, responseText);

  await expect(sender.send(PUSH)).rejects.toThrow(expectedMessage);
});
