import { clamp, mapValues, mean } from 'es-toolkit';

import { convertToRadians } from '../angles.ts';
import type { BlendedHour } from '../forecast/blend.ts';
import { computeSolarForcing, getSolarHour } from './solar.ts';
import type { Site } from './thermal-prior.ts';

/**
 * - `scale`: a typical spread. It is fixed because a few reports cannot estimate one.
 * - `penalty`: the ridge penalty, roughly the sample count at which half of an effect is learned.
 * - `fadeDistance`: the distance outside the training range at which the correction reaches 0.
 *
 * Stored coefficients follow this order, so a change needs a migration that empties `spot_fits`.
 */
const FEATURES = {
  windKt: { scale: 3, penalty: 30, fadeDistance: 12 },
  eastWindKt: { scale: 5, penalty: 30, fadeDistance: 25 },
  northWindKt: { scale: 5, penalty: 30, fadeDistance: 25 },
  gustExcessKt: { scale: 3, penalty: 30, fadeDistance: 25 },
  priorKt: { scale: 1.5, penalty: 30, fadeDistance: Infinity },
  lowerSpreadKt: { scale: 2, penalty: 150, fadeDistance: Infinity },
  upperSpreadKt: { scale: 2, penalty: 150, fadeDistance: Infinity },
  directionSine: { scale: 0.7, penalty: 150, fadeDistance: Infinity },
  directionCosine: { scale: 0.7, penalty: 150, fadeDistance: Infinity },
  diurnalSine: { scale: 0.7, penalty: 150, fadeDistance: 1.2 },
  diurnalCosine: { scale: 0.5, penalty: 150, fadeDistance: 0.8 },
  semidiurnalSine: { scale: 1, penalty: 150, fadeDistance: Infinity },
  semidiurnalCosine: { scale: 1, penalty: 150, fadeDistance: Infinity },
  heating: { scale: 0.2, penalty: 150, fadeDistance: 1 },
  cloudCoverPct: { scale: 40, penalty: 150, fadeDistance: Infinity },
};

type FeatureName = keyof typeof FEATURES;

const FEATURE_NAMES = Object.keys(FEATURES) as FeatureName[];

export const FEATURE_PENALTIES = FEATURE_NAMES.map((name) => FEATURES[name].penalty);

export type Features = Record<FeatureName, number | null>;

/** A feature without any value in the training set is `null`. */
export type FeatureRanges = Record<FeatureName, { min: number; mean: number; max: number } | null>;

/** Reads statistics of the blend rather than single models, because those end mid-horizon. */
export function extractFeatures(hour: BlendedHour, site: Site, priorKt: number): Features {
  const { windKt, gustKt, dirDeg } = hour;
  const directionSine = dirDeg === null ? null : Math.sin(convertToRadians(dirDeg));
  const directionCosine = dirDeg === null ? null : Math.cos(convertToRadians(dirDeg));
  const solarAngleRad = (2 * Math.PI * getSolarHour(hour.timeMs, site.lon)) / 24;
  return {
    windKt,
    eastWindKt: directionSine === null ? null : directionSine * windKt,
    northWindKt: directionCosine === null ? null : directionCosine * windKt,
    gustExcessKt: gustKt === null ? null : gustKt - windKt,
    priorKt,
    lowerSpreadKt: windKt - hour.minModelWindKt,
    upperSpreadKt: hour.maxModelWindKt - windKt,
    directionSine,
    directionCosine,
    diurnalSine: Math.sin(solarAngleRad),
    diurnalCosine: Math.cos(solarAngleRad),
    semidiurnalSine: Math.sin(2 * solarAngleRad),
    semidiurnalCosine: Math.cos(2 * solarAngleRad),
    heating: computeSolarForcing(hour, site).heating,
    cloudCoverPct: hour.cloudCoverPct,
  };
}

export function computeFeatureRanges(rows: Features[]): FeatureRanges {
  return mapValues(FEATURES, (_, name) => {
    const values = rows.map((row) => row[name]).filter((value) => value !== null);
    if (values.length === 0) return null;
    return { min: Math.min(...values), mean: mean(values), max: Math.max(...values) };
  });
}

/** Clamps to the training range, centres and scales. A missing value takes the training mean. */
export function standardizeFeatures(features: Features, ranges: FeatureRanges): number[] {
  return FEATURE_NAMES.map((name) => {
    const [value, range] = [features[name], ranges[name]];
    if (value === null || range === null) return 0;
    return (clamp(value, range.min, range.max) - range.mean) / FEATURES[name].scale;
  });
}

/** Returns 1 inside the training range, falling to 0 with the feature that is farthest outside. */
export function computeFadeWeight(features: Features, ranges: FeatureRanges): number {
  const relativeDistances = FEATURE_NAMES.map((name) => {
    const [value, range] = [features[name], ranges[name]];
    if (value === null || range === null) return 0;
    return Math.abs(value - clamp(value, range.min, range.max)) / FEATURES[name].fadeDistance;
  });
  return Math.max(0, 1 - Math.max(...relativeDistances) ** 2);
}
