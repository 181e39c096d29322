import { STATUS_BY_ERROR_CODE } from '@eightcount/contracts/errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../ApiError.ts';
import { isConnectionError } from '../db/isConnectionError.ts';
import type { ErrorReporter } from '../ports/ErrorReporter.ts';

const RETRY_AFTER_SECONDS = 2;

/** Ids are opaque to callers, so a malformed one in the path is an unknown one. */
function hasMalformedId({ validationContext, validation }: FastifyError): boolean {
  return validationContext === 'params' && /id$/i.test(validation?.[0]?.instancePath ?? '');
}

function toApiError(error: FastifyError | ApiError, reply: FastifyReply): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', `The body exceeds ${reply.routeOptions.bodyLimit} bytes`);
  }
  if (statusCode === 429) return new ApiError('rate_limited', message);
  if (statusCode === 503) return new ApiError('service_unavailable', message);
  if (hasMalformedId(error)) return new ApiError('not_found', 'No resource has this id');
  if (statusCode < 500) return new ApiError('validation_failed', message);
  if (isConnectionError(error)) {
    reply.log.warn({ err: error }, 'Database unavailable');
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function sendApiError(reply: FastifyReply, { code, message }: ApiError): FastifyReply {
  if (code === 'service_unavailable') reply.header('Retry-After', RETRY_AFTER_SECONDS);
  return reply.status(STATUS_BY_ERROR_CODE[code]).send({ error: { code, message } });
}

/** Returns a Fastify error handler that reports unexpected errors, and responds through `sendError`. */
export function createErrorHandler(
  errorReporter: ErrorReporter,
  sendError: (reply: FastifyReply, error: ApiError) => unknown,
): (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) => unknown {
  return (error, request, reply) => {
    const apiError = toApiError(error, reply);
    if (apiError.code === 'internal_error') errorReporter.report(error, { requestId: request.id });
    return sendError(reply, apiError);
  };
}

export function registerErrorHandler(app: FastifyInstance, errorReporter: ErrorReporter): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });
  app.setErrorHandler(createErrorHandler(errorReporter, sendApiError));
}
