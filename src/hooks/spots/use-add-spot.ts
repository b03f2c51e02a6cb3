import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { FOLLOWS_QUERY_KEY } from './use-follows';
import { RECOMMENDATIONS_QUERY_KEY } from './use-recommendations';
import { getSpotQueryKey } from './use-spot';
import { getForecastQueryKey } from './use-spot-forecast';
import { SPOT_SEARCH_QUERY_KEY } from './use-spot-search';

export const ADD_SPOT_MUTATION_KEY = ['add-spot'];

/** Starts forecasting for the catalogue spot whose id is passed to `mutate`. Requires a session. */
export function useAddSpotMutation(): UseMutationResult<ApiSchemas['Spot'], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: ADD_SPOT_MUTATION_KEY,
    mutationFn: (id) =>
      unwrapResponse(api.POST('/spots/{id}/activation', { params: { path: { id } } })),
    onSuccess: (spot) => {
      queryClient.setQueryData(getSpotQueryKey(spot.id), spot);
      void resynchronizeQueries(queryClient, SPOT_SEARCH_QUERY_KEY);
      void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
      void resynchronizeQueries(queryClient, RECOMMENDATIONS_QUERY_KEY);
      return resynchronizeQueries(queryClient, getForecastQueryKey(spot.id));
    },
  });
}
