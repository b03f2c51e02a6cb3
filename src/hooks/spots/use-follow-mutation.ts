import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/api-client';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { FOLLOWS_QUERY_KEY } from './use-follows';

interface FollowChange {
  spotId: string;
  isFollowing: boolean;
}

/** The mutation stays pending until the list of follows shows the change. */
export function useFollowMutation(): UseMutationResult<void, Error, FollowChange> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ spotId, isFollowing }) {
      const params = { path: { spotId } };
      if (isFollowing) await unwrapResponse(api.PUT('/follows/{spotId}', { params, body: {} }));
      else await unwrapResponse(api.DELETE('/follows/{spotId}', { params }));
    },
    onSuccess: () => resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY),
  });
}
