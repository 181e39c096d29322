import { CALENDAR_FEED_HISTORY_MS } from '@eightcount/domain/bookingLimits';
import { addMs } from '@eightcount/domain/durations';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isUserActive } from '../users/queries.ts';
import { loadLessons, selectCalendarBookings } from './lessons.ts';
import { renderFeed } from './renderCalendar.ts';

/** Returns the iCalendar text of the feed with `token`. */
export async function getFeedContent(
  dependencies: Dependencies,
  { token }: { token: string },
): Promise<string> {
  const { database, clock } = dependencies;
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('userId')
    .where('token', '=', token)
    .executeTakeFirst();
  if (!feed || !(await isUserActive(database, feed.userId))) {
    throw new ApiError('not_found', 'No calendar feed has this token');
  }

  const query = selectCalendarBookings(database, feed.userId, addMs(clock.now(), -CALENDAR_FEED_HISTORY_MS));
  return renderFeed(dependencies, await loadLessons(query, feed.userId));
}
