import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';

/** Starts, for the calling test file, a loopback server that records the events of Sentry envelopes. */
export async function startSentryServer() {
  const events = [];
  const httpServer = createServer(async (request, response) => {
    const [, itemHeader, item] = (await text(request)).split('\n').map((line) => JSON.parse(line));
    if (itemHeader.type === 'event') events.push(item);
    response.end('{}');
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => httpServer[Symbol.asyncDispose]());
  return { dsn: `http://key@127.0.0.1:${httpServer.address().port}/1`, events };
}
