import { emailSchema } from '@eightcount/contracts/auth';
import { instantSchema } from '@eightcount/contracts/primitives';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../src/ApiError.ts';
import { createDevSession } from './createDevSession.ts';
import type { DevServer } from './devServer.ts';
import { FAULT_MODES, GATEWAY_OPERATIONS } from './fakes/faultInjectingGateway.ts';

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

const paymentFaultSchema = z.object({ operation: z.enum(GATEWAY_OPERATIONS), mode: z.enum(FAULT_MODES) });

export const devRoutes: FastifyPluginAsyncZod<{ server: DevServer }> = async (app, { server }) => {
  app.addHook('onRequest', async (request) => {
    if (!LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress ?? '')) {
      throw new ApiError('not_found', '/dev routes answer loopback callers only');
    }
  });

  app.post('/dev/sessions', { schema: { body: z.object({ email: emailSchema }) } }, ({ body }) =>
    createDevSession(server, body.email),
  );

  app.put('/dev/clock', { schema: { body: z.object({ now: instantSchema }) } }, async ({ body }, reply) => {
    await server.scheduler.stop();
    server.clock.freeze(body.now);
    return reply.status(204).send();
  });

  app.delete('/dev/clock', (_request, reply) => {
    server.clock.resume();
    server.scheduler.start();
    return reply.status(204).send();
  });

  app.post('/dev/jobs/run', async (_request, reply) => {
    await server.runJobs();
    return reply.status(204).send();
  });

  app.put('/dev/payment-fault', { schema: { body: paymentFaultSchema } }, ({ body }, reply) => {
    server.paymentGateway.failNextCall(body.operation, body.mode);
    return reply.status(204).send();
  });

  app.get('/dev/payments', async () => ({
    items: await server.database.selectFrom('ledgerPayments').select(['id', 'status']).execute(),
  }));

  app.get(
    '/dev/emails',
    { schema: { querystring: z.object({ to: emailSchema.optional() }) } },
    ({ query }) => ({ items: server.mailSender.listMails(query.to) }),
  );

  app.get(
    '/dev/pushes',
    { schema: { querystring: z.object({ token: z.string().optional() }) } },
    ({ query }) => ({ items: server.pushSender.listPushes(query.token) }),
  );
};
