import { appendTap, changeBpm, estimateTempo, getBeat } from './tempo';

test.each([
  [999, 7],
  [1000, 0],
  [1499, 0],
  [1500, 1],
  [4999, 7],
  [5000, 0],
])('at 120 BPM from 1000 ms, the beat at %i ms has index %i', (nowMs, expected) => {
  expect(getBeat({ bpm: 120, firstBeatAtMs: 1000 }, nowMs).beatIndex).toBe(expected);
});

test('the first tap is the first beat', () => {
  expect(estimateTempo([1000, 1500, 2000, 2500])).toEqual({ bpm: 120, firstBeatAtMs: 1000 });
});

test('one tap gives no tempo', () => {
  expect(estimateTempo([1000])).toBeNull();
});

test.each([
  [1900, 60],
  [1000, 60],
  [273, 220],
  [100, 220],
])('taps %i ms apart give %i BPM', (intervalMs, expected) => {
  expect(estimateTempo([0, intervalMs]).bpm).toBe(expected);
});

test('a tap after a long pause starts a new series', () => {
  expect(appendTap([0, 500], 2501)).toEqual([2501]);
});

test('changing the BPM keeps the position in the count', () => {
  const tempo = changeBpm({ bpm: 120, firstBeatAtMs: 0 }, 60, 602_000);

  expect(getBeat(tempo, 602_000)).toEqual({ beatIndex: 4, nextBeatAtMs: 603_000 });
});
