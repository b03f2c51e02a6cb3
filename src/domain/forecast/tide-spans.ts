import { scaleLinear } from 'd3-scale';

import { MINUTE_MS } from '../time/time';
import type { TideRange } from './tide-range-text';
import type { TimeSpan } from './time-axis';

/** Heights are known once an hour, so finer times would claim a precision that they lack. */
const STEP_MS = 10 * MINUTE_MS;

export interface TidePoint {
  timeMs: number;
  heightM: number;
}

/** Returns when the tide is inside the range. `points` are in time order. */
export function findUsableTideSpans(
  points: readonly TidePoint[],
  { minM, maxM }: TideRange,
): TimeSpan[] {
  const timesMs = points.map(({ timeMs }) => timeMs);
  const interpolateHeightM = scaleLinear(
    timesMs,
    points.map(({ heightM }) => heightM),
  );
  const lastMs = Math.max(...timesMs);
  const spans: TimeSpan[] = [];

  for (let startMs = Math.min(...timesMs); startMs < lastMs; startMs += STEP_MS) {
    const heightM = interpolateHeightM(startMs + STEP_MS / 2);
    if (heightM < (minM ?? -Infinity) || heightM > (maxM ?? Infinity)) continue;

    const lastSpan = spans.at(-1);
    if (lastSpan?.endMs === startMs) lastSpan.endMs += STEP_MS;
    else spans.push({ startMs, endMs: startMs + STEP_MS });
  }
  return spans;
}
