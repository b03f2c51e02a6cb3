import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import type { MapCircle } from '@/services/map-view';
import { FORECAST_REFRESH_INTERVAL_MS } from '@/services/query/cache-policies';

import { useApi } from '../app/use-api';
import { useSettings } from '../app/use-settings';

export type Recommendation = ApiSchemas['Recommendation'];
export type RecommendationsQuery = UseQueryResult<ApiSchemas['RecommendationList']>;

export const RECOMMENDATIONS_QUERY_KEY = ['recommendations'];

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
    refetchInterval: FORECAST_REFRESH_INTERVAL_MS,
  });
}
