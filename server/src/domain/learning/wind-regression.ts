import { range } from 'es-toolkit';

import {
  FEATURE_PENALTIES,
  type FeatureRanges,
  type Features,
  standardizeFeatures,
} from './features.ts';
import { fitHuberRegression, type HuberFit } from './huber-regression.ts';
import type { BlendedSample } from './samples.ts';
import { computeDotProduct } from './statistics.ts';

const INTERCEPT_PENALTY = 3;
const KERNEL_PENALTY = 5;
/** In units of the standardised features. */
const KERNEL_LENGTH_SCALE = 2;
const WINDY_THRESHOLD_KT = 12;
const WINDY_SAMPLE_COST = 1.4;

export interface WindRegression extends HuberFit {
  /** Centres of Gaussian radial basis functions. Empty for a linear regression. */
  kernelCenters: number[][];
}

function computeGaussianKernel(point: number[], center: number[]): number {
  const squaredDistance = point.reduce(
    (total, value, index) => total + (value - (center[index] ?? 0)) ** 2,
    0,
  );
  return Math.exp(-squaredDistance / (2 * KERNEL_LENGTH_SCALE ** 2));
}

function buildPredictors(features: Features, ranges: FeatureRanges, centers: number[][]): number[] {
  const point = standardizeFeatures(features, ranges);
  return [1, ...point, ...centers.map((center) => computeGaussianKernel(point, center))];
}

function selectEvenlySpaced<Item>(items: Item[], count: number): Item[] {
  const indices = new Set(range(count).map((index) => Math.floor((index * items.length) / count)));
  return items.filter((_, index) => indices.has(index));
}

/**
 * Regression to the mean hides rare windy hours, so their errors cost more. Voluntary reports
 * over-represent those hours already.
 */
function getSampleCost({ source, windKt }: BlendedSample): number {
  return source !== 'voluntary' && windKt >= WINDY_THRESHOLD_KT ? WINDY_SAMPLE_COST : 1;
}

/** Fits `terrainFactor × (baselineKt + adjustment)` to the observed wind. */
export function fitWindRegression(
  samples: BlendedSample[],
  ranges: FeatureRanges,
  kernelCenterCount: number,
): WindRegression {
  const kernelCenters = selectEvenlySpaced(samples, kernelCenterCount).map(({ features }) =>
    standardizeFeatures(features, ranges),
  );
  const rows = samples.map((sample) => ({
    predictors: buildPredictors(sample.features, ranges, kernelCenters).map(
      (value) => sample.terrainFactor * value,
    ),
    offset: sample.terrainFactor * sample.baselineKt,
    target: sample.windKt,
    weight: sample.weight * getSampleCost(sample),
    hasSelectionBias: sample.source === 'voluntary',
  }));
  const penalties = [
    INTERCEPT_PENALTY,
    ...FEATURE_PENALTIES,
    ...kernelCenters.map(() => KERNEL_PENALTY),
  ];
  return { ...fitHuberRegression(rows, penalties), kernelCenters };
}

/** Returns the wind to add to the blend and the thermal prior, before terrain. */
export function predictWindAdjustmentKt(
  features: Features,
  ranges: FeatureRanges,
  { coefficients, kernelCenters }: WindRegression,
): number {
  return computeDotProduct(buildPredictors(features, ranges, kernelCenters), coefficients);
}
