import { range } from 'es-toolkit';

import type { TimeRange } from '../local-time.ts';
import { predictTideHeightsM, TIDE_RESOLUTION_MS, type TideHarmonics } from './prediction.ts';

/** Inclusive heights above chart datum at which a launch is usable. `null` is an open bound. */
export interface TideRange {
  minM: number | null;
  maxM: number | null;
}

export function isHeightUsable(heightM: number, { minM, maxM }: TideRange): boolean {
  return heightM >= (minM ?? -Infinity) && heightM <= (maxM ?? Infinity);
}

/** Returns the share of `timeRange`, in `[0, 1]`, with the tide inside `usableRange`; 1 without one. */
export function computeUsableTideShare(
  harmonics: TideHarmonics,
  timeRange: TimeRange,
  usableRange: TideRange | null,
): number {
  if (usableRange === null || timeRange.endMs <= timeRange.startMs) return 1;

  const timesMs = range(timeRange.startMs, timeRange.endMs, TIDE_RESOLUTION_MS);
  const heightsM = predictTideHeightsM(harmonics, timesMs);
  return heightsM.filter((heightM) => isHeightUsable(heightM, usableRange)).length / timesMs.length;
}
