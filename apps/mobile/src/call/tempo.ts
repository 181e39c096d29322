import { MINUTE_MS } from '@eightcount/domain/durations';

export const MIN_BPM = 60;
export const MAX_BPM = 220;
export const BEAT_COUNT = 8;

/** A longer pause starts a new series of taps. */
const MAX_TAP_INTERVAL_MS = 2000;

export interface Tempo {
  bpm: number;
  /** The time of any beat with index 0. */
  firstBeatAtMs: number;
}

export interface Beat {
  beatIndex: number;
  nextBeatAtMs: number;
}

function clampBpm(bpm: number): number {
  return Math.min(MAX_BPM, Math.max(MIN_BPM, Math.round(bpm)));
}

/** Derives the beat from the time alone, so that a late timer causes no drift. */
export function getBeat({ bpm, firstBeatAtMs }: Tempo, nowMs: number): Beat {
  const periodMs = MINUTE_MS / bpm;
  const elapsedBeatCount = Math.floor((nowMs - firstBeatAtMs) / periodMs);
  return {
    beatIndex: ((elapsedBeatCount % BEAT_COUNT) + BEAT_COUNT) % BEAT_COUNT,
    nextBeatAtMs: firstBeatAtMs + (elapsedBeatCount + 1) * periodMs,
  };
}

export function appendTap(tapTimesMs: number[], tappedAtMs: number): number[] {
  const isSameSeries = tappedAtMs - (tapTimesMs.at(-1) ?? -Infinity) <= MAX_TAP_INTERVAL_MS;
  return isSameSeries ? [...tapTimesMs, tappedAtMs] : [tappedAtMs];
}

/** Returns the tempo whose beat 0 is the first tap, or null before the second tap. */
export function estimateTempo(tapTimesMs: number[]): Tempo | null {
  if (tapTimesMs.length < 2) return null;

  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  const bpm = clampBpm(((tapTimesMs.length - 1) * MINUTE_MS) / durationMs);
  // Each tap gives an estimate of the first beat. Their mean evens out the user's timing errors.
  const estimatesMs = tapTimesMs.map((tappedAtMs, index) => tappedAtMs - (index * MINUTE_MS) / bpm);
  return { bpm, firstBeatAtMs: estimatesMs.reduce((sum, timeMs) => sum + timeMs) / estimatesMs.length };
}

/** Returns the tempo at `requestedBpm` that is at the same position in the count at `nowMs`. */
export function changeBpm(tempo: Tempo, requestedBpm: number, nowMs: number): Tempo {
  const bpm = clampBpm(requestedBpm);
  return { bpm, firstBeatAtMs: nowMs - ((nowMs - tempo.firstBeatAtMs) * tempo.bpm) / bpm };
}
