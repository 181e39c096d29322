// The messages that the two phones exchange on the data channel.
import { roleSchema } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { MAX_BPM, MIN_BPM } from './tempo';

/** `source` is the party in whose room the music plays. `firstBeatAtMs` is on that party's clock. */
const sharedTempoSchema = z.object({
  source: roleSchema,
  bpm: z.int().min(MIN_BPM).max(MAX_BPM),
  firstBeatAtMs: z.number(),
});
export type SharedTempo = z.infer<typeof sharedTempoSchema>;

const peerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('devices'), isMicrophoneOn: z.boolean(), isCameraOn: z.boolean() }),
  z.object({ type: z.literal('tempo'), revision: z.int(), tempo: sharedTempoSchema.nullable() }),
  // When, on the sender's clock, the media that leaves with this message was captured.
  z.object({ type: z.literal('timestamp'), capturedAtMs: z.number() }),
]);
export type PeerMessage = z.infer<typeof peerMessageSchema>;

/** Returns undefined for a message that this version of the app does not know. */
export function parsePeerMessage(data: string): PeerMessage | undefined {
  try {
    return peerMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}
