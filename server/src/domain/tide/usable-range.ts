import { range, sumBy } from 'es-toolkit';

import type { TimeRange } from '../local-time.ts';
import { predictTideHeightsM, TIDE_RESOLUTION_MS, type TideHarmonics } from './prediction.ts';

/** Inclusive heights above chart datum at which a launch is usable. `null` is an open bound. */
export interface TideRange {
  minM: number | null;
  maxM: number | null;
}

function isHeightUsable(heightM: number, { minM, maxM }: TideRange): boolean {
  return heightM >= (minM ?? -Infinity) && heightM <= (maxM ?? Infinity);
}

/** Returns the parts of `timeRange` with the tide inside `usableRange`, in time order. */
export function findUsableTideSpans(
  harmonics: TideHarmonics,
  timeRange: TimeRange,
  usableRange: TideRange,
): TimeRange[] {
  const timesMs = range(timeRange.startMs, timeRange.endMs, TIDE_RESOLUTION_MS);
  const spans: TimeRange[] = [];
  for (const [index, heightM] of predictTideHeightsM(harmonics, timesMs).entries()) {
    if (!isHeightUsable(heightM, usableRange)) continue;
    const startMs = timeRange.startMs + index * TIDE_RESOLUTION_MS;
    const endMs = Math.min(startMs + TIDE_RESOLUTION_MS, timeRange.endMs);
    const lastSpan = spans.at(-1);
    if (lastSpan?.endMs === startMs) lastSpan.endMs = endMs;
    else spans.push({ startMs, endMs });
  }
  return spans;
}

/** Returns the share of `timeRange`, in `[0, 1]`, with the tide inside `usableRange`; 1 without one. */
export function computeUsableTideShare(
  harmonics: TideHarmonics,
  timeRange: TimeRange,
  usableRange: TideRange | null,
): number {
  if (usableRange === null || timeRange.endMs <= timeRange.startMs) return 1;

  const spans = findUsableTideSpans(harmonics, timeRange, usableRange);
  const usableDurationMs = sumBy(spans, ({ startMs, endMs }) => endMs - startMs);
  return usableDurationMs / (timeRange.endMs - timeRange.startMs);
}
