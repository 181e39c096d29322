import { createFakeVideoCall } from '../../dev/fakes/fakeVideoCall';
import { startCall } from '../../src/call/call';
import { createLocalMedia } from '../../src/call/localMedia';
import { createMetronome } from '../../src/call/metronome';

const PEER = { clientId: 'phone', attendanceId: 'attendance-1', isPresent: true };
const ICE_SERVER = { urls: ['turn:turn.example.test'], username: 'renewed', credential: 'secret' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** Starts a call whose room the test controls through `room`, with the peer present. */
async function startTestCall(role) {
  const videoCall = createFakeVideoCall();
  const media = createLocalMedia({ videoCall });
  media.start();
  await flushTasks();

  const call = { videoCall, media, state: {}, errors: [], reconnectCount: 0 };
  startCall({
    role,
    videoCall,
    media,
    metronome: createMetronome(role, Date.now),
    openRoom(listener) {
      call.room = listener;
      return { send: () => undefined, close: () => undefined, reconnect: () => call.reconnectCount++ };
    },
    onChange: (changes) => Object.assign(call.state, changes),
    onEnd: (reason) => (call.endReason = reason),
    reportError: (error) => call.errors.push(error.message),
  });
  call.room.onPeer(PEER, []);
  await flushTasks();
  return Object.assign(call, { connection: videoCall.connections[0] });
}

async function startConnectedCall() {
  const call = await startTestCall('instructor');
  call.connection.setConnectionState('connected');
  await flushTasks();
  return call;
}

test('adds the candidates that arrived before the remote description, in order', async () => {
  const { room, connection } = await startTestCall('dancer');
  room.onSignal({ type: 'candidate', candidate: { candidate: 'first' } });
  room.onSignal({ type: 'candidate', candidate: { candidate: 'second' } });

  room.onSignal({ type: 'offer', offerId: 1, sdp: (await connection.createAnswer()).sdp });
  await flushTasks();

  expect(connection.addedCandidates).toEqual([{ candidate: 'first' }, { candidate: 'second' }]);
});

test('ignores the answer to a superseded offer', async () => {
  const { room, connection } = await startTestCall('instructor');
  room.onPeer({ ...PEER, attendanceId: 'attendance-2' }, []);

  room.onSignal({ type: 'answer', offerId: 1, sdp: (await connection.createAnswer()).sdp });
  await flushTasks();

  expect(connection.connectionState).toBe('new');
});

test('configures the encoders for music and motion', async () => {
  const { connection } = await startConnectedCall();

  expect(connection.senders.map((sender) => sender.getParameters())).toMatchObject([
    { encodings: [{ maxBitrate: 96_000 }] },
    { degradationPreference: 'maintain-framerate' },
  ]);
});

test('sends the filtered microphone after music mode is turned off', async () => {
  const { media, connection } = await startConnectedCall();

  media.toggleMusicMode();
  await flushTasks();

  expect(connection.senders[0].track.constraints).toBe(true);
});

test('stays connected while only the signaling socket is down', async () => {
  const { room, state } = await startConnectedCall();

  room.onDisconnected(new Error('Socket closed'));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(state.status).toBe('connected');
});

test('replaces the signaling socket when the media connection drops', async () => {
  const call = await startConnectedCall();

  call.connection.setConnectionState('disconnected');

  expect(call.reconnectCount).toBe(1);
});

test('restarts ICE with the TURN credentials of the new socket', async () => {
  const { room, connection } = await startConnectedCall();
  connection.setConnectionState('disconnected');

  room.onPeer(PEER, [ICE_SERVER]);
  await flushTasks();

  expect(connection).toMatchObject({ iceRestartCount: 1, configuration: { iceServers: [ICE_SERVER] } });
});

test.each([
  [29_999, undefined],
  [30_000, 'failed'],
])('%i ms after the media connection drops, the end reason is %s', async (elapsedMs, expected) => {
  const call = await startConnectedCall();
  call.connection.setConnectionState('disconnected');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(call.endReason).toBe(expected);
});

test('reports a reconnection that timed out', async () => {
  const { connection, errors } = await startConnectedCall();
  connection.setConnectionState('failed');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(errors).toEqual(['No connection after 30000 ms: room lost, media reconnecting']);
});

test('treats a peer that does not come back as having left', async () => {
  const { room, connection, state } = await startConnectedCall();
  connection.setConnectionState('disconnected');
  room.onPeer({ ...PEER, isPresent: false }, []);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(state.status).toBe('peer_left');
});

test('connects anew when the peer changes device', async () => {
  const { room, videoCall } = await startConnectedCall();

  room.onPeer({ ...PEER, clientId: 'tablet', attendanceId: 'attendance-2' }, []);

  expect(videoCall.connections.map((connection) => connection.connectionState)).toEqual(['closed', 'new']);
});
