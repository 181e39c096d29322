import { errorResponseSchema } from '@eightcount/contracts/errors';
import { RequestError } from '@eightcount/contracts/requestError';
import type { Route, RouteInput, RouteResponse } from '@eightcount/contracts/route';
import type { Network } from '../ports/Network';

export interface HttpClient {
  request: <R extends Route>(
    route: R,
    input: RouteInput<R>,
    accessToken?: string,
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
  async function fetchJson(
    route: Route,
    parts: RequestParts,
    accessToken?: string,
  ): Promise<{ response: Response; json: unknown }> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await network.fetch(network.serverUrl + buildPath(route, parts), {
        method: route.method,
        headers: {
          ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
          ...(parts.body !== undefined && { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(parts.body),
        signal: controller.signal,
      });
      return { response, json: response.status === 204 ? undefined : await response.json() };
    } catch (error) {
      // A body that is not JSON came from a proxy or a captive portal, not from the server.
      throw new RequestError('network_error', `${route.method} ${route.path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async request(route, input, accessToken) {
      const { response, json } = await fetchJson(route, input as RequestParts, accessToken);
      const serverTime = response.headers.get('X-Server-Time');
      if (serverTime) onServerTime(new Date(serverTime));
      if (response.ok) return json as RouteResponse<typeof route>;

      const error = errorResponseSchema.safeParse(json).data?.error;
      throw new RequestError(
        error?.code ?? 'internal_error',
        error?.message ?? `Unexpected status ${response.status}`,
      );
    },
  };
}
