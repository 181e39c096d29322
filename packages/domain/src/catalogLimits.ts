export const MAX_QUERY_LENGTH = 100;
export const MAX_SAVED_CLASS_COUNT = 500;

/** The count of the classes that match a filter stops at this number. */
export const MAX_MATCH_COUNT = 100;
