import { DAY_MS } from './durations.ts';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

// The longer side of the two stored sizes.
export const LIST_PHOTO_SIZE_PX = 480;
export const PAGE_PHOTO_SIZE_PX = 1200;

/** How long a photo that no profile or class shows is kept. */
export const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;
export const MAX_PHOTO_COUNT_PER_DAY = 100;
