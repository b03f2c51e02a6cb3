import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time/time';
import { unwrapResponse } from '@/services/api/api-client';
import { CACHE_POLICIES, FORECAST_REFRESH_INTERVAL_MS } from '@/services/query/cache-policies';
import { selectFollowsForSport, type FollowList } from '@/services/query/sport-selectors';
import { settingsStore } from '@/services/settings-store';

import { useApi } from '../app/use-api';
import { useSettings } from '../app/use-settings';

export const FOLLOWS_QUERY_KEY = ['follows'];

const PENDING_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** All sports share one cache entry, which `useSportChangeRefetch` refetches. */
export function useFollows(): UseQueryResult<FollowList> {
  const api = useApi();
  const { sport } = useSettings();

  return useQuery({
    ...CACHE_POLICIES.persistedUser,
    queryKey: FOLLOWS_QUERY_KEY,
    async queryFn({ signal }) {
      const query = { sport: settingsStore.getState().sport };
      const list = await unwrapResponse(api.GET('/follows', { params: { query }, signal }));
      return { ...list, sport: query.sport };
    },
    select: (list) => selectFollowsForSport(list, sport),
    refetchInterval: ({ state }) =>
      state.data?.follows.some(({ updatedAt, isLocked }) => updatedAt === null && !isLocked)
        ? PENDING_POLL_INTERVAL_MS
        : FORECAST_REFRESH_INTERVAL_MS,
  });
}

export function useIsFollowing(spotId: string): boolean {
  return useFollows().data?.follows.some((follow) => follow.spotId === spotId) ?? false;
}
