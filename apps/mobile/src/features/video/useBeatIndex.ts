import { useEffect, useState } from 'react';
import type { Metronome } from '../../call/metronome';
import { getBeat } from '../../call/tempo';

/** Returns the current beat, from 0 to 7, or null while the count is stopped. Re-renders once a beat. */
export function useBeatIndex({ store, getNowMs }: Metronome): number | null {
  const [beatIndex, setBeatIndex] = useState<number | null>(null);

  useEffect(() => {
    let timer = setTimeout(updateBeat, 0);

    function updateBeat(): void {
      clearTimeout(timer);
      const { tempo } = store.getState();
      if (!tempo) return setBeatIndex(null);
      const nowMs = getNowMs();
      const beat = getBeat(tempo, nowMs);
      setBeatIndex(beat.beatIndex);
      timer = setTimeout(updateBeat, Math.ceil(beat.nextBeatAtMs - nowMs));
    }

    const unsubscribe = store.subscribe(updateBeat);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [getNowMs, store]);

  return beatIndex;
}
