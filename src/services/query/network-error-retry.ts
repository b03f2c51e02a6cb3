import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time/time';

import { isNetworkError } from '../api/api-error';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * Refetches the mounted queries that got no response, until the returned function is called. An
 * outage that ends before the connectivity probe runs causes no reconnect, which would refetch them.
 */
export function startNetworkErrorRetry(queryClient: QueryClient): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchFailedQueries(): void {
    retryTimer = undefined;
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => isNetworkError(state.error),
    });
  }

  const removeListener = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    retryTimer ??= setTimeout(refetchFailedQueries, RETRY_DELAY_MS);
  });

  return () => {
    removeListener();
    clearTimeout(retryTimer);
  };
}
