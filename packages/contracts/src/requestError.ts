import type { ErrorCode } from './errors.ts';

/** `network_error` means that no response arrived, so the request may or may not have been applied. */
export type RequestErrorCode = ErrorCode | 'network_error';

/** A failed API request, as a client sees it. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Returns whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'service_unavailable', 'internal_error');
}
