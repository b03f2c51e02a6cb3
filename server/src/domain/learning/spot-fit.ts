import { meanBy, round, sortBy } from 'es-toolkit';

import { VARIANT_IDS, type VariantId } from '../enums.ts';
import type { ModelHour } from '../forecast/model-hour.ts';
import {
  crossValidateVariant,
  type HeldOutPredictions,
  listLocalDates,
} from './cross-validation.ts';
import { isStationObservation, type Observation } from './observations.ts';
import { pairRatings, type Rating } from './ratings.ts';
import { blendSamples, pairObservations, type SpotContext } from './samples.ts';
import { excludeOutlierUsers, limitUserWeights } from './user-influence.ts';
import { evaluateVariant, selectVariant, type VariantEvaluation } from './variant-selection.ts';
import { type FittedVariant, fitVariant, type TrainingSet, VARIANTS } from './variants.ts';

const MIN_VALIDATION_DAY_COUNT = 3;
const MIN_ACCURACY_DAY_COUNT = 5;
const MIN_ACCURACY_SAMPLE_COUNT = 20;

export interface SpotFitInput extends SpotContext {
  observations: Observation[];
  ratings: Rating[];
  /** The archived model values of the observed and rated hours. */
  modelHours: ModelHour[];
  currentVariantId: VariantId;
}

/** Mean absolute errors on days left out of the fit. */
export interface Accuracy {
  maeKt: number;
  /** The error of equal weights without prior or correction. */
  blendMaeKt: number;
}

export interface SpotFit extends FittedVariant {
  variantId: VariantId;
  /** Cross-validated loss in knots of each variant that has enough samples. */
  variantScores: Partial<Record<VariantId, number>>;
  accuracy: Accuracy | null;
  stationHourCount: number;
}

interface Candidate extends VariantEvaluation {
  predictions: HeldOutPredictions;
}

function buildTrainingSet(input: SpotFitInput): TrainingSet {
  const { observations, ratings, modelHours, site } = input;
  const samples = pairObservations(sortBy(observations, ['timeMs']), modelHours, site.timeZone);
  return {
    samples: limitUserWeights(excludeOutlierUsers(samples, input)),
    ratings: pairRatings(ratings, modelHours, site.timeZone),
  };
}

function evaluateCandidates(trainingSet: TrainingSet, context: SpotContext): Candidate[] {
  const { samples } = trainingSet;
  if (listLocalDates(samples).length < MIN_VALIDATION_DAY_COUNT) return [];
  // One scale for all variants, or a poor one would explain its errors as selection bias.
  const { correction } = fitVariant('linear', trainingSet, context);
  const residualScaleKt = correction?.windRegression?.residualScaleKt ?? 0;
  const variantIds = VARIANT_IDS.filter((id) => samples.length >= VARIANTS[id].minSampleCount);
  return variantIds.map((variantId) => {
    const predictions = crossValidateVariant(variantId, trainingSet, context);
    return { ...evaluateVariant(variantId, predictions, residualScaleKt), predictions };
  });
}

function measureAccuracy({ samples }: HeldOutPredictions, context: SpotContext): Accuracy | null {
  if (samples.length < MIN_ACCURACY_SAMPLE_COUNT) return null;
  if (listLocalDates(samples).length < MIN_ACCURACY_DAY_COUNT) return null;
  const maeKt = meanBy(samples, ({ predictedKt, windKt }) => Math.abs(predictedKt - windKt));
  const blendMaeKt = meanBy(blendSamples(samples, {}, context), ({ hour, terrainFactor, windKt }) =>
    Math.abs(terrainFactor * hour.windKt - windKt),
  );
  return { maeKt: round(maeKt, 2), blendMaeKt: round(blendMaeKt, 2) };
}

/** Fits a spot from all its evidence. Of earlier fits, only `currentVariantId` has an effect. */
export function fitSpot(input: SpotFitInput): SpotFit {
  const trainingSet = buildTrainingSet(input);
  const candidates = evaluateCandidates(trainingSet, input);
  const current =
    candidates.find(({ variantId }) => variantId === input.currentVariantId) ?? candidates[0];
  const selected = current && selectVariant(current, candidates);
  const variantId = selected?.variantId ?? 'prior';
  return {
    ...fitVariant(variantId, trainingSet, input),
    variantId,
    variantScores: Object.fromEntries(
      candidates.map((candidate) => [candidate.variantId, round(candidate.meanLossKt, 3)]),
    ),
    accuracy: selected ? measureAccuracy(selected.predictions, input) : null,
    stationHourCount: trainingSet.samples.filter(isStationObservation).length,
  };
}
