import { HOUR_MS, MINUTE_MS } from './durations.ts';

/** The first of a lesson's two local reminders. The second shows when the join window opens. */
export const LESSON_REMINDER_LEAD_TIME_MS = HOUR_MS;
/** Android schedules at most 50 notifications for an app, and iOS 64. */
export const MAX_REMINDED_LESSON_COUNT = 25;

export const FREE_CANCELLATION_REMINDER_LEAD_TIME_MS = 3 * HOUR_MS;
/** Under 10 hours, the shortest lifetime of a request, so that the reminder never arrives with the request. */
export const EXPIRY_REMINDER_LEAD_TIME_MS = 6 * HOUR_MS;
export const UNREAD_MESSAGE_MAIL_DELAY_MS = 15 * MINUTE_MS;
