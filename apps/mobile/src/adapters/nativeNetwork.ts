import type { Network, Upload } from '../ports/Network';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uses `XMLHttpRequest`, because `fetch` does not report upload progress. */
function uploadFile({ url, headers, file, onProgress }: Upload): Promise<Response> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve(new Response(request.responseText, { status: request.status }));
    request.onerror = request.ontimeout = () => reject(new TypeError('Network request failed'));
    request.send(file);
  });
}

export function createNativeNetwork(serverUrl: string): Network {
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    uploadFile,
    createWebSocket: (url) => new WebSocket(url),
  };
}
