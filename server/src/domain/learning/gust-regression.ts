import type { BlendedHour } from '../forecast/blend.ts';
import { DEFAULT_GUST_FACTOR, estimateDefaultGustKt, getGustExcessKt } from './default-gust.ts';
import { fitHuberRegression, type HuberRow } from './huber-regression.ts';
import type { BlendedSample } from './samples.ts';
import { computeDotProduct } from './statistics.ts';

const MIN_GUST_SAMPLE_COUNT = 5;
/** In the order of `buildPredictors`. */
const PENALTIES = [5, 200, 100, 5];

function buildPredictors(hour: BlendedHour, windKt: number): number[] {
  const modelGustSurplusKt = estimateDefaultGustKt(hour, windKt) - DEFAULT_GUST_FACTOR * windKt;
  return [1, windKt, getGustExcessKt(hour), modelGustSurplusKt];
}

/**
 * Fits the error of the default gust given the observed wind. Conditioning on that wind removes
 * selection bias. Returns `null` when too few samples have a gust.
 */
export function fitGustCoefficients(samples: BlendedSample[]): number[] | null {
  const rows = samples.flatMap(({ hour, windKt, gustKt, terrainFactor, weight }): HuberRow[] => {
    if (gustKt === null || terrainFactor === 0) return [];
    const openWindKt = windKt / terrainFactor;
    return [
      {
        predictors: buildPredictors(hour, openWindKt).map((value) => terrainFactor * value),
        offset: terrainFactor * estimateDefaultGustKt(hour, openWindKt),
        target: gustKt,
        weight,
        hasSelectionBias: false,
      },
    ];
  });
  if (rows.length < MIN_GUST_SAMPLE_COUNT) return null;
  return fitHuberRegression(rows, PENALTIES).coefficients;
}

/** Returns the amount to add to the default gust of the corrected `windKt`. */
export function predictGustAdjustmentKt(
  hour: BlendedHour,
  windKt: number,
  coefficients: number[],
): number {
  return computeDotProduct(buildPredictors(hour, windKt), coefficients);
}
