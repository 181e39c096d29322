import { openSocketClient } from '../../src/api/socketClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFakeSocket(url) {
  return {
    url,
    sentFrames: [],
    isClosed: false,
    send(text) {
      this.sentFrames.push(JSON.parse(text));
    },
    close() {
      this.isClosed = true;
    },
    receiveFrame(frame) {
      this.onmessage({ data: JSON.stringify(frame) });
    },
  };
}

function openClient() {
  const sockets = [];
  const frames = [];
  const errorCodes = [];
  const network = {
    serverUrl: 'https://eightcount.example',
    createWebSocket(url) {
      sockets.push(createFakeSocket(url));
      return sockets.at(-1);
    },
  };
  const client = openSocketClient(network, {
    path: '/v1/events',
    withToken: (connect) => connect('secret'),
    onConnect() {},
    onFrame: (frame) => frames.push(frame),
    onDisconnect: (error) => errorCodes.push(error.code),
  });
  return { client, sockets, frames, errorCodes };
}

function openConnectedClient() {
  const fixture = openClient();
  fixture.sockets[0].receiveFrame({ type: 'ready' });
  return fixture;
}

test('sends the token in the first frame, not in the URL', () => {
  const { sockets } = openClient();

  sockets[0].onopen();

  expect(sockets[0]).toMatchObject({
    url: 'wss://eightcount.example/v1/events',
    sentFrames: [{ type: 'authenticate', token: 'secret' }],
  });
});

test('passes on every frame except control frames', () => {
  const { sockets, frames } = openConnectedClient();

  sockets[0].receiveFrame({ type: 'heartbeat' });
  sockets[0].receiveFrame({ type: 'booking_changed' });

  expect(frames).toEqual([{ type: 'booking_changed' }]);
});

test('discards a frame that is sent before the handshake', () => {
  const { client, sockets } = openClient();

  client.send({ type: 'offer' });

  expect(sockets[0].sentFrames).toEqual([]);
});

test.each([
  ['unauthenticated', 'unauthenticated'],
  ['Stream end encountered', 'network_error'],
])('reports the close reason "%s" as %s', (reason, expectedCode) => {
  const { sockets, errorCodes } = openConnectedClient();

  sockets[0].onclose({ reason });

  expect(errorCodes).toEqual([expectedCode]);
});

test('reconnects within 500 ms of a close', () => {
  const { sockets } = openConnectedClient();

  sockets[0].onclose({ reason: '' });
  jest.advanceTimersByTime(500);

  expect(sockets).toHaveLength(2);
});

test('tries again when the handshake takes 10 seconds', async () => {
  const { sockets } = openClient();

  await jest.advanceTimersByTimeAsync(10_500);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test.each([
  [29_999, false],
  [30_000, true],
])('%i ms after the last heartbeat, has closed the socket: %s', (idleTimeMs, expectedIsClosed) => {
  const { sockets } = openConnectedClient();
  jest.advanceTimersByTime(20_000);
  sockets[0].receiveFrame({ type: 'heartbeat' });

  jest.advanceTimersByTime(idleTimeMs);

  expect(sockets[0].isClosed).toBe(expectedIsClosed);
});

test('cancels a pending retry when it is closed', () => {
  const { client, sockets } = openConnectedClient();
  sockets[0].onclose({ reason: '' });

  client.close();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
