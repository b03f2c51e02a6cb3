import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { ApiSchemas } from '@/services/api/api-client';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useServerEvents, useSpotSubscription } from '../app/use-server-events';
import { FOLLOWS_QUERY_KEY } from '../spots/use-follows';
import { storeOccupancy, type Occupancy } from './use-occupancy';

function updateFollowList(queryClient: QueryClient, { spotId, checkInCount }: Occupancy): void {
  const state = queryClient.getQueryState<ApiSchemas['FollowList']>(FOLLOWS_QUERY_KEY);
  if (!state?.data) return;
  const follows = state.data.follows.map((follow) =>
    follow.spotId === spotId ? { ...follow, checkInCount } : follow,
  );
  // A new count does not make the list's forecasts any newer.
  queryClient.setQueryData(
    FOLLOWS_QUERY_KEY,
    { ...state.data, follows },
    { updatedAt: state.dataUpdatedAt },
  );
  // A pending response may hold the previous count.
  if (state.fetchStatus === 'fetching') void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
}

/** Keeps the `checkInCount` of these spots current in the result of `useFollows`. */
export function useLiveCheckInCounts(spotIds: string[]): void {
  const queryClient = useQueryClient();

  useSpotSubscription({ channel: 'occupancy', spotIds }, FOLLOWS_QUERY_KEY);
  useServerEvents((event) => {
    if (event.type !== 'occupancy' || !spotIds.includes(event.spotId)) return;
    updateFollowList(queryClient, storeOccupancy(queryClient, event));
  });
}
