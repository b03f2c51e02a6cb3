import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';

import { useApi } from '../app/use-api';
import { useServerEvents, useSpotSubscription } from '../app/use-server-events';

export type Occupancy = ApiSchemas['Occupancy'];

export const OCCUPANCY_QUERY_KEY = ['occupancy'];

function getQueryKey(spotId: string): QueryKey {
  return [...OCCUPANCY_QUERY_KEY, spotId];
}

/** Events and responses can arrive out of order. Returns whichever count is the newer one. */
export function storeOccupancy(queryClient: QueryClient, occupancy: Occupancy): Occupancy {
  const queryKey = getQueryKey(occupancy.spotId);
  const cached = queryClient.getQueryData<Occupancy>(queryKey);
  if (cached && cached.revision > occupancy.revision) return cached;
  queryClient.setQueryData(queryKey, occupancy);
  return occupancy;
}

export function useOccupancy(spotId: string): UseQueryResult<Occupancy> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(spotId);

  useSpotSubscription({ channel: 'occupancy', spotIds: [spotId] }, queryKey);
  useServerEvents((event) => {
    if (event.type === 'occupancy' && event.spotId === spotId) storeOccupancy(queryClient, event);
  });

  return useQuery({
    queryKey,
    staleTime: 0,
    async queryFn({ signal }) {
      const request = api.GET('/spots/{id}/occupancy', {
        params: { path: { id: spotId } },
        signal,
      });
      return storeOccupancy(queryClient, await unwrapResponse(request));
    },
  });
}
