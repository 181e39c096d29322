import { measureQuality } from './mediaStats';

const createInboundEntry = (kind, fields) => ({ type: 'inbound-rtp', kind, ...fields });

test('measures the jitter buffer over the period between the reports', () => {
  const earlier = [createInboundEntry('audio', { jitterBufferDelay: 50, jitterBufferEmittedCount: 1000 })];
  const later = [createInboundEntry('audio', { jitterBufferDelay: 250, jitterBufferEmittedCount: 2000 })];

  expect(measureQuality(earlier, later).receiveDelayMs).toBe(200);
});

test('takes the receive delay of the slower track', () => {
  const report = [
    createInboundEntry('audio', { jitterBufferDelay: 60, jitterBufferEmittedCount: 1000 }),
    { type: 'media-playout', kind: 'audio', totalPlayoutDelay: 30, totalSamplesCount: 1000 },
    createInboundEntry('video', { jitterBufferDelay: 7, jitterBufferEmittedCount: 100 }),
  ];

  expect(measureQuality([], report).receiveDelayMs).toBe(90);
});

test.each([
  [5, false],
  [6, true],
])('with %i of 100 packets lost, isWeak is %s', (packetsLost, expected) => {
  const report = [createInboundEntry('video', { packetsLost, packetsReceived: 100 - packetsLost })];

  expect(measureQuality([], report).isWeak).toBe(expected);
});

test('treats missing statistics as no delay', () => {
  expect(measureQuality([], [])).toEqual({ sendDelayMs: 0, receiveDelayMs: 0, isWeak: false });
});
