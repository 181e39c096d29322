import type { IceServer } from '@eightcount/contracts/video';
import { SECOND_MS } from '@eightcount/domain/durations';
import { createHmac } from 'node:crypto';
import type { Settings } from '../../dependencies.ts';

/** Returns the TURN server with credentials in the format of coturn's `use-auth-secret`, or nothing without one. */
export function createIceServers({ turn }: Settings, userId: string, expiresAt: Date): IceServer[] {
  if (!turn) return [];
  const username = `${Math.ceil(expiresAt.getTime() / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
