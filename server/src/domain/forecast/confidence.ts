import { meanBy } from 'es-toolkit';

import { DAY_MS } from '../time.ts';
import type { ConfidenceLevel } from './enums.ts';
import type { ForecastHour } from './forecast-hour.ts';

/** In lighter wind, a spread matters relative to this speed rather than to the wind itself. */
const MIN_REFERENCE_WIND_KT = 14;
const SINGLE_MODEL_RELATIVE_SPREAD = 0.25;
const UNCERTAINTY_PER_LEAD_DAY = 0.04;
const HIGH_CONFIDENCE_LIMIT = 0.2;
const MEDIUM_CONFIDENCE_LIMIT = 0.32;

function computeUncertainty(hour: ForecastHour, fetchedAtMs: number): number {
  const relativeSpread =
    hour.spreadKt === null
      ? SINGLE_MODEL_RELATIVE_SPREAD
      : hour.spreadKt / Math.max(hour.windKt, MIN_REFERENCE_WIND_KT);
  const leadDays = Math.max(0, hour.timeMs - fetchedAtMs) / DAY_MS;
  return relativeSpread + UNCERTAINTY_PER_LEAD_DAY * leadDays;
}

export function estimateConfidence(
  hours: readonly ForecastHour[],
  fetchedAtMs: number,
): ConfidenceLevel {
  if (hours.length === 0) return 'low';
  const uncertainty = meanBy(hours, (hour) => computeUncertainty(hour, fetchedAtMs));
  if (uncertainty < HIGH_CONFIDENCE_LIMIT) return 'high';
  return uncertainty < MEDIUM_CONFIDENCE_LIMIT ? 'medium' : 'low';
}
