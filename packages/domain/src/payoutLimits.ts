export const MAX_HOLDER_NAME_LENGTH = 100;
export const MAX_ACCOUNT_REFERENCE_LENGTH = 100;

/** The app reads back only this many final characters of an account reference. */
export const ACCOUNT_REFERENCE_SUFFIX_LENGTH = 4;
