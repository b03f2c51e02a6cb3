import { clamp, mapValues, sum, uniq } from 'es-toolkit';
import { fcnnlsVector } from 'ml-fcnnls';
import { Matrix } from 'ml-matrix';

import type { ModelHour, ModelMix } from '../forecast/model-hour.ts';
import type { BlendedSample } from './samples.ts';
import { computeWeightedMeanBy } from './statistics.ts';

/** In kt². With weights that sum to 1, a ridge penalty shrinks them towards equal weights. */
const RIDGE_PENALTY = 200;
/** Part of the total weight that is split equally, so that no weight reaches 0. */
const EQUAL_WEIGHT_FRACTION = 0.1;

export function listModelIds(modelHours: ModelHour[]): string[] {
  const entries = modelHours.flatMap(({ valuesByModel }) => Object.entries(valuesByModel));
  return uniq(entries.filter(([, { windKt }]) => windKt !== null).map(([id]) => id)).toSorted();
}

export function normalizeMix(weights: ModelMix): ModelMix {
  const totalWeight = sum(Object.values(weights));
  return mapValues(weights, (weight) => weight / totalWeight);
}

export function createEqualMix(modelIds: string[]): ModelMix {
  return Object.fromEntries(modelIds.map((modelId) => [modelId, 1 / modelIds.length]));
}

/** A model without a value for the hour has the error of the blend. */
function computeModelErrorKt(sample: BlendedSample, modelId: string): number {
  const { modelHour, hour, baselineKt, terrainFactor, windKt } = sample;
  const modelWindKt = modelHour.valuesByModel[modelId]?.windKt ?? hour.windKt;
  return terrainFactor * (baselineKt + modelWindKt - hour.windKt) - windKt;
}

/**
 * Minimises the squared error of the blend by non-negative least squares. The bias that all models
 * share is removed first, because no weights that sum to 1 can correct it.
 */
export function fitModelMix(samples: BlendedSample[], modelIds: string[]): ModelMix {
  const biasesKt = modelIds.map((modelId) =>
    computeWeightedMeanBy(samples, (sample) => computeModelErrorKt(sample, modelId)),
  );
  const sharedBiasKt = clamp(0, Math.min(...biasesKt), Math.max(...biasesKt));
  const errorRows = samples.map((sample) =>
    modelIds.map(
      (modelId) => Math.sqrt(sample.weight) * (computeModelErrorKt(sample, modelId) - sharedBiasKt),
    ),
  );
  const penaltyRows = Matrix.eye(modelIds.length).mul(Math.sqrt(RIDGE_PENALTY)).to2DArray();
  const lossRows = [...errorRows, ...penaltyRows];
  // The loss is homogeneous, so normalising turns this soft sum constraint into the exact one.
  const constraintRow = modelIds.map(() => lossRows.length);
  const solution = fcnnlsVector(
    [...lossRows, constraintRow],
    [...lossRows.map(() => 0), lossRows.length],
  ).K;

  const fittedWeights = solution.mul((1 - EQUAL_WEIGHT_FRACTION) / solution.sum());
  return Object.fromEntries(
    modelIds.map((modelId, index) => [
      modelId,
      fittedWeights.get(index, 0) + EQUAL_WEIGHT_FRACTION / modelIds.length,
    ]),
  );
}
