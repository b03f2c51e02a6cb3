import { groupBy, mean, sumBy, zipWith } from 'es-toolkit';
import { Matrix } from 'ml-matrix';

import type { VariantId } from '../enums.ts';
import type { HeldOutPredictions } from './cross-validation.ts';
import { computeRatingLossKt } from './ratings.ts';
import { computeSelectionBiasKt } from './selection-bias.ts';
import { computeWeightedMeanBy } from './statistics.ts';

/** Weight of a rating relative to a report. */
const RATING_WEIGHT = 0.25;
const MIN_GAIN_KT = 0.02;
const MIN_GAIN_STANDARD_ERRORS = 0.5;

export interface VariantEvaluation {
  variantId: VariantId;
  meanLossKt: number;
  /** Weighted sum of the losses of each day. All variants list the days in the same order. */
  dailyLossesKt: number[];
}

/**
 * Compares a voluntary report with the prediction plus the selection bias. A plain error would
 * favour the variant that forecasts too much wind.
 */
export function evaluateVariant(
  variantId: VariantId,
  { samples, ratings }: HeldOutPredictions,
  residualScaleKt: number,
): VariantEvaluation {
  const sampleLosses = samples.map(({ localDate, weight, source, windKt, predictedKt }) => {
    const biasKt =
      source === 'voluntary' ? computeSelectionBiasKt(predictedKt, residualScaleKt) : 0;
    return { localDate, weight, lossKt: Math.abs(predictedKt + biasKt - windKt) };
  });
  const ratingLosses = ratings.map((rating) => ({
    localDate: rating.localDate,
    weight: RATING_WEIGHT * rating.weight,
    lossKt: computeRatingLossKt(rating, rating.predictedKt),
  }));
  const losses = [...sampleLosses, ...ratingLosses];
  return {
    variantId,
    meanLossKt: computeWeightedMeanBy(losses, ({ lossKt }) => lossKt),
    dailyLossesKt: Object.values(groupBy(losses, ({ localDate }) => localDate)).map((dayLosses) =>
      sumBy(dayLosses, ({ weight, lossKt }) => weight * lossKt),
    ),
  };
}

/** Paired comparison by day, because errors within a day are correlated. */
function hasClearGain(candidate: VariantEvaluation, current: VariantEvaluation): boolean {
  const gainsKt = zipWith(
    current.dailyLossesKt,
    candidate.dailyLossesKt,
    (currentKt, candidateKt) => currentKt - candidateKt,
  );
  const standardErrorKt = Matrix.rowVector(gainsKt).standardDeviation() / Math.sqrt(gainsKt.length);
  return (
    mean(gainsKt) > MIN_GAIN_STANDARD_ERRORS * standardErrorKt &&
    current.meanLossKt - candidate.meanLossKt > MIN_GAIN_KT
  );
}

/** Starts from `current` and takes each of `candidates`, in order, that is clearly better. */
export function selectVariant<Evaluation extends VariantEvaluation>(
  current: Evaluation,
  candidates: Evaluation[],
): Evaluation {
  return candidates.reduce(
    (selected, candidate) => (hasClearGain(candidate, selected) ? candidate : selected),
    current,
  );
}
