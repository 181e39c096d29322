import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createFakeErrorReporter } from '../../dev/fakes/fakeErrorReporter.ts';
import { createDatabase } from '../../src/db/database.ts';
import { holdUserLock, waitForBlockedQueries } from '../support/databaseLocks.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { createLimitedApp, getAuthorizationHeaders } from '../support/limitedApp.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

async function startAppBehindProxy() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = createDatabase(proxy.url, 2, server.logger);
  const errorReporter = createFakeErrorReporter(server.logger);
  const app = await createLimitedApp({ ...server, database, errorReporter });
  const headers = getAuthorizationHeaders(await createDancer(server));
  const getStatus = async (url) => (await app.inject({ url, headers })).statusCode;
  return { proxy, app, errorReporter, getStatus };
}

test.each(['/health', '/v1/me'])('%s answers 503 while the database is disconnected', async (url) => {
  const { proxy, getStatus } = await startAppBehindProxy();

  proxy.disconnect();

  expect(await getStatus(url)).toBe(503);
});

test('/health answers 503 while the database does not respond', async () => {
  const { proxy, getStatus } = await startAppBehindProxy();

  proxy.stall();

  expect(await getStatus('/health')).toBe(503);
});

test('refuses requests, instead of waiting, once a health check has timed out', async () => {
  const { proxy, app, getStatus } = await startAppBehindProxy();
  proxy.stall();

  await expect.poll(() => app.isUnderPressure()).toBe(true);

  expect(await getStatus('/v1/operator')).toBe(503);
});

test('does not report an outage as an error of each request', async () => {
  const { proxy, errorReporter, getStatus } = await startAppBehindProxy();
  proxy.disconnect();

  await getStatus('/v1/me');

  expect(errorReporter.reports).toEqual([]);
});

test('recovers when the database returns', async () => {
  const { proxy, getStatus } = await startAppBehindProxy();
  proxy.disconnect();
  await getStatus('/v1/me');

  proxy.restore();

  await expect.poll(() => getStatus('/v1/me')).toBe(200);
});

test('answers 503 when PostgreSQL terminates the connection of a transaction', async () => {
  const dancer = await createDancer(server);
  await server.jobQueue.drain();
  await holdUserLock(server, dancer);
  const responsePromise = dancer.patch('/v1/me', { timeZone: 'Europe/Lisbon' });
  await waitForBlockedQueries(server.database);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);

  expect((await responsePromise).body.error.code).toBe('service_unavailable');
});
