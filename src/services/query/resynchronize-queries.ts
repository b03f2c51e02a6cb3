import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Resolves after a fetch that started after this call. A fetch that is already running may predate
 * the change on the server, but it finishes first: cancelling it would delay a screen's first data,
 * and on a slow network frequent calls would cancel every fetch.
 */
export async function resynchronizeQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}
