import { MINUTE_MS } from '@eightcount/domain/durations';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { RequestLimits } from '../dependencies.ts';
import { findCaller, type RouteLimits } from './router.ts';

const MAX_TRACKED_KEY_COUNT = 50_000;

/** The rate limit, in requests a minute, of a route that costs much more CPU time and memory than the others. */
export const EXPENSIVE_ROUTE_LIMITS: RouteLimits = { config: { rateLimit: { max: 20 } } };

/** Counts a signed-in request for its user, so that users who share an IP address do not share a limit. */
export async function registerRateLimits(app: FastifyInstance, limits: RequestLimits): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_KEY_COUNT,
    keyGenerator: (request) => findCaller(request)?.actorId ?? normalizeIP(request.ip),
    max: (request) => (findCaller(request) ? limits.userRequestsPerMinute : limits.ipRequestsPerMinute),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}

/** Returns the lower rate limit of a route that sends a code, or checks a code or a password. */
export function getCredentialRouteLimits(limits: RequestLimits | undefined): RouteLimits {
  return { config: { rateLimit: limits && { max: limits.credentialRequestsPerMinute } } };
}
