import { beforeAll } from 'vitest';
import { seedDemoData } from '../../dev/demo/seedDemoData.ts';
import { START_TIME } from './startTime.ts';
import { startTestServer } from './testServer.ts';

const SEED_TIMEOUT_MS = 180_000;

/** Starts a server that has the demo data as of `START_TIME`. */
export async function startDemoServer() {
  const server = await startTestServer();
  beforeAll(() => {
    server.clock.freeze(START_TIME);
    return seedDemoData(server);
  }, SEED_TIMEOUT_MS);
  return server;
}
