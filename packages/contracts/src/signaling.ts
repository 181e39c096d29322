// The frames of a lesson's signaling socket, whose handshake takes a join token.
import { z } from 'zod';
import { idSchema } from './primitives.ts';

export function getSignalingPath(bookingId: string): string {
  return `/v1/bookings/${bookingId}/call`;
}

const iceCandidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.int().nullish(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

/** What one party sends to the other. An answer repeats the `offerId` of its offer. */
const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), offerId: z.int(), sdp: z.string() }),
  z.object({ type: z.literal('candidate'), candidate: iceCandidateSchema }),
]);
export type Signal = z.infer<typeof signalSchema>;

const enterFrameSchema = z.object({
  type: z.literal('enter'),
  /** Identifies one run of the call on one device. It stays the same when the socket reconnects. */
  clientId: idSchema,
  /** A reconnecting client does not take the call back from a device that has replaced it. */
  isReconnect: z.boolean(),
});
export type EnterFrame = z.infer<typeof enterFrameSchema>;

/** After the handshake, the lobby sends `observe` and the call sends `enter`. */
export const roomRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('observe') }),
  enterFrameSchema,
  z.object({ type: z.literal('signal'), recipientId: idSchema, signal: signalSchema }),
  z.object({ type: z.literal('leave') }),
]);
export type RoomRequest = z.infer<typeof roomRequestSchema>;

/** The other party's device in the call. */
export interface Peer {
  clientId: string;
  /** Identifies its current socket, and is the `recipientId` of signals to it. */
  attendanceId: string;
  /** False while its socket is down. Media may still flow. */
  isPresent: boolean;
}

export type RoomCloseReason = 'replaced' | 'cancelled' | 'ended';

/** The server sends `peer` in answer to `observe` or `enter`, and again on every change. */
export type RoomEvent =
  | { type: 'peer'; peer: Peer | null }
  | { type: 'signal'; signal: Signal }
  | { type: 'closed'; reason: RoomCloseReason };
