import { SECOND_MS } from '@eightcount/domain/durations';
import type { PeerConnection, StatsEntry } from '../ports/WebRtc';

export interface MediaQuality {
  /** The time that outgoing video spends in the encoder and the send queue. */
  sendDelayMs: number;
  /** The time from the arrival of a packet until it is heard or seen. */
  receiveDelayMs: number;
  isWeak: boolean;
}

const WEAK_PACKET_LOSS_RATIO = 0.05;
const WEAK_ROUND_TRIP_TIME_MS = 800;

export async function readStats(connection: PeerConnection): Promise<StatsEntry[]> {
  return [...(await connection.getStats()).values()];
}

/** Returns 0 for a field that the platform does not report. */
export function getStat(report: StatsEntry[], type: string, kind: 'audio' | 'video', field: string): number {
  return Number(report.find((entry) => entry.type === type && entry.kind === kind)?.[field] ?? 0);
}

/** Returns the quality of the period between two reports of one connection. */
export function measureQuality(earlier: StatsEntry[], later: StatsEntry[]): MediaQuality {
  function getIncrease(type: string, kind: 'audio' | 'video', field: string): number {
    return getStat(later, type, kind, field) - getStat(earlier, type, kind, field);
  }

  function getAverageMs(
    type: string,
    kind: 'audio' | 'video',
    totalField: string,
    countField: string,
  ): number {
    const count = getIncrease(type, kind, countField);
    return count > 0 ? (getIncrease(type, kind, totalField) * SECOND_MS) / count : 0;
  }

  function countInboundPackets(field: string): number {
    return getIncrease('inbound-rtp', 'audio', field) + getIncrease('inbound-rtp', 'video', field);
  }

  const audioDelayMs =
    getAverageMs('inbound-rtp', 'audio', 'jitterBufferDelay', 'jitterBufferEmittedCount') +
    getAverageMs('media-playout', 'audio', 'totalPlayoutDelay', 'totalSamplesCount');
  const videoDelayMs =
    getAverageMs('inbound-rtp', 'video', 'jitterBufferDelay', 'jitterBufferEmittedCount') +
    getAverageMs('inbound-rtp', 'video', 'totalDecodeTime', 'framesDecoded');
  const lostCount = countInboundPackets('packetsLost');
  const expectedCount = lostCount + countInboundPackets('packetsReceived');
  const roundTripTimeMs = getStat(later, 'remote-inbound-rtp', 'audio', 'roundTripTime') * SECOND_MS;

  return {
    sendDelayMs:
      getAverageMs('outbound-rtp', 'video', 'totalEncodeTime', 'framesEncoded') +
      getAverageMs('outbound-rtp', 'video', 'totalPacketSendDelay', 'packetsSent'),
    // Lip synchronization makes the faster track wait for the slower one.
    receiveDelayMs: Math.max(audioDelayMs, videoDelayMs),
    isWeak: lostCount > expectedCount * WEAK_PACKET_LOSS_RATIO || roundTripTimeMs > WEAK_ROUND_TRIP_TIME_MS,
  };
}
