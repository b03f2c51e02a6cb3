import { countBy, mapValues, sumBy } from 'es-toolkit';

import { filterHoursByRange } from '../forecast/hour-series.ts';
import type { ModelHour, ModelMix } from '../forecast/model-hour.ts';
import { getLocalDate, type TimeRange } from '../local-time.ts';
import { normalizeMix } from './model-mix.ts';
import { hasModelWind } from './samples.ts';

const MIN_STARS = 1;
const NEUTRAL_STARS = 3;
const MAX_STARS = 5;
/** Upper bound of one user's total weight, in ratings. */
const USER_WEIGHT_LIMIT = 5;
const MAX_RELATIVE_STEP = 0.5;
/** Count of five-star ratings that yields half of `MAX_RELATIVE_STEP`. */
const HALF_SATURATION_COUNT = 5;
/** Forecast error that a one-star rating implies. Five stars imply none. */
const ONE_STAR_ERROR_KT = 6;

/** A user's rating of a past session window. */
export interface Rating extends TimeRange {
  stars: number;
  userId: string | null;
  leadingModelId: string | null;
  /** The mean wind that the window forecast, after terrain. */
  meanWindKt: number;
}

export interface RatingSample extends Rating {
  modelHours: ModelHour[];
  localDate: string;
  weight: number;
}

export function pairRatings(
  ratings: Rating[],
  modelHours: ModelHour[],
  timeZone: string,
): RatingSample[] {
  const windHours = modelHours.filter(hasModelWind);
  const countByUser = countBy(ratings, ({ userId }) => userId ?? '');
  return ratings.map((rating) => ({
    ...rating,
    modelHours: filterHoursByRange(windHours, rating),
    localDate: getLocalDate(rating.startMs, timeZone),
    weight: Math.min(1, USER_WEIGHT_LIMIT / (countByUser[rating.userId ?? ''] ?? 1)),
  }));
}

/** Raises the weight of each model that led windows with 4 or 5 stars, by a bounded step. */
export function applyRatings(modelMix: ModelMix, ratings: RatingSample[]): ModelMix {
  const weights = mapValues(modelMix, (modelWeight, modelId) => {
    const support = sumBy(
      ratings.filter(
        ({ leadingModelId, stars }) => leadingModelId === modelId && stars > NEUTRAL_STARS,
      ),
      ({ weight, stars }) => (weight * (stars - NEUTRAL_STARS)) / (MAX_STARS - NEUTRAL_STARS),
    );
    return modelWeight * (1 + (MAX_RELATIVE_STEP * support) / (support + HALF_SATURATION_COUNT));
  });
  return normalizeMix(weights);
}

/** A variant should reproduce a window with many stars and depart from one with few. */
export function computeRatingLossKt(rating: Rating, predictedMeanWindKt: number): number {
  const impliedErrorKt = (ONE_STAR_ERROR_KT * (MAX_STARS - rating.stars)) / (MAX_STARS - MIN_STARS);
  const differenceKt = Math.abs(predictedMeanWindKt - rating.meanWindKt);
  return Math.abs(Math.min(differenceKt, ONE_STAR_ERROR_KT) - impliedErrorKt);
}
