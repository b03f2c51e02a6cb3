import type { Sport } from '@/domain/account/sport';

import { requireSpot, type CoreState } from './core';
import { buildFixedForecast, type SpotForecast } from './fixed-forecast';
import type { FeatureStub } from './handlers';

export interface ForecastState {
  /** Replaces members of every spot's fixed forecast. */
  readonly forecastOverrides: Partial<SpotForecast>;
  readonly getForecast: (spotId: string, sport: Sport) => SpotForecast;
}

export function createForecastStub(core: CoreState): FeatureStub<ForecastState> {
  const state: ForecastState = {
    forecastOverrides: {},
    getForecast: (spotId, sport) => ({
      ...buildFixedForecast(requireSpot(core, spotId), sport, core.switches.isAiFailing),
      ...state.forecastOverrides,
    }),
  };
  return {
    state,
    handlers: {
      getSpot: ({ params }) => requireSpot(core, params.id),
      getForecast: ({ params, query }) => state.getForecast(params.id, query.sport as Sport),
    },
  };
}
