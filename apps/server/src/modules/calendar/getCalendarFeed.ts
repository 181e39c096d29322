import type { CalendarFeed } from '@eightcount/contracts/calendar';
import type { Dependencies } from '../../dependencies.ts';
import { getFeedUrl } from './getFeedUrl.ts';

export async function getCalendarFeed(
  { database, settings }: Dependencies,
  { actorId }: { actorId: string },
): Promise<CalendarFeed> {
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', actorId)
    .executeTakeFirst();
  return { url: feed ? getFeedUrl(settings, feed.token) : null };
}
