import { addMs, HOUR_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import { eraseUserContent } from './eraseUserContent.ts';

/** Longer than any request, plus the interval of this job. */
const RECENT_DELETION_AGE_MS = HOUR_MS;

/** Erases what requests that were in progress during a deletion wrote after it. */
export async function eraseLateContent({ database, clock }: Dependencies): Promise<void> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('deletedAt', '>', addMs(clock.now(), -RECENT_DELETION_AGE_MS))
    .execute();
  for (const user of users) await eraseUserContent(database, user.id);
}
