import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** `pg` gives these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Returns whether `error` means that PostgreSQL is unreachable, rather than that a statement is wrong. */
export function isConnectionError(error: Error & { code?: string }): boolean {
  const { code = '', message } = error;
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  }
  return NETWORK_ERROR_CODES.includes(code) || DRIVER_MESSAGE_PATTERN.test(message);
}
