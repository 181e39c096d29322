import { routes } from '@eightcount/contracts/routes';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { body: document } = await server.anonymous.get('/openapi.json');

test.each(Object.entries(routes))('describes %s', (_name, { method, path, summary }) => {
  const operation = document.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];

  expect(operation).toMatchObject({ summary });
});

test('describes a request body', () => {
  const { schema } = document.paths['/v1/auth/sign-in'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['email', 'password']);
});

test.each([
  ['200', ['accessToken', 'refreshToken', 'user']],
  ['default', ['error']],
])('describes the %s response', (status, expectedFields) => {
  const { schema } = document.paths['/v1/auth/sign-in'].post.responses[status].content['application/json'];

  expect(schema.required).toEqual(expectedFields);
});

test.each([
  ['/v1/me', [{ accessToken: [] }]],
  ['/v1/operator', []],
])('states whether %s needs an access token', (path, expectedSecurity) => {
  expect(document.paths[path].get.security).toEqual(expectedSecurity);
});
