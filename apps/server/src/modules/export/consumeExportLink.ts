import { hash } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';

/** Deletes the link of `token` and returns the id of its user, unless it is unknown, expired or used. */
export async function consumeExportLink(
  { database, clock }: Dependencies,
  token: string,
): Promise<string | undefined> {
  const link = await database
    .deleteFrom('exportLinks')
    .using('sessions')
    .whereRef('sessions.id', '=', 'exportLinks.sessionId')
    .where('tokenHash', '=', hash('sha256', token))
    .where('expiresAt', '>', clock.now())
    .returning('userId')
    .executeTakeFirst();
  return link?.userId;
}
