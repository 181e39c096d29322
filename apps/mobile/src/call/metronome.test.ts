import { measureQuality } from './mediaStats';
import { createMetronome } from './metronome';
import { getBeat } from './tempo';

// Media takes 250 ms from the instructor to the dancer: 20 in the encoder, 150 on the network, 80 in the jitter buffer.
const MEDIA_DELAY_MS = 250;
const NETWORK_DELAYS_MS = [150, 135, 170, 148, 420, 130, 165, 152, 140, 175, 145];
const RETURN_DELAY_MS = 40;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createStatsReport(elapsedSeconds) {
  const frameCount = 30 * elapsedSeconds;
  return [
    { type: 'outbound-rtp', kind: 'video', totalEncodeTime: 0.02 * frameCount, framesEncoded: frameCount },
    {
      type: 'inbound-rtp',
      kind: 'video',
      jitterBufferDelay: 0.08 * frameCount,
      jitterBufferEmittedCount: frameCount,
    },
  ];
}

/** Connects two metronomes. The dancer's clock has another origin and runs 200 ppm fast: 120 ms in ten minutes. */
function connectMetronomes() {
  const instructor = createMetronome('instructor', Date.now);
  const dancer = createMetronome('dancer', () => 987_654 + Date.now() * 1.0002);
  let messageCount = 0;
  instructor.connectPeer((message) =>
    setTimeout(
      () => dancer.receiveMessage(message),
      NETWORK_DELAYS_MS[messageCount++ % NETWORK_DELAYS_MS.length],
    ),
  );
  dancer.connectPeer((message) => setTimeout(() => instructor.receiveMessage(message), RETURN_DELAY_MS));
  setInterval(() => {
    const quality = measureQuality([], createStatsReport(Date.now() / 1000));
    instructor.synchronize(quality);
    dancer.synchronize(quality);
  }, 1000);
  jest.advanceTimersByTime(3000);
  return { instructor, dancer };
}

/** Returns the time between now and the nearest count 1 of a 120 BPM count. */
function getDistanceFromFirstBeatMs(metronome) {
  const phaseMs = Math.abs(metronome.getNowMs() - metronome.store.getState().tempo.firstBeatAtMs) % 4000;
  return Math.min(phaseMs, 4000 - phaseMs);
}

function startCount() {
  const metronomes = connectMetronomes();
  metronomes.instructor.start({ bpm: 120, firstBeatAtMs: Date.now() });
  jest.advanceTimersByTime(4000 + MEDIA_DELAY_MS);
  return metronomes;
}

test('the peer’s count stays within 40 ms of media that arrives 250 ms late, for ten minutes', () => {
  const { dancer } = startCount();
  const errorsMs = [];
  // Fires whenever the media of a count 1 reaches the dancer.
  setInterval(() => errorsMs.push(getDistanceFromFirstBeatMs(dancer)), 4000);

  jest.advanceTimersByTime(600_000);

  expect(errorsMs).toHaveLength(150);
  expect(Math.max(...errorsMs)).toBeLessThan(40);
});

test('the count of the party who tapped is not delayed', () => {
  const { instructor } = startCount();

  expect(instructor.store.getState().tempo).toEqual({ bpm: 120, firstBeatAtMs: 3000 });
});

test('the peer can change the BPM without moving the count', () => {
  const { instructor, dancer } = startCount();

  dancer.adjustBpm(1);
  jest.advanceTimersByTime(1000);

  const { tempo } = instructor.store.getState();
  expect([tempo.bpm, getBeat(tempo, Date.now()).beatIndex]).toEqual([121, 2]);
});

test('the peer can stop the count', () => {
  const { instructor, dancer } = startCount();

  dancer.stop();
  jest.advanceTimersByTime(1000);

  expect(instructor.store.getState().tempo).toBeNull();
});

test('the instructor’s tempo wins when both tap at once', () => {
  const { instructor, dancer } = connectMetronomes();

  instructor.start({ bpm: 100, firstBeatAtMs: 0 });
  dancer.start({ bpm: 140, firstBeatAtMs: 0 });
  jest.advanceTimersByTime(1000);

  expect([instructor.store.getState().tempo.bpm, dancer.store.getState().tempo.bpm]).toEqual([100, 100]);
});

test('the count stops when the party with the music leaves', () => {
  const { dancer } = startCount();

  dancer.disconnectPeer();

  expect(dancer.store.getState().tempo).toBeNull();
});

test('a party who joins later receives the running count', () => {
  const instructor = createMetronome('instructor', Date.now);
  const dancer = createMetronome('dancer', Date.now);
  dancer.start({ bpm: 140, firstBeatAtMs: 0 });

  instructor.connectPeer(dancer.receiveMessage);
  dancer.connectPeer(instructor.receiveMessage);

  expect(instructor.store.getState().tempo).toEqual({ bpm: 140, firstBeatAtMs: 0 });
});
