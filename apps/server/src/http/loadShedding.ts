import underPressure from '@fastify/under-pressure';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../ApiError.ts';
import { HEALTH_PATH, type HealthCheck } from './health.ts';

const MAX_EVENT_LOOP_DELAY_MS = 1000;
const EVENT_LOOP_SAMPLE_INTERVAL_MS = 5000;
const HEALTH_CHECK_INTERVAL_MS = 1000;

/**
 * A request is active while it is authenticated and while it is handled.
 * It is not while its body or its response is in transit, so slow clients cannot use up the limit.
 */
function limitActiveRequests(app: FastifyInstance, maxActiveRequestCount: number): void {
  const activeRequests = new Set<FastifyRequest>();
  // Created once, so that a refusal does not pay for a stack trace.
  const overloadError = new ApiError(
    'service_unavailable',
    `${maxActiveRequestCount} requests are already in progress`,
  );

  function markActive(request: FastifyRequest, _reply: FastifyReply, done: () => void): void {
    // A WebSocket upgrade never reaches onSend.
    if (!request.ws) activeRequests.add(request);
    done();
  }

  function markInactive(
    request: FastifyRequest,
    _reply: FastifyReply,
    _payload: unknown,
    done: () => void,
  ): void {
    activeRequests.delete(request);
    done();
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (activeRequests.size < maxActiveRequestCount || request.url === HEALTH_PATH) {
      markActive(request, reply, done);
    } else {
      done(overloadError);
    }
  });
  app.addHook('preParsing', markInactive);
  app.addHook('preHandler', markActive);
  app.addHook('onSend', markInactive);
}

/** Answers 503 at once, instead of queueing, while the instance is overloaded or the database is unreachable. */
export async function registerLoadShedding(
  app: FastifyInstance,
  maxActiveRequestCount: number,
  checkHealth: HealthCheck,
): Promise<void> {
  await app.register(underPressure, {
    maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
    sampleInterval: EVENT_LOOP_SAMPLE_INTERVAL_MS,
    healthCheck: checkHealth,
    healthCheckInterval: HEALTH_CHECK_INTERVAL_MS,
    message: 'The server is overloaded or cannot reach its database',
  });
  limitActiveRequests(app, maxActiveRequestCount);
}
