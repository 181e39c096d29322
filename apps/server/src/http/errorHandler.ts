import { STATUS_BY_ERROR_CODE } from '@eightcount/contracts/errors';
import type { FastifyError, FastifyInstance } from 'fastify';
import { ApiError } from '../ApiError.ts';
import type { ErrorReporter } from '../ports/ErrorReporter.ts';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode === 429) return new ApiError('rate_limited', message);
  if (statusCode === 503) return new ApiError('service_unavailable', message);
  if (statusCode < 500) return new ApiError('validation_failed', message);
  return new ApiError('internal_error', 'Internal server error');
}

export function registerErrorHandler(app: FastifyInstance, errorReporter: ErrorReporter): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });

  app.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const { code, message } = toApiError(error);
    if (code === 'internal_error') errorReporter.report(error, { requestId: request.id });
    return reply.status(STATUS_BY_ERROR_CODE[code]).send({ error: { code, message } });
  });
}
