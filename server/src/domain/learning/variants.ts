import type { VariantId } from '../enums.ts';
import { blendModelHour } from '../forecast/blend.ts';
import type { ModelHour, ModelMix } from '../forecast/model-hour.ts';
import { getTerrainFactor } from '../terrain/sectors.ts';
import { correctHour, type Correction } from './correction.ts';
import { computeFeatureRanges } from './features.ts';
import { fitGustCoefficients } from './gust-regression.ts';
import { createEqualMix, fitModelMix, listModelIds } from './model-mix.ts';
import { applyRatings, type RatingSample } from './ratings.ts';
import { type BlendedSample, blendSamples, type Sample, type SpotContext } from './samples.ts';
import { computeMaxAdjustmentKt } from './user-influence.ts';
import { fitWindRegression } from './wind-regression.ts';

interface Variant {
  minSampleCount: number;
  hasFittedMix: boolean;
  /** `null` without a wind regression, 0 for a linear one. */
  kernelCenterCount: number | null;
}

export const VARIANTS: Record<VariantId, Variant> = {
  prior: { minSampleCount: 0, hasFittedMix: false, kernelCenterCount: null },
  weighted: { minSampleCount: 5, hasFittedMix: true, kernelCenterCount: null },
  linear: { minSampleCount: 5, hasFittedMix: true, kernelCenterCount: 0 },
  nonlinear: { minSampleCount: 150, hasFittedMix: true, kernelCenterCount: 60 },
};

export interface TrainingSet {
  samples: Sample[];
  ratings: RatingSample[];
}

/** The learned inputs of the forecast. */
export interface FittedVariant {
  modelMix: ModelMix;
  correction: Correction | null;
}

function fitCorrection(
  samples: BlendedSample[],
  { kernelCenterCount }: Variant,
): Correction | null {
  const gustCoefficients = fitGustCoefficients(samples);
  if (kernelCenterCount === null && gustCoefficients === null) return null;
  const featureRanges = computeFeatureRanges(samples.map(({ features }) => features));
  return {
    featureRanges,
    maxAdjustmentKt: computeMaxAdjustmentKt(samples),
    windRegression:
      kernelCenterCount === null
        ? null
        : fitWindRegression(samples, featureRanges, kernelCenterCount),
    gustCoefficients,
  };
}

export function fitVariant(
  variantId: VariantId,
  { samples, ratings }: TrainingSet,
  context: SpotContext,
): FittedVariant {
  const variant = VARIANTS[variantId];
  const modelIds = listModelIds([
    ...samples.map(({ modelHour }) => modelHour),
    ...ratings.flatMap(({ modelHours }) => modelHours),
  ]);
  const unratedMix = variant.hasFittedMix
    ? fitModelMix(blendSamples(samples, {}, context), modelIds)
    : createEqualMix(modelIds);
  const modelMix = applyRatings(unratedMix, ratings);
  return { modelMix, correction: fitCorrection(blendSamples(samples, modelMix, context), variant) };
}

/** Returns the forecast wind after terrain, the value that observations are compared with. */
export function predictAdjustedWindKt(
  modelHour: ModelHour,
  { modelMix, correction }: FittedVariant,
  { site, terrainFactors, thermalPrior }: SpotContext,
): number {
  const hour = blendModelHour(modelHour, modelMix);
  if (!hour) throw new Error(`modelHour has no wind value: timeMs=${modelHour.timeMs}`);
  const { windKt } = correctHour(hour, site, correction, thermalPrior);
  return windKt * getTerrainFactor(terrainFactors, hour.dirDeg);
}
