import underPressure from '@fastify/under-pressure';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../ApiError.ts';
import { HEALTH_PATH, type HealthCheck } from './health.ts';
import { createRefusalThrottle } from './refusalThrottle.ts';

const MAX_EVENT_LOOP_DELAY_MS = 1000;
const EVENT_LOOP_SAMPLE_INTERVAL_MS = 5000;
const HEALTH_CHECK_INTERVAL_MS = 1000;

function getRouteKey({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url}`;
}

/**
 * A request is active while it is authenticated and while it is handled.
 * It is not while its body or its response is in transit, so slow clients cannot exhaust the limit.
 */
function limitActiveRequests(app: FastifyInstance, maxActiveRequestCount: number): void {
  const activeRequests = new Set<FastifyRequest>();
  const activeCountByRoute = new Map<string, number>();
  const throttleRefusal = createRefusalThrottle();
  // Created once, so that a refusal does not capture a stack trace.
  const overloadError = new ApiError(
    'service_unavailable',
    `The route has used up its share of the ${maxActiveRequestCount} requests that may be in progress`,
  );

  /** A route may hold as many requests as the limit has left. So routes that wait for a stalled service leave room for the others. */
  function hasCapacity(request: FastifyRequest): boolean {
    const routeCount = activeCountByRoute.get(getRouteKey(request)) ?? 0;
    return routeCount < maxActiveRequestCount - activeRequests.size;
  }

  function addToRouteCount(request: FastifyRequest, increment: number): void {
    const routeKey = getRouteKey(request);
    activeCountByRoute.set(routeKey, (activeCountByRoute.get(routeKey) ?? 0) + increment);
  }

  function markActive(request: FastifyRequest, _reply: FastifyReply, done: () => void): void {
    // A WebSocket upgrade never reaches onSend.
    if (!request.ws) {
      activeRequests.add(request);
      addToRouteCount(request, 1);
    }
    done();
  }

  function markInactive(
    request: FastifyRequest,
    _reply: FastifyReply,
    _payload: unknown,
    done: () => void,
  ): void {
    if (activeRequests.delete(request)) addToRouteCount(request, -1);
    done();
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (hasCapacity(request) || request.url === HEALTH_PATH) {
      markActive(request, reply, done);
    } else {
      throttleRefusal(() => done(overloadError));
    }
  });
  app.addHook('preParsing', markInactive);
  app.addHook('preHandler', markActive);
  app.addHook('onSend', markInactive);
}

/** Answers 503, instead of queueing, while the instance is overloaded or the database is unreachable. */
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
