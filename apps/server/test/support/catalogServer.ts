import { beforeEach } from 'vitest';
import { deleteAllData } from '../../dev/deleteAllData.ts';
import { startTestServer } from './testServer.ts';
import { createDancer } from './userFactories.ts';

/** Starts a server whose catalog is empty at the start of each test. `dancer` is filled in before each test. */
export async function startCatalogServer(settings = {}) {
  const server = await startTestServer(settings);
  const dancer = {};
  beforeEach(async () => {
    await deleteAllData(server);
    Object.assign(dancer, await createDancer(server));
  });
  return { server, dancer };
}
