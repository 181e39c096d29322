import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies.ts';
import { registerErrorHandler } from './errorHandler.ts';
import { registerOpenApi } from './openApi.ts';

const MAX_SOCKET_FRAME_BYTES = 64 * 1024;

/** Creates the Fastify instance with everything that is common to all routes. */
export async function createHttpServer({
  logger,
  clock,
  database,
  errorReporter,
}: Dependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = Fastify({ loggerInstance, genReqId: () => randomUUID() });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandler(app, errorReporter);

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('X-Server-Time', clock.now().toISOString());
    done();
  });
  await app.register(helmet);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  await registerOpenApi(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
  return app;
}
