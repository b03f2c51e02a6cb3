import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';

import { useApi } from '../app/use-api';

export function getSpotQueryKey(spotId: string): QueryKey {
  return ['spot', spotId];
}

export function useSpot(spotId: string): UseQueryResult<ApiSchemas['Spot']> {
  const api = useApi();

  return useQuery({
    ...CACHE_POLICIES.persisted,
    queryKey: getSpotQueryKey(spotId),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/spots/{id}', { params: { path: { id: spotId } }, signal })),
  });
}
