import type { BlendedHour } from '../forecast/blend.ts';

export const DEFAULT_GUST_FACTOR = 1.4;

/** Returns the blend's gust minus its wind. */
export function getGustExcessKt(hour: BlendedHour): number {
  return (hour.gustKt ?? DEFAULT_GUST_FACTOR * hour.windKt) - hour.windKt;
}

/**
 * Returns the gust for the corrected `windKt` at a spot without gust observations. A model that
 * misses a thermal often shows it as gusts, so added wind first fills the gap below the model gust.
 */
export function estimateDefaultGustKt(hour: BlendedHour, windKt: number): number {
  if (hour.gustKt === null) return DEFAULT_GUST_FACTOR * windKt;
  if (windKt < hour.windKt) return hour.gustKt * (windKt / hour.windKt);
  const shiftedGustKt = hour.gustKt + DEFAULT_GUST_FACTOR * (windKt - hour.windKt);
  return Math.max(hour.gustKt, Math.min(DEFAULT_GUST_FACTOR * windKt, shiftedGustKt));
}
