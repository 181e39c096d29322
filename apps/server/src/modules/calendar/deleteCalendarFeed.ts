import type { Dependencies } from '../../dependencies.ts';

export async function deleteCalendarFeed(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<void> {
  await database.deleteFrom('calendarFeeds').where('userId', '=', actorId).execute();
}
