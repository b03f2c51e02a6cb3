import { geoDistance } from 'd3-geo';

import type { Sport } from '@/domain/account/sport';
import type { ApiSchemas } from '@/services/api/api-client';

import type { CoreState } from './core';
import { STUB_SOURCE } from './fixed-forecast';
import type { ForecastState } from './forecast-stub';
import type { StubHandlers, StubRequest } from './handlers';

type Recommendation = ApiSchemas['Recommendation'];

const EARTH_RADIUS_KM = 6370;

export function createRecommendationHandlers(
  core: CoreState,
  { getForecast }: ForecastState,
): StubHandlers {
  function listWeekRecommendations({
    query,
  }: StubRequest<'listRecommendations'>): Recommendation[] {
    return core.spots.flatMap((spot) => {
      const distanceKm =
        geoDistance([spot.lon, spot.lat], [Number(query.lon), Number(query.lat)]) * EARTH_RADIUS_KM;
      const { windows, days, updatedAt } = getForecast(spot.id, query.sport as Sport);
      if (distanceKm > Number(query.radiusKm) || updatedAt === null) return [];
      return windows.map((window) => ({
        spot,
        window,
        distanceKm,
        updatedAt,
        rankScore: window.score,
        reason: { type: 'wind', isSteady: window.isSteady, shoreAngle: window.shoreAngle },
        isEstimate: spot.status === 'catalogue',
        warningTypes: days.find(({ date }) => date === window.date)?.warningTypes ?? [],
      }));
    });
  }

  return {
    listRecommendations(request) {
      const { date = '' } = request.query;
      const week = listWeekRecommendations(request);
      const recommendations = week.filter(({ window }) => window.date === date);
      const list = { recommendations, source: STUB_SOURCE };
      if (recommendations.length > 0) return { ...list, emptyReason: null, nextRideableDate: null };
      return {
        ...list,
        emptyReason: week.length > 0 ? 'no_window' : 'no_spots',
        nextRideableDate: week.find(({ window }) => window.date > date)?.window.date ?? null,
      };
    },
  };
}
