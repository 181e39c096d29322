export const MAX_CLASS_COUNT = 100;
export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_STYLE_NAME_LENGTH = 40;
export const MAX_PRICE_MINOR = 1_000_000_000;
export const CLASS_DURATIONS_MIN: readonly number[] = [30, 45, 60, 90];

export const MAX_RULE_COUNT = 70;
export const MAX_BUFFER_MIN = 60;
export const MAX_BLACKOUT_DAY_COUNT = 365;
export const MAX_UPCOMING_BLACKOUT_COUNT = 1000;

export const MAX_BIO_LENGTH = 2000;
export const MAX_STUDIO_NAME_LENGTH = 80;
export const MAX_PROFILE_STYLE_COUNT = 12;
export const MAX_LANGUAGE_COUNT = 10;
