import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import type { ApiSchemas } from '@/services/api/api-client';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { FOLLOWS_QUERY_KEY } from './use-follows';
import { type Occupancy, storeOccupancy } from './use-occupancy';
import { useServerEvents, useSpotSubscription } from './use-server-events';

function updateFollowLists(queryClient: QueryClient, { spotId, checkInCount }: Occupancy): void {
  const filter = { queryKey: FOLLOWS_QUERY_KEY };
  for (const [queryKey, list] of queryClient.getQueriesData<ApiSchemas['FollowList']>(filter)) {
    if (!list) continue;
    const follows = list.follows.map((follow) =>
      follow.spotId === spotId ? { ...follow, checkInCount } : follow,
    );
    // A new count does not make the list's forecasts any newer.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...list, follows }, { updatedAt });
  }
  // A response that is under way may hold the previous count.
  if (queryClient.isFetching(filter) > 0) void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
}

/** Keeps the `checkInCount` of these spots current in the result of `useFollows`. */
export function useLiveCheckInCounts(spotIds: string[]): void {
  const queryClient = useQueryClient();

  useSpotSubscription({ channel: 'occupancy', spotIds }, FOLLOWS_QUERY_KEY);
  useServerEvents((event) => {
    if (event.type !== 'occupancy' || !spotIds.includes(event.spotId)) return;
    updateFollowLists(queryClient, storeOccupancy(queryClient, event));
  });
}
