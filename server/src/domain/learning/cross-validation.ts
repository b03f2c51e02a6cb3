import { meanBy, partition, range, uniq } from 'es-toolkit';

import type { VariantId } from '../enums.ts';
import type { ModelHour } from '../forecast/model-hour.ts';
import type { RatingSample } from './ratings.ts';
import type { Sample, SpotContext } from './samples.ts';
import { fitVariant, predictAdjustedWindKt, type TrainingSet } from './variants.ts';

const FOLD_COUNT = 5;

/** Predictions after terrain, each from a fit that excluded the day of the item. */
export interface HeldOutPredictions {
  samples: (Sample & { predictedKt: number })[];
  ratings: (RatingSample & { predictedKt: number })[];
}

export function listLocalDates(items: { localDate: string }[]): string[] {
  return uniq(items.map(({ localDate }) => localDate));
}

/** K-fold cross-validation grouped by local day. `samples` must span at least two days. */
export function crossValidateVariant(
  variantId: VariantId,
  { samples, ratings }: TrainingSet,
  context: SpotContext,
): HeldOutPredictions {
  // Days with samples come first, so that no fold contains all of them.
  const dates = listLocalDates([...samples, ...ratings]);
  const folds = range(Math.min(FOLD_COUNT, dates.length)).map((foldIndex) => {
    const testDates = new Set(dates.filter((_, index) => index % FOLD_COUNT === foldIndex));
    const isHeldOut = ({ localDate }: { localDate: string }): boolean => testDates.has(localDate);
    const [testSamples, trainingSamples] = partition(samples, isHeldOut);
    const [testRatings, trainingRatings] = partition(ratings, isHeldOut);
    const model = fitVariant(
      variantId,
      { samples: trainingSamples, ratings: trainingRatings },
      context,
    );
    const predictWindKt = (hour: ModelHour): number => predictAdjustedWindKt(hour, model, context);
    return {
      samples: testSamples.map((sample) => ({
        ...sample,
        predictedKt: predictWindKt(sample.modelHour),
      })),
      ratings: testRatings
        .filter(({ modelHours }) => modelHours.length > 0)
        .map((rating) => ({ ...rating, predictedKt: meanBy(rating.modelHours, predictWindKt) })),
    };
  });
  return {
    samples: folds.flatMap((fold) => fold.samples),
    ratings: folds.flatMap((fold) => fold.ratings),
  };
}
