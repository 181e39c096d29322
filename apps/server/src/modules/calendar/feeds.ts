import type { CalendarFeed } from '@eightcount/contracts/calendar';
import { randomBytes } from 'node:crypto';
import type { Database } from '../../db/database.ts';
import type { Dependencies, Settings } from '../../dependencies.ts';

function getFeedUrl({ publicUrl }: Settings, token: string): string {
  return `${publicUrl}/calendars/${token}.ics`;
}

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

export async function deleteCalendarFeed(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}
