import { createNativeNetwork } from '../../src/adapters/nativeNetwork';

function startUpload(onProgress = () => undefined) {
  const request = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn() };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  const pendingResponse = createNativeNetwork('').uploadFile({
    url: '/v1/photos',
    headers: {},
    file: new Blob(),
    onProgress,
  });
  return { request, pendingResponse };
}

test('reports an upload’s progress as a fraction', () => {
  const fractions = [];
  const { request } = startUpload((fraction) => fractions.push(fraction));

  request.upload.onprogress({ loaded: 250, total: 1000 });

  expect(fractions).toEqual([0.25]);
});

test('resolves a refused upload to the server’s response', async () => {
  const { request, pendingResponse } = startUpload();

  Object.assign(request, { status: 413, responseText: '{}' }).onload();

  expect((await pendingResponse).status).toBe(413);
});

test('rejects an upload that times out', async () => {
  const { request, pendingResponse } = startUpload();

  request.ontimeout();

  await expect(pendingResponse).rejects.toThrow('Network request failed');
});
