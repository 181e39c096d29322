import type { ErrorCode } from '@eightcount/contracts/errors';

/** A refusal that the caller can act on. The HTTP error handler maps `code` to a status. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function throwNotFound(resource: string, id: string): never {
  throw new ApiError('not_found', `${resource} ${id} does not exist`);
}

export function isApiError(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
