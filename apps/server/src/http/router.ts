import { errorResponseSchema } from '@eightcount/contracts/errors';
import type { Route, RouteRequest, RouteResponse } from '@eightcount/contracts/route';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

export interface Caller {
  actorId: string;
  sessionId: string;
}

type HandlerInput<R extends Route> = RouteRequest<R> & (R extends { isPublic: true } ? unknown : Caller);

export interface Router {
  /** For routes outside the route table: HTML, images and sockets. */
  app: FastifyInstance;
  authenticateToken: (accessToken: string) => Promise<Caller>;
  add<R extends Route>(route: R, handleRequest: (input: HandlerInput<R>) => Promise<RouteResponse<R>>): void;
}

export function createRouter(
  app: FastifyInstance,
  authenticateToken: (accessToken: string) => Promise<Caller>,
): Router {
  app.decorateRequest('caller', null);

  return {
    app,
    authenticateToken,
    add(route, handleRequest) {
      app.route({
        method: route.method,
        url: route.path,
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
          const input = { ...request.getDecorator<Caller | null>('caller'), params, query, body };
          const response = await handleRequest(input as HandlerInput<typeof route>);
          return reply.status(route.response ? 200 : 204).send(response);
        },
      });
    },
  };
}
