import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time/time';

import { isNetworkError, isServerError } from '../api/api-error';

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = isNetworkError(error) || isServerError(error);
  return isTransient && failureCount < 1 && onlineManager.isOnline();
}

export function createQueryClient(onNetworkError: () => void): QueryClient {
  function handleError(error: Error): void {
    if (isNetworkError(error)) onNetworkError();
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    // With `networkMode: 'always'` an offline call fails, and the screen says so, instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: MINUTE_MS,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Public queries keep their data while they refetch, so the screens that show them stay mounted. */
export async function resetQueriesForNewUser(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.resetQueries({ predicate: (query) => query.meta?.isUserScoped === true }),
    queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isUserScoped }),
  ]);
}
