import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { startGzipThread } from './gzipThread.ts';

const MIN_PAYLOAD_LENGTH = 1024;
const COMPRESSIBLE_TYPE_PATTERN = /^text\/|json|xml|^font\/ttf/;

function isCompressible(reply: FastifyReply, payload: unknown): payload is string | Buffer {
  return (
    (typeof payload === 'string' || Buffer.isBuffer(payload)) &&
    payload.length >= MIN_PAYLOAD_LENGTH &&
    COMPRESSIBLE_TYPE_PATTERN.test(String(reply.getHeader('Content-Type')))
  );
}

export function registerCompression(app: FastifyInstance): void {
  const gzipThread = startGzipThread();
  app.addHook('onClose', () => gzipThread.stop());

  app.addHook('onSend', (request, reply, payload, done) => {
    if (!isCompressible(reply, payload)) return done();

    reply.header('Vary', 'Accept-Encoding');
    if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return done();

    gzipThread.compress(payload).then((compressedPayload) => {
      reply.header('Content-Encoding', 'gzip');
      done(null, compressedPayload);
    }, done);
  });
}
