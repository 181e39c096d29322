import { createContext, use } from 'react';
import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Services } from './services';
import { updateSession } from './sessionStore';

/** Creates a client that can only act as `userId`, so that no request continues under the next account. */
export function createAccountApi(
  { httpClient, sessionStore }: Services,
  userId: string | undefined,
): ApiClient {
  return createApiClient(httpClient, {
    getSession() {
      const { session } = sessionStore.getState();
      return session?.user.id === userId ? session : null;
    },
    onRefreshed: (session) => updateSession(sessionStore, session),
    onRefreshRejected: () => sessionStore.setState({ session: null, selectedRole: null }),
  });
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext provider');
  return api;
}
