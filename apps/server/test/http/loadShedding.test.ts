import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { holdLock, waitForBlockedQueries } from '../support/databaseLocks.ts';
import { createLimitedApp, getAuthorizationHeaders } from '../support/limitedApp.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

/** Starts an app in which one request for /v1/me waits for a lock. */
async function startSaturatedApp(maxActiveRequestCount = 1) {
  const app = await createLimitedApp(server, { maxActiveRequestCount });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = getAuthorizationHeaders(await createDancer(server));
  const releaseLock = await holdLock(server.databaseUrl, 'lock table sessions');
  const controller = new AbortController();
  const settled = Promise.allSettled([fetch(`${url}/v1/me`, { headers, signal: controller.signal })]);
  await waitForBlockedQueries(server.database);
  return { app, releaseLock, controller, settled };
}

async function getStatus(app, url = '/v1/operator') {
  return (await app.inject(url)).statusCode;
}

test('refuses a request above the limit without queueing it', async () => {
  const { app } = await startSaturatedApp();

  const response = await app.inject('/v1/operator');

  expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '2' } });
});

test('refuses a route that holds half of the limit', async () => {
  const { app } = await startSaturatedApp(2);

  expect(await getStatus(app, '/v1/me')).toBe(503);
});

test('serves the other routes while one holds half of the limit', async () => {
  const { app } = await startSaturatedApp(2);

  expect(await getStatus(app, '/v1/operator')).toBe(200);
});

test('still answers /health at the limit', async () => {
  const { app } = await startSaturatedApp();

  expect(await getStatus(app, '/health')).toBe(200);
});

test('accepts requests again once the active one is answered', async () => {
  const { app, releaseLock, settled } = await startSaturatedApp();

  await releaseLock();
  await settled;

  expect(await getStatus(app)).toBe(200);
});

test('accepts requests again after the active one was aborted', async () => {
  const { app, releaseLock, controller, settled } = await startSaturatedApp();
  controller.abort();
  await settled;

  await releaseLock();

  await expect.poll(() => getStatus(app)).toBe(200);
});

test('does not count a request whose body is still arriving', async () => {
  const app = await createLimitedApp(server, { maxActiveRequestCount: 1 });
  const bodyAwaited = Promise.withResolvers();
  app.addHook('preParsing', async () => bodyAwaited.resolve());
  const payload = new PassThrough();
  const headers = { 'content-type': 'application/json' };
  const slowResponse = app.inject({ method: 'POST', url: '/v1/auth/codes', headers, payload });
  await Promise.race([bodyAwaited.promise, slowResponse]);

  const status = await getStatus(app);

  payload.end();
  await slowResponse;
  expect(status).toBe(200);
});
