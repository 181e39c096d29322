import type { Role } from '@eightcount/domain/roles';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaQuality } from './mediaStats';
import type { PeerMessage, SharedTempo } from './peerMessages';
import { changeBpm, type Tempo } from './tempo';

interface MetronomeState {
  /** On this device's clock, and delayed like the media if the music is the peer's. Null when stopped. */
  tempo: Tempo | null;
  isFromPeer: boolean;
}

/** The count that both parties see. Either party may set, change or stop it. */
export interface Metronome {
  store: StoreApi<MetronomeState>;
  getNowMs: () => number;
  /** Starts the count for music that plays in this party's room. */
  start: (tempo: Tempo) => void;
  adjustBpm: (deltaBpm: number) => void;
  stop: () => void;
  connectPeer: (sendMessage: (message: PeerMessage) => void) => void;
  disconnectPeer: () => void;
  receiveMessage: (message: PeerMessage) => void;
  /** Call about once a second while a peer is connected. */
  synchronize: (quality: Pick<MediaQuality, 'sendDelayMs' | 'receiveDelayMs'>) => void;
}

const TRANSIT_SAMPLE_COUNT = 9;

function getMedian(values: number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

/** `getNowMs` is a monotonic clock. The two parties' clocks need not agree. */
export function createMetronome(role: Role, getNowMs: () => number): Metronome {
  const store = createStore<MetronomeState>(() => ({ tempo: null, isFromPeer: false }));
  let sharedTempo: SharedTempo | null = null;
  let revision = 0;
  let sendMessage: ((message: PeerMessage) => void) | undefined;
  let receiveDelayMs = 0;
  // Arrival on this clock minus capture on the peer's: the offset between the clocks plus the one-way delay.
  // The count needs only their sum, so it is right on an asymmetric route too.
  let transitSamplesMs: number[] = [];

  /** Returns what to add to a time on the clock of `source` to get the time at which it is seen here. */
  function getOffsetMs(source: Role): number {
    return source === role ? 0 : (getMedian(transitSamplesMs) ?? 0) + receiveDelayMs;
  }

  function updateStore(): void {
    store.setState({
      tempo: sharedTempo && {
        bpm: sharedTempo.bpm,
        firstBeatAtMs: sharedTempo.firstBeatAtMs + getOffsetMs(sharedTempo.source),
      },
      isFromPeer: sharedTempo !== null && sharedTempo.source !== role,
    });
  }

  function shareTempo(tempo: SharedTempo | null): void {
    sharedTempo = tempo;
    revision += 1;
    sendMessage?.({ type: 'tempo', revision, tempo });
    updateStore();
  }

  /** Of two concurrent changes, the instructor's wins on both devices. */
  function isNewerRevision(peerRevision: number): boolean {
    return peerRevision > revision || (peerRevision === revision && role === 'dancer');
  }

  return {
    store,
    getNowMs,
    start: (tempo) => shareTempo({ ...tempo, source: role }),
    stop: () => shareTempo(null),
    adjustBpm(deltaBpm) {
      if (!sharedTempo) return;
      const { source, bpm } = sharedTempo;
      shareTempo({ ...changeBpm(sharedTempo, bpm + deltaBpm, getNowMs() - getOffsetMs(source)), source });
    },
    connectPeer(sendToPeer) {
      sendMessage = sendToPeer;
      sendMessage({ type: 'timestamp', capturedAtMs: getNowMs() });
      if (sharedTempo) shareTempo(sharedTempo);
      else revision = 0;
    },
    disconnectPeer() {
      sendMessage = undefined;
      transitSamplesMs = [];
      if (sharedTempo?.source !== role) shareTempo(null);
    },
    receiveMessage(message) {
      if (message.type === 'timestamp') {
        transitSamplesMs = [...transitSamplesMs, getNowMs() - message.capturedAtMs].slice(
          -TRANSIT_SAMPLE_COUNT,
        );
      } else if (message.type === 'tempo' && isNewerRevision(message.revision)) {
        sharedTempo = message.tempo;
        revision = message.revision;
        updateStore();
      }
    },
    synchronize(quality) {
      sendMessage?.({ type: 'timestamp', capturedAtMs: getNowMs() - quality.sendDelayMs });
      receiveDelayMs = quality.receiveDelayMs;
      if (store.getState().isFromPeer) updateStore();
    },
  };
}
