import { chunk, Mutex } from 'es-toolkit';
import pMap from 'p-map';

import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getHorizonRange } from '../../domain/forecast/horizon.ts';
import { filterHoursByRange } from '../../domain/forecast/hour-series.ts';
import type { ModelHour } from '../../domain/forecast/model-hour.ts';
import {
  listArchivableHours,
  mergeModelHours,
  type ModelRun,
} from '../../domain/forecast/model-run.ts';
import { getEnclosingRange } from '../../domain/local-time.ts';
import type { Spot } from '../spots/schemas.ts';
import { insertArchivedModelHours } from './archive-queries.ts';
import { publishForecast } from './recompute.ts';
import { selectModelRun, upsertModelRun } from './run-queries.ts';
import {
  clearRefreshFailures,
  recordRefreshFailure,
  renewForecastVersion,
  selectDueSpots,
} from './state-queries.ts';

type RefreshDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'weather'>;

/** Parsing one response blocks the event loop, so a batch stays small. */
const BATCH_SIZE = 5;
/** Batches wait for the weather server while others are stored. */
const BATCH_CONCURRENCY = 4;

async function storeRefresh(
  { database, clock, weather: { source } }: RefreshDependencies,
  spot: Spot,
  fetched: ModelRun,
): Promise<void> {
  const { fetchedAtMs } = fetched;
  if (!fetched.hours.some(({ timeMs }) => timeMs >= fetchedAtMs)) {
    throw new Error(`The weather response has no future wind values for slug=${spot.slug}`);
  }

  await runInTransaction(database, async (transaction) => {
    await renewForecastVersion(transaction, spot.id);
    const stored = await selectModelRun(transaction, spot.id);
    // A forecast carries one credit, so it never mixes the values of two sources.
    const previous = stored?.source.name === source.name ? stored : undefined;
    const horizon = getHorizonRange(fetchedAtMs, spot.timeZone);
    const hours = filterHoursByRange(mergeModelHours(previous, fetched), horizon);
    const run = { source, fetchedAtMs, hours };

    await upsertModelRun(transaction, spot, run);
    await insertArchivedModelHours(transaction, spot.id, listArchivableHours(previous, fetched));
    await publishForecast(transaction, spot.id, run, clock.getTime());
    await clearRefreshFailures(transaction, spot.id);
  });
}

async function refreshBatch(
  dependencies: RefreshDependencies,
  spots: readonly Spot[],
  storeMutex: Mutex,
  signal?: AbortSignal,
): Promise<void> {
  const { database, clock, logger, weather } = dependencies;
  async function handleFailure(error: unknown, failedSpots: readonly Spot[]): Promise<void> {
    if (signal?.aborted) return;
    const slugs = failedSpots.map(({ slug }) => slug);
    logger.warn({ err: error, slugs }, 'Forecast refresh failed');
    for (const { id } of failedSpots) await recordRefreshFailure(database, id, clock.getTime());
  }

  const fetchedAtMs = clock.getTime().getTime();
  const horizons = spots.map(({ timeZone }) => getHorizonRange(fetchedAtMs, timeZone));
  const range = getEnclosingRange(horizons);
  let series: ModelHour[][];
  try {
    series = await weather.fetchModelHours({ locations: spots, range, signal });
  } catch (error) {
    return handleFailure(error, spots);
  }

  for (const [index, spot] of spots.entries()) {
    await storeMutex.acquire();
    try {
      if (signal?.aborted) return;
      await storeRefresh(dependencies, spot, { fetchedAtMs, hours: series[index] ?? [] });
    } catch (error) {
      await handleFailure(error, [spot]);
    } finally {
      storeMutex.release();
    }
  }
}

/**
 * Fetches the weather of `spots` and publishes their forecasts. A spot whose refresh fails is
 * logged, keeps its previous forecast and is retried by `refreshDueSpots`.
 */
export async function refreshSpots(
  dependencies: RefreshDependencies,
  spots: readonly Spot[],
  signal?: AbortSignal,
): Promise<void> {
  // Each query of an API request waits for a computing step of every spot that is being stored.
  const storeMutex = new Mutex();
  await pMap(
    chunk(spots, BATCH_SIZE),
    async (batch) => {
      if (!signal?.aborted) await refreshBatch(dependencies, batch, storeMutex, signal);
    },
    { concurrency: BATCH_CONCURRENCY },
  );
}

export async function refreshDueSpots(
  dependencies: RefreshDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { database, clock, weather } = dependencies;
  const spots = await selectDueSpots(database, weather.source.name, clock.getTime());
  await refreshSpots(dependencies, spots, signal);
}
