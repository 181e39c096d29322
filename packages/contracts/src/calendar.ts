import { z } from 'zod';
import { idSchema, instantSchema, roleSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

/** A booking that is or was confirmed, as the local reminders of one party need it. */
export const lessonSchema = z.object({
  bookingId: idSchema,
  role: roleSchema,
  classTitle: z.string(),
  otherPartyName: z.string(),
  startUtc: instantSchema,
  isCancelled: z.boolean(),
  /** 0 at confirmation. Each reschedule, and the cancellation, increments it. */
  sequence: z.int(),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** `url` is null while the user has no feed. */
const calendarFeedSchema = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

export const calendarRoutes = {
  listUpcomingLessons: {
    method: 'GET',
    path: '/v1/me/upcoming-lessons',
    summary: 'List the next confirmed lessons in both roles, for local reminders',
    response: z.object({ items: z.array(lessonSchema) }),
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/v1/me/calendar-feed',
    summary: 'Get the URL of the signed-in user’s calendar feed',
    response: calendarFeedSchema,
  },
  createCalendarFeed: {
    method: 'POST',
    path: '/v1/me/calendar-feed',
    summary: 'Create a calendar feed URL, which revokes the previous one',
    response: calendarFeedSchema,
  },
  deleteCalendarFeed: {
    method: 'DELETE',
    path: '/v1/me/calendar-feed',
    summary: 'Revoke the calendar feed URL',
  },
} satisfies RouteTable;
