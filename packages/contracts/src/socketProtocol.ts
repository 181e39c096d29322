// The handshake and heartbeat of every socket. The client's first frame carries its token, because a URL is
// logged by proxies. The server answers `ready`, or closes the socket with an `ErrorCode` as the close reason.
import { SECOND_MS } from '@eightcount/domain/durations';
import { z } from 'zod';

export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export const authenticateFrameSchema = z.object({ type: z.literal('authenticate'), token: z.string() });
export type AuthenticateFrame = z.infer<typeof authenticateFrameSchema>;

export type ControlFrame = { type: 'ready' } | { type: 'heartbeat' };
