// The entry point of the thread that `startGzipThread` starts. It answers each payload, in order.
import { parentPort } from 'node:worker_threads';
import { constants, gzipSync } from 'node:zlib';

parentPort?.on('message', (payload: string | Uint8Array) => {
  // A copy, since the result is a view of a larger buffer that would be sent whole.
  const { buffer } = new Uint8Array(gzipSync(payload, { level: constants.Z_BEST_SPEED }));
  parentPort?.postMessage(buffer, [buffer]);
});
