import { addMs } from '@eightcount/domain/durations';
import type { Clock } from '../../src/ports/Clock.ts';

/** Follows the system time until it is frozen. */
export interface FakeClock extends Clock {
  freeze(now: Date | string): void;
  advance(durationMs: number): void;
  resume(): void;
}

export function createFakeClock(): FakeClock {
  let frozenNow: Date | undefined;
  const getNow = (): Date => frozenNow ?? new Date();
  return {
    now: getNow,
    freeze(now) {
      frozenNow = new Date(now);
    },
    advance(durationMs) {
      frozenNow = addMs(getNow(), durationMs);
    },
    resume() {
      frozenNow = undefined;
    },
  };
}
