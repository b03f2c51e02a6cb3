import { meanBy, round, sumBy } from 'es-toolkit';

import { correctHour, type Correction } from '../learning/correction.ts';
import type { ThermalPrior } from '../learning/thermal-prior.ts';
import type { TimeRange } from '../local-time.ts';
import { getTerrainFactor } from '../terrain/sectors.ts';
import { HOUR_MS } from '../time.ts';
import { blendModelHour, getModelWeight } from './blend.ts';
import type { ForecastSite } from './forecast-site.ts';
import type { ModelHour, ModelMix } from './model-hour.ts';

/** Everything that turns model values into the wind at one spot. */
export interface SpotModel {
  site: ForecastSite;
  modelMix: ModelMix;
  correction: Correction | null;
  thermalPrior: ThermalPrior;
  terrainFactors: readonly number[] | null;
}

/** Speeds are rounded as they are served, so that no rule contradicts a displayed value. */
export interface ForecastHour {
  timeMs: number;
  /** After correction and before terrain, like `gustKt`. */
  windKt: number;
  gustKt: number;
  adjWindKt: number;
  dirDeg: number | null;
  tempC: number | null;
  cloudCoverPct: number | null;
  precipitationMm: number | null;
  hasThunderstorm: boolean;
  isDaylight: boolean;
  correctionKt: number;
  /** Standard deviation of the models' winds; `null` with a single model. */
  spreadKt: number | null;
  /** Each model's term of the blended wind, by model id. */
  contributionsKt: Record<string, number>;
}

function compareModels(
  { valuesByModel }: ModelHour,
  modelMix: ModelMix,
): Pick<ForecastHour, 'spreadKt' | 'contributionsKt'> {
  const models = Object.entries(valuesByModel).flatMap(([modelId, { windKt }]) =>
    windKt === null ? [] : [{ modelId, windKt, weight: getModelWeight(modelMix, modelId) }],
  );
  const totalWeight = sumBy(models, ({ weight }) => weight);
  const meanKt = meanBy(models, ({ windKt }) => windKt);
  const variance = meanBy(models, ({ windKt }) => (windKt - meanKt) ** 2);
  return {
    spreadKt: models.length > 1 ? Math.sqrt(variance) : null,
    contributionsKt: Object.fromEntries(
      models.map(({ modelId, windKt, weight }) => [modelId, (windKt * weight) / totalWeight]),
    ),
  };
}

/** Blends, corrects and applies terrain. Returns `null` when no model has a wind value. */
export function computeForecastHour(
  modelHour: ModelHour,
  daylight: TimeRange,
  { site, modelMix, correction, thermalPrior, terrainFactors }: SpotModel,
): ForecastHour | null {
  const blended = blendModelHour(modelHour, modelMix);
  if (!blended) return null;

  const corrected = correctHour(blended, site, correction, thermalPrior);
  const windKt = round(Math.max(0, corrected.windKt), 1);
  const midpointMs = blended.timeMs + HOUR_MS / 2;
  return {
    timeMs: blended.timeMs,
    windKt,
    gustKt: Math.max(windKt, round(corrected.gustKt, 1)),
    adjWindKt: round(windKt * getTerrainFactor(terrainFactors, blended.dirDeg), 1),
    dirDeg: blended.dirDeg,
    tempC: blended.tempC === null ? null : round(blended.tempC, 1),
    cloudCoverPct: blended.cloudCoverPct,
    precipitationMm: blended.precipitationMm,
    hasThunderstorm: blended.hasThunderstorm,
    isDaylight: midpointMs >= daylight.startMs && midpointMs <= daylight.endMs,
    correctionKt: corrected.windKt - blended.windKt,
    ...compareModels(modelHour, modelMix),
  };
}
