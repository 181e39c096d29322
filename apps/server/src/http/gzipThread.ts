import { Worker } from 'node:worker_threads';

interface GzipThread {
  compress(payload: string | Buffer): Promise<Buffer>;
  stop(): Promise<unknown>;
}

/** By default, V8 would let the thread's garbage grow with the machine's memory. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8 };

/**
 * Starts a thread that compresses payloads. `zlib.gzip` and `@fastify/compress` set up a stream for each one on the
 * event loop, which costs a list route about a sixth of its throughput. An error in the thread is an uncaught exception.
 */
export function startGzipThread(): GzipThread {
  const worker = new Worker(new URL('gzipWorker.ts', import.meta.url), { resourceLimits: RESOURCE_LIMITS });
  const pendingResolvers: ((compressedPayload: Buffer) => void)[] = [];
  worker.on('message', (buffer: ArrayBuffer) => pendingResolvers.shift()?.(Buffer.from(buffer)));

  return {
    compress(payload) {
      worker.postMessage(payload);
      return new Promise((resolve) => pendingResolvers.push(resolve));
    },
    stop: () => worker.terminate(),
  };
}
