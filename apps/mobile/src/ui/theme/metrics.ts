export const SCREEN_PADDING = 20;
export const MIN_TARGET_SIZE = 44;

export const RADII = { small: 6, medium: 14, large: 20, extraLarge: 28, full: 999 };
