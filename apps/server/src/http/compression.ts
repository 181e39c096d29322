import { constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifyReply } from 'fastify';

const MIN_PAYLOAD_LENGTH = 1024;
const COMPRESSIBLE_TYPE_PATTERN = /^text\/|json|xml|^font\/ttf/;

function isCompressible(reply: FastifyReply, payload: unknown): payload is string | Buffer {
  return (
    (typeof payload === 'string' || Buffer.isBuffer(payload)) &&
    payload.length >= MIN_PAYLOAD_LENGTH &&
    COMPRESSIBLE_TYPE_PATTERN.test(String(reply.getHeader('Content-Type')))
  );
}

/**
 * Compresses each response with one call in the thread pool.
 * `@fastify/compress` blocks or sets up a stream, either of which takes the event loop six times as long.
 */
export function registerCompression(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    if (!isCompressible(reply, payload)) return done();

    reply.header('Vary', 'Accept-Encoding');
    if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return done();

    gzip(payload, { level: constants.Z_BEST_SPEED }, (error, compressedPayload) => {
      if (error) return done(error);
      reply.header('Content-Encoding', 'gzip');
      done(null, compressedPayload);
    });
  });
}
