import { errorResponseSchema } from '@eightcount/contracts/errors';
import { RequestError } from '@eightcount/contracts/requestError';
import type { Route, RouteInput, RouteResponse } from '@eightcount/contracts/route';
import type { Network, Upload } from '../ports/Network';

export interface HttpClient {
  request: <R extends Route>(
    route: R,
    input: RouteInput<R>,
    accessToken?: string,
  ) => Promise<RouteResponse<R>>;
  uploadFile: <R extends Route>(
    route: R,
    upload: Pick<Upload, 'file' | 'onProgress'>,
    accessToken: string,
  ) => Promise<RouteResponse<R>>;
}

type QueryValue = string | number | boolean;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, QueryValue | QueryValue[] | undefined>;
  body?: unknown;
}

const REQUEST_TIMEOUT_MS = 20_000;

function buildPath(route: Route, { params = {}, query = {} }: RequestParts): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function createHttpClient(network: Network, onServerTime: (serverTime: Date) => void): HttpClient {
  /** Returns the body of a successful response. Throws a `RequestError` otherwise. */
  async function readResponse<R extends Route>(
    route: R,
    pendingResponse: Promise<Response>,
  ): Promise<RouteResponse<R>> {
    function throwNetworkError(error: unknown): never {
      throw new RequestError('network_error', `${route.method} ${route.path} failed: ${String(error)}`);
    }

    const response = await pendingResponse.catch(throwNetworkError);
    // A body that is not JSON came from a proxy or a captive portal, not from the server.
    const json: unknown =
      response.status === 204 ? undefined : await response.json().catch(throwNetworkError);
    const serverTime = response.headers.get('X-Server-Time');
    if (serverTime) onServerTime(new Date(serverTime));
    if (response.ok) return json as RouteResponse<R>;

    const error = errorResponseSchema.safeParse(json).data?.error;
    throw new RequestError(
      error?.code ?? 'internal_error',
      error?.message ?? `Unexpected status ${response.status}`,
    );
  }

  return {
    request(route, input, accessToken) {
      const parts = input as RequestParts;
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      const pendingResponse = network.fetch(network.serverUrl + buildPath(route, parts), {
        method: route.method,
        headers: {
          ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
          ...(parts.body !== undefined && { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(parts.body),
        signal: controller.signal,
      });
      return readResponse(route, pendingResponse).finally(() => clearTimeout(timer));
    },
    uploadFile(route, upload, accessToken) {
      const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': upload.file.type };
      return readResponse(
        route,
        network.uploadFile({ ...upload, url: network.serverUrl + route.path, headers }),
      );
    },
  };
}
