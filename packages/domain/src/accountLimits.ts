import { DAY_MS, MINUTE_MS } from './durations.ts';

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_WRONG_PASSWORD_COUNT = 10;
export const WRONG_PASSWORD_WINDOW_MS = 15 * MINUTE_MS;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const MIN_CODE_INTERVAL_MS = MINUTE_MS;
export const MAX_CODE_COUNT_PER_HOUR = 5;

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const JOIN_TOKEN_LIFETIME_MS = 2 * MINUTE_MS;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export const EXPORT_LINK_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_REPORT_COUNT_PER_DAY = 20;
export const MAX_REPORT_DETAILS_LENGTH = 1000;
