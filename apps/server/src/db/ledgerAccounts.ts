// Account names in `ledger_entries`. A user's account is the prefix followed by the user id.
export const DANCER_ACCOUNT_PREFIX = 'dancer:';
export const INSTRUCTOR_ACCOUNT_PREFIX = 'instructor:';
