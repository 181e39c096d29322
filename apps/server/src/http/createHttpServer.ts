import { MINUTE_MS } from '@eightcount/domain/durations';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../ApiError.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Clock } from '../ports/Clock.ts';
import { registerBodyParsers } from './bodyParsers.ts';
import { compileSerializer } from './compileSerializer.ts';
import { registerCompression } from './compression.ts';
import { registerErrorHandler, sendApiError } from './errorHandler.ts';
import { createHealthCheck, registerHealthRoute } from './health.ts';
import { registerLoadShedding } from './loadShedding.ts';
import { registerOpenApi } from './openApi.ts';
import { registerRateLimits } from './rateLimits.ts';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 2 * MINUTE_MS;
const SOCKET_OPTIONS = { maxPayload: 64 * 1024, closeTimeout: 5000 };
const GOING_AWAY_CLOSE_CODE = 1001;

function setCommonHeaders(reply: FastifyReply, clock: Clock): void {
  reply.header('X-Server-Time', clock.now().toISOString()).header('X-Request-Id', reply.request.id);
  // A connection that stayed open after its last response would delay the shutdown.
  if (!reply.server.server.listening) reply.header('Connection', 'close');
}

function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // Log the route's pattern: a URL can hold a token or search text.
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'Request');
    done();
  });
}

/** Creates the Fastify instance with everything that is common to all routes. */
export async function createHttpServer({
  settings,
  logger,
  clock,
  database,
  errorReporter,
}: Dependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // Serve a request that arrives on an open connection during the shutdown.
    return503OnClosing: false,
    frameworkErrors(_error, _request, reply: FastifyReply) {
      setCommonHeaders(reply, clock);
      sendApiError(reply, new ApiError('validation_failed', 'The path is malformed or too long'));
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  registerBodyParsers(app);
  registerErrorHandler(app, errorReporter);
  registerRequestLog(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    setCommonHeaders(reply, clock);
    done();
  });

  // The dev server's pages are served over HTTP.
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(GOING_AWAY_CLOSE_CODE);
    },
  });
  registerCompression(app);

  const checkHealth = createHealthCheck(database);
  if (settings.limits) {
    await registerLoadShedding(app, settings.limits.maxActiveRequestCount, checkHealth);
    await registerRateLimits(app, settings.limits);
  }
  await registerOpenApi(app);
  registerHealthRoute(app, checkHealth);
  return app;
}
