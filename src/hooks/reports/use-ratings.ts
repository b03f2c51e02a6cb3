import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Sport } from '@/domain/account/sport';
import { MINUTE_MS } from '@/domain/time/time';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { useToast } from '../ui/use-toast';

export type WindowRating = ApiSchemas['WindowRating'];
export type RatingsQuery = UseQueryResult<ApiSchemas['RatingList']>;
export type RatingMutation = UseMutationResult<
  WindowRating,
  Error,
  WindowRating & { stars: number }
>;

/** A refresh can still move the end of a running window, so the app polls for it. */
const RUNNING_WINDOW_POLL_INTERVAL_MS = 5 * MINUTE_MS;

function getRatingsQueryKey(spotId: string, sport: Sport): QueryKey {
  return ['ratings', spotId, sport];
}

export function useRatings(
  spotId: string,
  sport: Sport,
  { isEnabled }: { isEnabled: boolean },
): RatingsQuery {
  const api = useApi();

  return useQuery({
    ...CACHE_POLICIES.user,
    queryKey: getRatingsQueryKey(spotId, sport),
    queryFn: ({ signal }) => {
      const params = { path: { id: spotId }, query: { sport } };
      return unwrapResponse(api.GET('/spots/{id}/ratings', { params, signal }));
    },
    refetchInterval: ({ state }) =>
      state.data?.runningWindow ? RUNNING_WINDOW_POLL_INTERVAL_MS : false,
    enabled: isEnabled,
  });
}

export function useRatingMutation(): RatingMutation {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    // Requests of one scope run in order, so the last tap is the stored rating.
    scope: { id: 'rating' },
    mutationFn: ({ window: { spotId, sport, start }, stars }) =>
      unwrapResponse(
        api.PUT('/spots/{id}/ratings', {
          params: { path: { id: spotId } },
          body: { sport, windowStart: start, stars },
        }),
      ),
    onSuccess(savedRating) {
      const { spotId, sport, start } = savedRating.window;
      const queryKey = getRatingsQueryKey(spotId, sport);
      const replaceRating = (rating: WindowRating): WindowRating =>
        rating.window.start === start ? savedRating : rating;
      queryClient.setQueryData<ApiSchemas['RatingList']>(
        queryKey,
        (list) => list && { ...list, ratings: list.ratings.map(replaceRating) },
      );
      // Right after sign-in the first fetch is still running and lacks this rating.
      void resynchronizeQueries(queryClient, queryKey);
      showToast({ tone: 'success', message: t('report.rating.saved') });
    },
  });
}
