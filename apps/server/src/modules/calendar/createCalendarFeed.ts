import { randomBytes } from 'node:crypto';
import type { CalendarFeed } from '@eightcount/contracts/calendar';
import type { Dependencies } from '../../dependencies.ts';
import { getFeedUrl } from './getFeedUrl.ts';

export async function createCalendarFeed(
  { database, settings }: Dependencies,
  { actorId }: { actorId: string },
): Promise<CalendarFeed> {
  const token = randomBytes(24).toString('base64url');
  await database
    .insertInto('calendarFeeds')
    .values({ userId: actorId, token })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ token }))
    .execute();
  return { url: getFeedUrl(settings, token) };
}
