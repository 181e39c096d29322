import { hash, randomBytes } from 'node:crypto';
import type { ExportLink } from '@eightcount/contracts/account';
import { EXPORT_LINK_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { addMs } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';

export const EXPORT_PATH = '/account/exports';

/** Creates a download link, which replaces the session's previous one. */
export async function createExportLink(
  { database, clock }: Dependencies,
  { sessionId }: { sessionId: string },
): Promise<ExportLink> {
  const token = randomBytes(32).toString('base64url');
  const link = { tokenHash: hash('sha256', token), expiresAt: addMs(clock.now(), EXPORT_LINK_LIFETIME_MS) };
  await database
    .insertInto('exportLinks')
    .values({ ...link, sessionId })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(link))
    .execute();
  return { url: `${EXPORT_PATH}/${token}`, expiresAt: link.expiresAt.toISOString() };
}
