import { clamp, countBy, groupBy, medianBy, uniqBy } from 'es-toolkit';

import { isStationObservation, type Observation } from './observations.ts';
import { type BlendedSample, blendSamples, type Sample, type SpotContext } from './samples.ts';
import { getSolarHour } from './solar.ts';

const TIME_BIN_HOURS = 6;
const MIN_CONSENSUS_OBSERVER_COUNT = 3;
/** The tolerance is the systematic part plus the random part over the root of the report count. */
const SYSTEMATIC_TOLERANCE_KT = 5;
const RANDOM_TOLERANCE_KT = 10;
/** Bounds of one user's total weight, in reports. */
const MIN_USER_WEIGHT_LIMIT = 10;
const MAX_USER_WEIGHT_LIMIT = 20;
const MAX_ADJUSTMENT_PER_USER_KT = 6;
const MAX_ADJUSTMENT_KT = 25;

function getObserverId(observation: Observation): string {
  return isStationObservation(observation) ? 'station' : `user:${observation.userId ?? ''}`;
}

function getResidualKt({ windKt, terrainFactor, baselineKt }: BlendedSample): number {
  return windKt - terrainFactor * baselineKt;
}

/**
 * Returns each residual's distance from the consensus, the median of the observers' medians. With
 * an even observer count that is an interval, so a tie between two groups rejects neither.
 */
function computeDeviations(
  samples: BlendedSample[],
): { observerId: string; deviationKt: number }[] {
  const mediansKt = Object.values(groupBy(samples, getObserverId))
    .map((group) => medianBy(group, getResidualKt))
    .toSorted((first, second) => first - second);
  if (mediansKt.length < MIN_CONSENSUS_OBSERVER_COUNT) return [];
  const trimCount = Math.floor((mediansKt.length - 1) / 2);
  const [lowerKt = 0, upperKt = lowerKt] = mediansKt.slice(trimCount, -trimCount);
  return samples.map((sample) => ({
    observerId: getObserverId(sample),
    deviationKt: getResidualKt(sample) - clamp(getResidualKt(sample), lowerKt, upperKt),
  }));
}

/**
 * Removes users who contradict a majority of observers at the same time of day. Disagreement with the
 * models alone removes nobody, because a real thermal has large residuals too.
 */
export function excludeOutlierUsers(samples: Sample[], context: SpotContext): Sample[] {
  const timeBins = groupBy(blendSamples(samples, {}, context), ({ hour }) =>
    Math.floor(getSolarHour(hour.timeMs, context.site.lon) / TIME_BIN_HOURS),
  );
  const deviations = Object.values(timeBins).flatMap(computeDeviations);
  const outlierIds = Object.entries(groupBy(deviations, ({ observerId }) => observerId))
    .filter(([, group]) => {
      const toleranceKt = SYSTEMATIC_TOLERANCE_KT + RANDOM_TOLERANCE_KT / Math.sqrt(group.length);
      return Math.abs(medianBy(group, ({ deviationKt }) => deviationKt)) > toleranceKt;
    })
    .map(([observerId]) => observerId);
  const hasMajority = 2 * outlierIds.length < uniqBy(samples, getObserverId).length;
  if (!hasMajority) return samples;
  return samples.filter(
    (sample) => isStationObservation(sample) || !outlierIds.includes(getObserverId(sample)),
  );
}

/** Limits each user's total weight to the sample count of all other observers, within bounds. */
export function limitUserWeights(samples: Sample[]): Sample[] {
  const countByObserver = countBy(samples, getObserverId);
  return samples.map((sample) => {
    if (isStationObservation(sample)) return sample;
    const reportCount = countByObserver[getObserverId(sample)] ?? 1;
    const otherCount = samples.length - reportCount;
    const weightLimit = clamp(otherCount, MIN_USER_WEIGHT_LIMIT, MAX_USER_WEIGHT_LIMIT);
    return { ...sample, weight: Math.min(1, weightLimit / reportCount) };
  });
}

/** A large correction needs a station or several independent users. */
export function computeMaxAdjustmentKt(samples: Sample[]): number {
  if (samples.some(isStationObservation)) return MAX_ADJUSTMENT_KT;
  const userCount = uniqBy(samples, getObserverId).length;
  return Math.min(MAX_ADJUSTMENT_KT, userCount * MAX_ADJUSTMENT_PER_USER_KT);
}
