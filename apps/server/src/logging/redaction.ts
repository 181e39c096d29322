import pg from 'pg';

const MAX_TEXT_LENGTH = 2000;
const MAX_CAUSE_DEPTH = 3;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Removes query strings, e-mail addresses, URL credentials and tokens. Ids stay. */
export function redactText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\?[^\s"]+/g, '?[query]')
    .replace(/[^\s<>"@]+(@|%40)[\w.-]+/g, '[address]')
    .replace(/[\w-]{32,}/g, (word) => (UUID_PATTERN.test(word) ? word : '[token]'));
}

function redactMessage(error: Error): string {
  // PostgreSQL and JSON.parse quote the value that they reject.
  const mayQuoteInput = error instanceof pg.DatabaseError || error instanceof SyntaxError;
  const message = redactText(mayQuoteInput ? error.message.replace(/".*"/s, '[value]') : error.message);
  const { code, table, column, constraint } = error as Partial<pg.DatabaseError>;
  const identifiers = [code, table, column, constraint].filter(Boolean);
  return identifiers.length > 0 ? `${message} (${identifiers.join(', ')})` : message;
}

/**
 * Copies the name, redacted message, stack frames and causes of `error`.
 * Other properties are dropped, because libraries attach rows, recipients and requests to their errors.
 */
export function redactError(error: unknown, causeDepth = 0): Error {
  if (!(error instanceof Error)) return new Error(redactText(String(error)));

  const redactedError = new Error(redactMessage(error));
  redactedError.name = error.constructor.name;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter((line) => line.startsWith('    at '));
  redactedError.stack = [`${redactedError.name}: ${redactedError.message}`, ...frames].join('\n');
  if (error.cause && causeDepth < MAX_CAUSE_DEPTH) {
    redactedError.cause = redactError(error.cause, causeDepth + 1);
  }
  return redactedError;
}
