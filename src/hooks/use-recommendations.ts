import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import type { MapCircle } from '@/services/map-view';

import { useApi } from './use-api';
import { useSettings } from './use-settings';

export type Recommendation = ApiSchemas['Recommendation'];
export type RecommendationsQuery = UseQueryResult<ApiSchemas['RecommendationList']>;

export const RECOMMENDATIONS_QUERY_KEY = ['recommendations'];

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function useRecommendations(
  area: MapCircle | undefined,
  date: string,
): RecommendationsQuery {
  const api = useApi();
  const { sport } = useSettings();
  const query = area && { ...area.center, radiusKm: area.radiusKm, date, sport };

  return useQuery({
    queryKey: [...RECOMMENDATIONS_QUERY_KEY, query],
    queryFn: query
      ? ({ signal }) => unwrapResponse(api.GET('/recommendations', { params: { query }, signal }))
      : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
