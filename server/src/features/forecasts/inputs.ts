import type { Queryable } from '../../db/database.ts';
import type { SpotModel } from '../../domain/forecast/forecast-hour.ts';
import { selectSpotFit } from '../learning/queries.ts';
import { loadThermalPrior } from '../learning/thermal-prior-file.ts';
import { requireSpot } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';
import { selectSpotTerrain } from '../terrain/queries.ts';
import type { UsableTideRange } from '../tides/schemas.ts';
import { getUsableTideRange } from '../tides/service.ts';
import { getTideStation, type TideStation } from '../tides/stations.ts';
import type { SpotForecast } from './schemas.ts';

/** What the other features contribute to a spot's forecast. */
export interface ForecastInputs {
  spot: Spot;
  spotModel: SpotModel;
  variantId: Spot['variantId'];
  fitStatistics: Pick<SpotForecast['learning'], 'stationHourCount' | 'accuracy'>;
  terrain: SpotForecast['terrain'];
  tide: { station: TideStation; usableRange: UsableTideRange | null } | null;
}

export async function loadForecastInputs(
  queryable: Queryable,
  spotId: string,
): Promise<ForecastInputs> {
  const spot = await requireSpot(queryable, spotId);
  const fit = await selectSpotFit(queryable, spotId);
  // A correction contains the shelter that its own factors lack, so newer ones would count it twice.
  const terrain = fit?.correction ? fit.terrain : await selectSpotTerrain(queryable, spotId);
  const station = getTideStation(spot.slug);
  return {
    spot,
    spotModel: {
      site: spot,
      modelMix: fit?.modelMix ?? spot.modelMix,
      correction: fit?.correction ?? null,
      thermalPrior: loadThermalPrior(),
      terrainFactors: terrain?.factors ?? null,
    },
    variantId: fit?.variantId ?? spot.variantId,
    fitStatistics: {
      stationHourCount: fit?.stationHourCount ?? 0,
      accuracy: fit?.accuracy ?? null,
    },
    terrain: terrain ?? null,
    tide: station ? { station, usableRange: await getUsableTideRange(queryable, spot) } : null,
  };
}
