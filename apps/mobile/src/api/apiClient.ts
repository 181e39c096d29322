import type { Session } from '@eightcount/contracts/auth';
import { hasErrorCode, RequestError } from '@eightcount/contracts/requestError';
import type { Route, RouteInput, RouteResponse } from '@eightcount/contracts/route';
import { routes } from '@eightcount/contracts/routes';
import type { HttpClient } from './httpClient';

/** The session of one account. `getSession` returns null once that account has signed out. */
export interface SessionSource {
  getSession: () => Session | null;
  onRefreshed: (session: Session) => void;
  onRefreshRejected: () => void;
}

export interface ApiClient {
  request: <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteResponse<R>>;
  /** Calls `send` with the access token. If it throws `unauthenticated`, refreshes the token and calls it once more. */
  withAccessToken: <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;
}

export function createApiClient(httpClient: HttpClient, sessionSource: SessionSource): ApiClient {
  let pendingRefresh: Promise<void> | undefined;

  function getSession(): Session {
    const session = sessionSource.getSession();
    if (!session) throw new RequestError('unauthenticated', 'The account has signed out');
    return session;
  }

  function isCurrentToken(refreshToken: string): boolean {
    return sessionSource.getSession()?.refreshToken === refreshToken;
  }

  async function refreshSession(refreshToken: string): Promise<void> {
    try {
      const session = await httpClient.request(routes.refreshSession, { body: { refreshToken } });
      if (isCurrentToken(refreshToken)) sessionSource.onRefreshed(session);
    } catch (error) {
      // Only the server's rejection signs out. A network failure does not.
      if (hasErrorCode(error, 'unauthenticated') && isCurrentToken(refreshToken))
        sessionSource.onRefreshRejected();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function withAccessToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    const { accessToken, refreshToken } = getSession();
    try {
      return await send(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      if (isCurrentToken(refreshToken)) pendingRefresh ??= refreshSession(refreshToken);
      await pendingRefresh;
      return send(getSession().accessToken);
    }
  }

  return {
    withAccessToken,
    request: (route, input) =>
      route.isPublic
        ? httpClient.request(route, input)
        : withAccessToken((accessToken) => httpClient.request(route, input, accessToken)),
  };
}
