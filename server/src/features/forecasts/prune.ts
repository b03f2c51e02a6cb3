import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/time.ts';

const RETENTION_MS = 14 * DAY_MS;

async function deleteUnratedWindows(
  queryable: Queryable,
  spotId: string,
  cutoff: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    `DELETE FROM session_windows WHERE spot_id = ? AND end_time < ?
       AND NOT EXISTS (
         SELECT 1 FROM forecast_ratings AS ratings
         WHERE ratings.spot_id = session_windows.spot_id AND ratings.sport = session_windows.sport
           AND ratings.window_start = session_windows.start_time)`,
    [spotId, cutoff],
  );
}

/** Call it after `deleteUnratedWindows`: every window that remains protects its hours. */
async function deleteUnpairedHours(
  queryable: Queryable,
  spotId: string,
  cutoff: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    `DELETE FROM archived_model_hours WHERE spot_id = ? AND time < ?
       AND time NOT IN (SELECT time FROM station_observations WHERE spot_id = ?)
       AND time NOT IN (
         SELECT DATE(time) + INTERVAL HOUR(time) HOUR FROM wind_reports WHERE spot_id = ?)
       AND NOT EXISTS (
         SELECT 1 FROM session_windows
         WHERE spot_id = ? AND start_time <= archived_model_hours.time
           AND end_time > archived_model_hours.time)`,
    [spotId, cutoff, spotId, spotId, spotId],
  );
}

/**
 * Deletes the old windows and archived hours that are not training data. Model runs and summaries
 * need no pruning, because each refresh replaces them.
 */
export async function pruneForecastHistory(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  signal: AbortSignal,
): Promise<void> {
  const cutoff = addMilliseconds(clock.getTime(), -RETENTION_MS);
  const spots = await selectRows<{ id: string }>(database, 'SELECT id FROM spots');
  // One spot at a time keeps each statement's locks short.
  for (const { id } of spots) {
    if (signal.aborted) return;
    await deleteUnratedWindows(database, id, cutoff);
    await deleteUnpairedHours(database, id, cutoff);
  }
}
