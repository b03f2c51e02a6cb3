import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { type ApiSchemas, unwrapResponse } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';

import { useApi } from './use-api';
import { useSettings } from './use-settings';

export const FOLLOWS_QUERY_KEY = ['follows'];

const PENDING_POLL_INTERVAL_MS = 10 * SECOND_MS;
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function useFollows(): UseQueryResult<ApiSchemas['FollowList']> {
  const api = useApi();
  const { sport } = useSettings();

  return useQuery({
    ...CACHE_POLICIES.persistedUser,
    queryKey: [...FOLLOWS_QUERY_KEY, sport],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/follows', { params: { query: { sport } }, signal })),
    refetchInterval: ({ state }) =>
      state.data?.follows.some(({ updatedAt, isLocked }) => updatedAt === null && !isLocked)
        ? PENDING_POLL_INTERVAL_MS
        : REFRESH_INTERVAL_MS,
  });
}

export function useIsFollowing(spotId: string): boolean {
  return useFollows().data?.follows.some((follow) => follow.spotId === spotId) ?? false;
}
