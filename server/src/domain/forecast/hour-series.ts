import type { TimeRange } from '../local-time.ts';
import { HOUR_MS } from '../time.ts';

interface Timed {
  timeMs: number;
}

/** Consecutive hours without a gap. `endMs` is the end of the last hour. */
export interface HourRun<Hour> extends TimeRange {
  hours: Hour[];
}

export function isHourInRange({ timeMs }: Timed, { startMs, endMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function filterHoursByRange<Hour extends Timed>(
  hours: readonly Hour[],
  range: TimeRange,
): Hour[] {
  return hours.filter((hour) => isHourInRange(hour, range));
}

/** Splits ascending `hours` at every gap. */
export function groupConsecutiveHours<Hour extends Timed>(hours: readonly Hour[]): HourRun<Hour>[] {
  const runs: HourRun<Hour>[] = [];
  for (const hour of hours) {
    const lastRun = runs.at(-1);
    if (lastRun?.endMs === hour.timeMs) {
      lastRun.hours.push(hour);
      lastRun.endMs += HOUR_MS;
    } else {
      runs.push({ startMs: hour.timeMs, endMs: hour.timeMs + HOUR_MS, hours: [hour] });
    }
  }
  return runs;
}
