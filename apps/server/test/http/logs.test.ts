import { sql } from 'kysely';
import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createLogger } from '../../src/logging/createLogger.ts';
import { createLimitedApp } from '../support/limitedApp.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
}

async function createLoggingApp() {
  const { lines, logger } = createRecordingLogger();
  return { lines, app: await createLimitedApp({ ...server, logger }) };
}

async function logRejection(promise) {
  const { lines, logger } = createRecordingLogger();
  await promise.catch((error) => logger.error({ err: error }));
  return lines[0];
}

describe('a request', () => {
  test('is logged as one JSON line with its id', async () => {
    const { app, lines } = await createLoggingApp();

    const response = await app.inject('/photos/unknown');

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      {
        level: 'info',
        requestId: response.headers['x-request-id'],
        method: 'GET',
        route: '/photos/:id',
        statusCode: 404,
      },
    ]);
  });

  test.each([
    { url: '/calendars/secret.ics' },
    { url: '/account/exports/secret' },
    { url: '/v1/classes?query=secret' },
    { url: '/unknown/secret' },
    { url: '/v1/me', headers: { authorization: 'Bearer secret' } },
    {
      url: '/v1/auth/sign-in',
      method: 'POST',
      payload: { email: 'secret@example.test', password: 'secret' },
    },
  ])('to $url is logged without its secret', async (request) => {
    const { app, lines } = await createLoggingApp();

    await app.inject(request);

    expect(lines).toEqual([expect.not.stringContaining('secret')]);
  });

  test('to upgrade a route that has no socket is logged without its URL', async () => {
    const { app, lines } = await createLoggingApp();
    const url = await app.listen({ host: '127.0.0.1', port: 0 });

    await once(new WebSocket(`${url}/photos/secret`), 'close');

    expect(lines.find((line) => line.includes('websocket'))).not.toContain('secret');
  });
});

describe('an error', () => {
  test.each([
    ['a rejected row', sql`insert into users (display_name) values ('Hanna Weber')`],
    ['a rejected value', sql`select ${'Hanna "H" Weber'}::integer`],
  ])('of PostgreSQL is logged without %s', async (_description, query) => {
    expect(await logRejection(query.execute(server.database))).not.toMatch(/Hanna|Weber/);
  });

  test('of PostgreSQL keeps its SQLSTATE, table and column', async () => {
    const line = await logRejection(sql`insert into users default values`.execute(server.database));

    expect(JSON.parse(line).err.message).toContain('(23502, users, created_at)');
  });

  test('of JSON.parse is logged without the text', async () => {
    expect(await logRejection(Promise.try(() => JSON.parse('Hello Hanna')))).not.toContain('Hanna');
  });

  test.each([
    ['its message', new Error('550 <hanna@example.test>: no such mailbox')],
    ['its cause', new Error('Delivery failed', { cause: new Error('hanna@example.test') })],
    ['a property', Object.assign(new Error('Delivery failed'), { rejected: ['hanna@example.test'] })],
    ['a thrown string', 'hanna@example.test'],
  ])('is logged without the address in %s', async (_description, error) => {
    expect(await logRejection(Promise.reject(error))).not.toContain('hanna');
  });

  test.each([
    ['GET /calendars/Zk3v_9Qx-7LmN2pR5sT8uW1yB4dF6hJ0.ics', 'GET /calendars/[token].ics'],
    ['GET /v1/classes?query=hanna', 'GET /v1/classes?[query]'],
    ['Invalid postgres://app:secret@db.example/app', 'Invalid [address]/app'],
    ['Booking 3f2b8c1e-7a4d-4e6f-9b0a-1c2d3e4f5a6b', 'Booking 3f2b8c1e-7a4d-4e6f-9b0a-1c2d3e4f5a6b'],
  ])('with the message %j is logged as %j', async (message, expectedMessage) => {
    const line = await logRejection(Promise.reject(new Error(message)));

    expect(JSON.parse(line).err.message).toBe(expectedMessage);
  });

  test('keeps its stack frames', async () => {
    const line = await logRejection(Promise.reject(new Error('Failure')));

    expect(JSON.parse(line).err.stack).toContain('logs.test.ts');
  });
});
