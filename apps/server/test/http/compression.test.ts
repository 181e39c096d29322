import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function getEncodedResponse(url, acceptEncoding = 'gzip') {
  return server.app.inject({ url, headers: { 'accept-encoding': acceptEncoding } });
}

test.each([
  ['gzip, deflate', 'gzip'],
  ['*', 'gzip'],
  ['br', undefined],
  ['gzip;q=0', undefined],
  ['', undefined],
])('answers Accept-Encoding "%s" with the encoding %s', async (acceptEncoding, expectedEncoding) => {
  const response = await getEncodedResponse('/static/site.css', acceptEncoding);

  expect(response.headers['content-encoding']).toBe(expectedEncoding);
});

test.each(['/v1/operator', '/static/salsa.webp'])('leaves %s uncompressed', async (url) => {
  const response = await getEncodedResponse(url);

  expect([response.statusCode, response.headers['content-encoding']]).toEqual([200, undefined]);
});

test('compresses an HTML page', async () => {
  const response = await getEncodedResponse('/account/delete');

  expect(gunzipSync(response.rawPayload).toString()).toContain('</html>');
});

test('tells caches that an uncompressed response depends on Accept-Encoding', async () => {
  const response = await getEncodedResponse('/static/site.css', 'identity');

  expect(response.headers.vary).toBe('Accept-Encoding');
});

test('sends each of several concurrent responses its own body', async () => {
  const responses = await Promise.all(
    ['/static/site.css', '/openapi.json', '/account/delete'].map((url) => getEncodedResponse(url)),
  );

  expect(responses.map((response) => gunzipSync(response.rawPayload).toString())).toEqual([
    expect.stringContaining('@font-face'),
    expect.stringContaining('"openapi"'),
    expect.stringContaining('</html>'),
  ]);
});
