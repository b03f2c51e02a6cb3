import {
  useQueries,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time/time';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES, FORECAST_REFRESH_INTERVAL_MS } from '@/services/query/cache-policies';
import { selectForecastForSport } from '@/services/query/sport-selectors';
import { settingsStore } from '@/services/settings-store';

import { useApi } from '../app/use-api';
import { useAppLocale } from '../app/use-app-locale';
import { useSettings } from '../app/use-settings';

type SpotForecast = ApiSchemas['SpotForecast'];

const FIRST_FORECAST_POLL_INTERVAL_MS = 3 * SECOND_MS;

export const FORECAST_QUERY_KEY = ['forecast'];

/** Matches every language. All sports share one entry, which `useSportChangeRefetch` refetches. */
export function getForecastQueryKey(spotId: string): QueryKey {
  return [...FORECAST_QUERY_KEY, spotId];
}

function useForecastOptionsBuilder(): (spotId: string) => UseQueryOptions<SpotForecast> {
  const api = useApi();
  const { sport } = useSettings();
  const { language } = useAppLocale();

  return (spotId) => ({
    ...CACHE_POLICIES.persisted,
    queryKey: [...getForecastQueryKey(spotId), language],
    queryFn: ({ signal }) => {
      const params = {
        path: { id: spotId },
        query: { sport: settingsStore.getState().sport, language },
      };
      return unwrapResponse(api.GET('/spots/{id}/forecast', { params, signal }));
    },
    select: (forecast) => selectForecastForSport(forecast, sport),
  });
}

export function useSpotForecast(spotId: string): UseQueryResult<SpotForecast> {
  const buildOptions = useForecastOptionsBuilder();

  return useQuery({
    ...buildOptions(spotId),
    refetchInterval: ({ state }) =>
      state.data?.updatedAt === null && state.data.spot.status !== 'catalogue'
        ? FIRST_FORECAST_POLL_INTERVAL_MS
        : FORECAST_REFRESH_INTERVAL_MS,
  });
}

/** Stores the forecasts of these spots, so that they open at once and without a connection. */
export function useForecastPrefetch(spotIds: string[]): void {
  const buildOptions = useForecastOptionsBuilder();

  useQueries({
    queries: spotIds.map((spotId) => ({
      ...buildOptions(spotId),
      staleTime: FORECAST_REFRESH_INTERVAL_MS,
      notifyOnChangeProps: [],
    })),
  });
}
