import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';

import { useApi } from './use-api';
import { FOLLOWS_QUERY_KEY } from './use-follows';
import { RECOMMENDATIONS_QUERY_KEY } from './use-recommendations';
import { getSpotQueryKey } from './use-spot';
import { getForecastQueryKey } from './use-spot-forecast';
import { SPOT_SEARCH_QUERY_KEY } from './use-spot-search';

export const ADD_SPOT_MUTATION_KEY = ['add-spot'];

/** Starts forecasting for the catalogue spot whose id is passed to `mutate`. Requires a session. */
export function useAddSpot(): UseMutationResult<ApiSchemas['Spot'], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: ADD_SPOT_MUTATION_KEY,
    mutationFn: (id) =>
      unwrapResponse(api.POST('/spots/{id}/activation', { params: { path: { id } } })),
    onSuccess: (spot) => {
      queryClient.setQueryData(getSpotQueryKey(spot.id), spot);
      void queryClient.invalidateQueries({ queryKey: SPOT_SEARCH_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: FOLLOWS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: RECOMMENDATIONS_QUERY_KEY });
      return queryClient.invalidateQueries({ queryKey: getForecastQueryKey(spot.id) });
    },
  });
}
