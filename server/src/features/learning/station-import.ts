import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ModelHour } from '../../domain/forecast/model-hour.ts';
import { isStationObservation, type Observation } from '../../domain/learning/observations.ts';
import { HOUR_MS } from '../../domain/time.ts';
import {
  insertArchivedModelHours,
  selectArchivedModelHours,
} from '../forecasts/archive-queries.ts';
import type { Spot } from '../spots/schemas.ts';
import { MAX_STATION_HOUR_COUNT, upsertStationHours } from './evidence-queries.ts';

type ImportDependencies = Pick<Dependencies, 'database' | 'clock' | 'weather'>;

function assertPastStationHours(observations: Observation[], now: Date): void {
  if (observations.length === 0) throw new Error('No row has a windKt value');
  for (const observation of observations) {
    const time = new Date(observation.timeMs);
    if (time > now) throw new Error(`An observation is in the future: time=${time.toISOString()}`);
    if (!isStationObservation(observation)) {
      throw new Error(
        `Expected source=station: time=${time.toISOString()} source=${observation.source}`,
      );
    }
  }
}

async function fetchPastModelHours(
  { weather }: ImportDependencies,
  spot: Spot,
  timesMs: Set<number>,
): Promise<ModelHour[]> {
  if (timesMs.size === 0) return [];
  const range = { startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) + HOUR_MS };
  const [modelHours = []] = await weather.fetchModelHours({ locations: [spot], range });
  return modelHours.filter(({ timeMs }) => timesMs.has(timeMs));
}

/**
 * Stores the latest `stationHours` (ascending, one per hour) and backfills their model values in one
 * transaction. Hours without model values cannot train and are omitted. Returns the stored count.
 */
export async function importStationHours(
  dependencies: ImportDependencies,
  spot: Spot,
  stationHours: Observation[],
): Promise<number> {
  const { database, clock } = dependencies;
  assertPastStationHours(stationHours, clock.getTime());

  const latestHours = stationHours.slice(-MAX_STATION_HOUR_COUNT);
  const timesMs = latestHours.map(({ timeMs }) => timeMs);
  const missingTimesMs = new Set(timesMs);
  for (const { timeMs } of await selectArchivedModelHours(database, spot.id, timesMs)) {
    missingTimesMs.delete(timeMs);
  }
  const fetchedHours = await fetchPastModelHours(dependencies, spot, missingTimesMs);
  for (const { timeMs } of fetchedHours) missingTimesMs.delete(timeMs);

  const pairedHours = latestHours.filter(({ timeMs }) => !missingTimesMs.has(timeMs));
  if (pairedHours.length === 0) {
    throw new Error(
      `The weather server has no model values for any of the ${timesMs.length} hours`,
    );
  }
  await runInTransaction(database, async (transaction) => {
    await upsertStationHours(transaction, spot.id, pairedHours);
    await insertArchivedModelHours(transaction, spot.id, fetchedHours);
  });
  return pairedHours.length;
}
