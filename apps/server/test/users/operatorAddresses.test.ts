import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const OPERATOR = {
  termsUrl: 'https://studio.example/terms',
  privacyUrl: 'https://studio.example/privacy',
  supportEmail: 'help@studio.example',
};

const server = await startTestServer({ operator: OPERATOR });

test('returns the configured addresses without a session', async () => {
  const response = await server.anonymous.get('/v1/operator');

  expect(response.body).toEqual(OPERATOR);
});

test.each([
  ['/terms', 'https://studio.example/terms'],
  ['/privacy', 'https://studio.example/privacy'],
  ['/support', 'mailto:help@studio.example'],
])('redirects %s to %s', async (path, location) => {
  const response = await server.anonymous.get(path);

  expect(response).toMatchObject({ status: 302, headers: { location } });
});
