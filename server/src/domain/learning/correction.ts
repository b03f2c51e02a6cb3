import { clamp } from 'es-toolkit';

import type { BlendedHour } from '../forecast/blend.ts';
import { estimateDefaultGustKt } from './default-gust.ts';
import { computeFadeWeight, extractFeatures, type FeatureRanges } from './features.ts';
import { predictGustAdjustmentKt } from './gust-regression.ts';
import { computePriorKt, type Site, type ThermalPrior } from './thermal-prior.ts';
import { predictWindAdjustmentKt, type WindRegression } from './wind-regression.ts';

/** The parameters that a spot has learned on top of the thermal prior. JSON-serialisable. */
export interface Correction {
  featureRanges: FeatureRanges;
  /** Upper bound of the absolute adjustment of wind and gust. */
  maxAdjustmentKt: number;
  windRegression: WindRegression | null;
  gustCoefficients: number[] | null;
}

/** Returns wind and gust before terrain. A `correction` of `null` applies only the prior. */
export function correctHour(
  hour: BlendedHour,
  site: Site,
  correction: Correction | null,
  prior: ThermalPrior,
): { windKt: number; gustKt: number } {
  const priorKt = computePriorKt(hour, site, prior);
  const baselineKt = hour.windKt + priorKt;
  if (!correction) return { windKt: baselineKt, gustKt: estimateDefaultGustKt(hour, baselineKt) };

  const { featureRanges, maxAdjustmentKt, windRegression, gustCoefficients } = correction;
  const features = extractFeatures(hour, site, priorKt);
  const fadeWeight = computeFadeWeight(features, featureRanges);
  const limitAdjustment = (adjustmentKt: number): number =>
    fadeWeight * clamp(adjustmentKt, -maxAdjustmentKt, maxAdjustmentKt);

  const windAdjustmentKt = windRegression
    ? predictWindAdjustmentKt(features, featureRanges, windRegression)
    : 0;
  const windKt = Math.max(0, baselineKt + limitAdjustment(windAdjustmentKt));
  const gustAdjustmentKt = gustCoefficients
    ? predictGustAdjustmentKt(hour, windKt, gustCoefficients)
    : 0;
  const gustKt = estimateDefaultGustKt(hour, windKt) + limitAdjustment(gustAdjustmentKt);
  return { windKt, gustKt: Math.max(windKt, gustKt) };
}
