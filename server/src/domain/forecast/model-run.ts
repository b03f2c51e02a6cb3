import { sortBy, uniqBy } from 'es-toolkit';

import { DAY_MS, floorToHourMs, HOUR_MS } from '../time.ts';
import { filterHoursByRange } from './hour-series.ts';
import type { ModelHour } from './model-hour.ts';

/** The values of all models for one spot. */
export interface ModelRun {
  fetchedAtMs: number;
  hours: ModelHour[];
}

/**
 * An hour that has ended keeps its previous values, so that a running window keeps its start. A
 * later hour keeps them only when `fetched` has no model for it.
 */
export function mergeModelHours(previous: ModelRun | undefined, fetched: ModelRun): ModelHour[] {
  const previousHours = previous?.hours ?? [];
  const currentHourMs = floorToHourMs(fetched.fetchedAtMs);
  const endedHours = previousHours.filter(({ timeMs }) => timeMs < currentHourMs);
  const hours = uniqBy([...endedHours, ...fetched.hours, ...previousHours], ({ timeMs }) => timeMs);
  return sortBy(hours, ['timeMs']);
}

/**
 * Returns the hours up to a day ahead of `fetched`, and those that only `previous` forecast before
 * they began. Values that were fetched after their hour began are no forecast, and are left out.
 */
export function listArchivableHours(
  previous: ModelRun | undefined,
  fetched: ModelRun,
): ModelHour[] {
  const dayAheadHours = filterHoursByRange(fetched.hours, {
    startMs: fetched.fetchedAtMs,
    endMs: getDayAheadEndMs(fetched),
  });
  if (!previous) return dayAheadHours;

  const missedRange = { startMs: getDayAheadEndMs(previous), endMs: fetched.fetchedAtMs };
  return [...filterHoursByRange(previous.hours, missedRange), ...dayAheadHours];
}

function getDayAheadEndMs({ fetchedAtMs }: ModelRun): number {
  return fetchedAtMs + DAY_MS + HOUR_MS;
}
