import { DAY_MS } from './durations.ts';

export const MAX_PENDING_REQUEST_COUNT = 10;
export const MAX_PENDING_REQUEST_COUNT_PER_INSTRUCTOR = 3;
export const MAX_RESCHEDULE_COUNT = 2;
export const MAX_DANCER_NOTE_LENGTH = 500;
export const MAX_INSTRUCTOR_NOTE_LENGTH = 2000;
export const MAX_REVIEW_LENGTH = 2000;
export const MAX_STARS = 5;

/** A calendar feed leaves out the lessons that started longer ago than this. */
export const CALENDAR_FEED_HISTORY_MS = 90 * DAY_MS;
