import { errorResponseSchema } from '@eightcount/contracts/errors';
import type { Route, RouteRequest, RouteResponse } from '@eightcount/contracts/route';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

export interface Caller {
  actorId: string;
  sessionId: string;
}

/** Overrides the default body size limit or rate limit. */
export type RouteLimits = Pick<RouteShorthandOptions, 'bodyLimit' | 'config'>;

type HandlerInput<R extends Route> = RouteRequest<R> & { body: unknown } & (R extends { isPublic: true }
    ? unknown
    : Caller);

export interface Router {
  /** For routes outside the route table: HTML, images and sockets. */
  app: FastifyInstance;
  authenticateToken: (accessToken: string) => Promise<Caller>;
  add<R extends Route>(
    route: R,
    handleRequest: (input: HandlerInput<R>) => Promise<RouteResponse<R>>,
    limits?: RouteLimits,
  ): void;
}

const JSON_HEADERS = { 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' };

export function findCaller(request: FastifyRequest): Caller | null {
  return request.getDecorator<Caller | null>('caller');
}

export function createRouter(
  app: FastifyInstance,
  authenticateToken: (accessToken: string) => Promise<Caller>,
): Router {
  app.decorateRequest('caller', null);

  return {
    app,
    authenticateToken,
    add(route, handleRequest, limits) {
      app.route({
        ...limits,
        method: route.method,
        url: route.path,
        // Helmet's headers protect HTML, and it rebuilds them for each request.
        helmet: false,
        schema: {
          summary: route.summary,
          security: route.isPublic ? [] : [{ accessToken: [] }],
          ...(route.params && { params: route.params }),
          ...(route.query && { querystring: route.query }),
          ...(route.body && { body: route.body }),
          response: {
            ...(route.response ? { 200: route.response } : { 204: z.undefined() }),
            default: errorResponseSchema,
          },
        },
        // Authenticate before the body is read and validated.
        async onRequest(request) {
          if (route.isPublic) return;
          const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
          request.setDecorator('caller', await authenticateToken(accessToken));
        },
        async handler(request, reply) {
          const { params, query, body } = request;
          const input = { ...findCaller(request), params, query, body };
          const response = await handleRequest(input as HandlerInput<typeof route>);
          return reply
            .status(route.response ? 200 : 204)
            .headers(JSON_HEADERS)
            .send(response);
        },
      });
    },
  };
}
