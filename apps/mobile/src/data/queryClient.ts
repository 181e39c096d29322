import { isTransientError } from '@eightcount/contracts/requestError';
import { SECOND_MS } from '@eightcount/domain/durations';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        retryDelay: 500,
      },
      // The default would pause an offline mutation and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
