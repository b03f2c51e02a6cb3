import { createTidePredictor, type TidePrediction } from '@neaps/tide-predictor';
import { LRUCache } from 'lru-cache';

import type { TimeRange } from '../local-time.ts';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time.ts';

/** Spacing of the times at which heights are evaluated. */
export const TIDE_RESOLUTION_MS = 10 * MINUTE_MS;
const STEPS_PER_DAY = DAY_MS / TIDE_RESOLUTION_MS;
/** Covers the UTC days of a forecast. */
const CACHED_DAY_COUNT = 10;

export interface TideConstituent {
  name: string;
  /** Metres. */
  amplitude: number;
  /** Greenwich phase lag in degrees. */
  phase: number;
}

export interface TideHarmonics {
  /** Height of mean sea level above chart datum. */
  meanSeaLevelM: number;
  constituents: TideConstituent[];
}

export interface TideExtreme {
  timeMs: number;
  type: 'high' | 'low';
  /** Above chart datum. */
  heightM: number;
}

function createPredictor({ constituents, meanSeaLevelM }: TideHarmonics): TidePrediction {
  return createTidePredictor(constituents, { offset: meanSeaLevelM });
}

/** Many spots, windows and requests read the same few days of one station. */
const dayTimelinesByHarmonics = new WeakMap<TideHarmonics, LRUCache<number, number[]>>();

/** One timeline shares the astronomical terms, which cost far more than a point does. */
function predictDayTimelineM(harmonics: TideHarmonics, dayIndex: number): number[] {
  return createPredictor(harmonics)
    .getTimelinePrediction({
      start: new Date(dayIndex * DAY_MS),
      end: new Date((dayIndex + 1) * DAY_MS),
      timeFidelity: TIDE_RESOLUTION_MS / SECOND_MS,
    })
    .map(({ level }) => level);
}

/** Returns heights above chart datum. Each of `timesMs` is rounded to `TIDE_RESOLUTION_MS`. */
export function predictTideHeightsM(
  harmonics: TideHarmonics,
  timesMs: readonly number[],
): number[] {
  const dayTimelines =
    dayTimelinesByHarmonics.get(harmonics) ??
    new LRUCache<number, number[]>({
      max: CACHED_DAY_COUNT,
      memoMethod: (dayIndex) => predictDayTimelineM(harmonics, dayIndex),
    });
  dayTimelinesByHarmonics.set(harmonics, dayTimelines);

  return timesMs.map((timeMs) => {
    const stepIndex = Math.round(timeMs / TIDE_RESOLUTION_MS);
    const dayIndex = Math.floor(stepIndex / STEPS_PER_DAY);
    const heightM = dayTimelines.memo(dayIndex)[stepIndex - dayIndex * STEPS_PER_DAY];
    if (heightM === undefined) {
      throw new RangeError(`The tide timeline has no point for stepIndex ${stepIndex}`);
    }
    return heightM;
  });
}

/** In a weak neap tide the predictor drops a faint low water but keeps both adjacent high waters. */
function isSurpassedBy(extreme: TideExtreme, neighbor: TideExtreme | undefined): boolean {
  if (neighbor?.type !== extreme.type) return false;
  return extreme.type === 'high'
    ? neighbor.heightM > extreme.heightM
    : neighbor.heightM < extreme.heightM;
}

/** Returns the alternating high and low waters inside `range`, in time order. */
export function predictTideExtremes(harmonics: TideHarmonics, range: TimeRange): TideExtreme[] {
  // Filtering an extreme depends on its neighbours, so the search extends past `range`.
  const extremes = createPredictor(harmonics)
    .getExtremesPrediction({
      start: new Date(range.startMs - DAY_MS),
      end: new Date(range.endMs + DAY_MS),
    })
    .map(({ time, high, level }): TideExtreme => ({
      timeMs: time.getTime(),
      type: high ? 'high' : 'low',
      heightM: level,
    }));

  return extremes
    .filter(
      (extreme, index) =>
        !isSurpassedBy(extreme, extremes[index - 1]) &&
        !isSurpassedBy(extreme, extremes[index + 1]),
    )
    .filter(({ timeMs }) => timeMs >= range.startMs && timeMs < range.endMs);
}
