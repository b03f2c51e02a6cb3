import {
  useQueries,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';

import { useApi } from './use-api';
import { useAppLocale } from './use-app-locale';
import { useSettings } from './use-settings';

type SpotForecast = ApiSchemas['SpotForecast'];

const FIRST_FORECAST_POLL_INTERVAL_MS = 3 * SECOND_MS;
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Matches the spot's forecasts for every sport and language. */
export function getForecastQueryKey(spotId: string): QueryKey {
  return ['forecast', spotId];
}

function useForecastOptionsBuilder(): (spotId: string) => UseQueryOptions<SpotForecast> {
  const api = useApi();
  const { sport } = useSettings();
  const { language } = useAppLocale();

  return (spotId) => ({
    ...CACHE_POLICIES.persisted,
    queryKey: [...getForecastQueryKey(spotId), sport, language],
    queryFn: ({ signal }) => {
      const params = { path: { id: spotId }, query: { sport, language } };
      return unwrapResponse(api.GET('/spots/{id}/forecast', { params, signal }));
    },
  });
}

export function useSpotForecast(spotId: string): UseQueryResult<SpotForecast> {
  const buildOptions = useForecastOptionsBuilder();

  return useQuery({
    ...buildOptions(spotId),
    refetchInterval: ({ state }) =>
      state.data?.updatedAt === null && state.data.spot.status !== 'catalogue'
        ? FIRST_FORECAST_POLL_INTERVAL_MS
        : REFRESH_INTERVAL_MS,
  });
}

/** Stores the forecasts of these spots, so that they open at once and without a connection. */
export function useForecastPrefetch(spotIds: string[]): void {
  const buildOptions = useForecastOptionsBuilder();

  useQueries({
    queries: spotIds.map((spotId) => ({
      ...buildOptions(spotId),
      staleTime: REFRESH_INTERVAL_MS,
      notifyOnChangeProps: [],
    })),
  });
}
