import { describe, expect, test } from 'vitest';
import { createLimitedApp, getAuthorizationHeaders } from '../support/limitedApp.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createEmail } from '../support/userFactories.ts';

const PROXY_ADDRESS = '192.0.2.1';

const server = await startTestServer();

function getMe(app, user) {
  return app.inject({ url: '/v1/me', headers: getAuthorizationHeaders(user) });
}

function getOperator(app, remoteAddress, headers = {}) {
  return app.inject({ url: '/v1/operator', remoteAddress, headers });
}

describe('per user', () => {
  test('refuses the request above the limit', async () => {
    const app = await createLimitedApp(server, { userRequestsPerMinute: 1 });
    const dancer = await createDancer(server);
    await getMe(app, dancer);

    const response = await getMe(app, dancer);

    expect(response.json().error.code).toBe('rate_limited');
  });

  test.each(['/v1/photos', '/v1/me/export'])('refuses the 21st request to %s in a minute', async (url) => {
    const app = await createLimitedApp(server);
    const request = { method: 'POST', url, headers: getAuthorizationHeaders(await createDancer(server)) };
    await Promise.all(Array.from({ length: 20 }, () => app.inject(request)));

    const response = await app.inject(request);

    expect(response.statusCode).toBe(429);
  });

  test('counts users who share an IP address separately', async () => {
    const app = await createLimitedApp(server, { userRequestsPerMinute: 1, ipRequestsPerMinute: 1 });
    await getMe(app, await createDancer(server));

    const response = await getMe(app, await createDancer(server));

    expect(response.statusCode).toBe(200);
  });
});

describe('per IP address', () => {
  test.each([
    ['203.0.113.1', '203.0.113.1', 429],
    ['203.0.113.1', '203.0.113.2', 200],
    ['2001:db8::1', '2001:db8::2', 429],
  ])('after a request from %s, answers %s with %i', async (firstAddress, secondAddress, expectedStatus) => {
    const app = await createLimitedApp(server, { ipRequestsPerMinute: 1 });
    await getOperator(app, firstAddress);

    const response = await getOperator(app, secondAddress);

    expect(response.statusCode).toBe(expectedStatus);
  });

  test('says when to retry', async () => {
    const app = await createLimitedApp(server, { ipRequestsPerMinute: 1 });
    await getOperator(app, '203.0.113.1');

    const response = await getOperator(app, '203.0.113.1');

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test.each([
    ['counts the clients of a trusted proxy separately', PROXY_ADDRESS, '203.0.113.2', 200],
    ['ignores an address that a client put before its own', PROXY_ADDRESS, '203.0.113.2, 203.0.113.1', 429],
    ['ignores X-Forwarded-For from an untrusted peer', '198.51.100.1', '203.0.113.2', 429],
  ])('%s', async (_title, peerAddress, secondHeader, expectedStatus) => {
    const app = await createLimitedApp(server, { ipRequestsPerMinute: 1, trustedProxies: [PROXY_ADDRESS] });
    await getOperator(app, peerAddress, { 'x-forwarded-for': '203.0.113.1' });

    const response = await getOperator(app, peerAddress, { 'x-forwarded-for': secondHeader });

    expect(response.statusCode).toBe(expectedStatus);
  });

  test('has a lower limit on a route that sends codes', async () => {
    const app = await createLimitedApp(server, { credentialRequestsPerMinute: 1 });
    const requestCode = () =>
      app.inject({ method: 'POST', url: '/v1/auth/codes', payload: { email: createEmail() } });
    await requestCode();

    const response = await requestCode();

    expect(response.statusCode).toBe(429);
  });

  test('does not limit /health', async () => {
    const app = await createLimitedApp(server, { ipRequestsPerMinute: 1 });
    await app.inject('/health');

    const response = await app.inject('/health');

    expect(response.statusCode).toBe(200);
  });
});
