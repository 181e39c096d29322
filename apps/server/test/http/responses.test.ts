import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createLimitedApp, getAuthorizationHeaders } from '../support/limitedApp.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

function postJson(url, payload, headers = {}) {
  return server.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { ...headers, 'content-type': 'application/json' },
  });
}

async function sendFailingRequest() {
  const app = await createLimitedApp(server);
  app.get('/failure', async () => {
    throw new Error('Internal detail');
  });
  return app.inject('/failure');
}

test.each(['/health', '/v1/me', '/v1/unknown', '/photos/%zz'])(
  'sends the injected clock’s time on %s',
  async (url) => {
    const response = await server.anonymous.get(url);

    expect(response.headers['x-server-time']).toBe('2027-01-12T14:00:00.000Z');
  },
);

test.each([
  ['/v1/unknown', 'not_found'],
  ['/photos/%zz', 'validation_failed'],
])('answers %s with %s', async (url, expectedCode) => {
  const response = await server.anonymous.get(url);

  expect(response.body.error.code).toBe(expectedCode);
});

test.each(['{"email":', '', 'null', '{"__proto__":{}}'])('refuses the body %j', async (payload) => {
  const response = await postJson('/v1/auth/codes', payload);

  expect(response.json().error.code).toBe('validation_failed');
});

test('accepts an empty JSON body on a route that takes none', async () => {
  const headers = getAuthorizationHeaders(await createDancer(server));

  const response = await postJson('/v1/me/export', '', headers);

  expect(response.statusCode).toBe(200);
});

test('answers a malformed id with not_found', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.get('/v1/bookings/no.such');

  expect(response.body.error.code).toBe('not_found');
});

test('accepts a body of 128 KiB', async () => {
  const response = await postJson('/v1/auth/sign-out', '{"refreshToken":"x"}'.padEnd(131_072));

  expect(response.statusCode).toBe(204);
});

test('names the limit when it refuses a larger body', async () => {
  const response = await postJson('/v1/auth/sign-out', '{"refreshToken":"x"}'.padEnd(131_073));

  expect(response.json().error).toEqual({
    code: 'payload_too_large',
    message: 'The body exceeds 131072 bytes',
  });
});

test('compresses a large response', async () => {
  const headers = { ...getAuthorizationHeaders(await createDancer(server)), 'accept-encoding': 'br, gzip' };

  const response = await server.app.inject({ url: '/v1/styles', headers });

  expect(JSON.parse(gunzipSync(response.rawPayload).toString()).items[0].id).toBe('salsa');
});

test('forbids caching of JSON responses', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.get('/v1/me');

  expect(response.headers['cache-control']).toBe('no-store');
});

test('hides the message of an unexpected error', async () => {
  const response = await sendFailingRequest();

  expect(response.json().error).toEqual({ code: 'internal_error', message: 'Internal server error' });
});

test('reports an unexpected error under the request id of its response', async () => {
  const response = await sendFailingRequest();

  expect(server.errorReporter.reports.at(-1)).toEqual({
    error: new Error('Internal detail'),
    tags: { requestId: response.headers['x-request-id'] },
  });
});
