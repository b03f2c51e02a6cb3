import { randomUUID } from 'node:crypto';

import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import { addMilliseconds, HOUR_MS } from '../../domain/time.ts';
import { SPOT_COLUMNS } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';

const ACTIVE_REFRESH_INTERVAL_MS = HOUR_MS;
const CATALOGUE_REFRESH_INTERVAL_MS = 6 * HOUR_MS;
/** The retry delay doubles from 1 minute up to 2 to the power of this many minutes. */
const MAX_BACKOFF_EXPONENT = 4;

/** Invalidates the spot's cached responses, and locks its forecast until `transaction` ends. */
export async function renewForecastVersion(transaction: Queryable, spotId: string): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO forecast_states (spot_id, version) VALUES (?, ?)
     ON DUPLICATE KEY UPDATE version = VALUES(version)`,
    [spotId, randomUUID()],
  );
}

/** Spots without a run of `sourceName` come first, then active spots, then the oldest runs. */
export function selectDueSpots(
  queryable: Queryable,
  sourceName: string,
  now: Date,
): Promise<Spot[]> {
  return selectRows(
    queryable,
    `SELECT ${SPOT_COLUMNS} FROM spots
     LEFT JOIN forecast_states AS states ON states.spot_id = spots.id
     LEFT JOIN model_runs AS runs
       ON runs.spot_id = spots.id AND JSON_VALUE(runs.source, '$.name') = ?
     WHERE (states.retry_at IS NULL OR states.retry_at <= ?)
       AND (runs.spot_id IS NULL
         OR runs.day_ends_at <= ?
         OR (spots.status <> 'catalogue' AND runs.fetched_at <= ?)
         OR runs.fetched_at <= ?)
     ORDER BY runs.spot_id IS NOT NULL, spots.status = 'catalogue', runs.fetched_at, spots.slug`,
    [
      sourceName,
      now,
      now,
      addMilliseconds(now, -ACTIVE_REFRESH_INTERVAL_MS),
      addMilliseconds(now, -CATALOGUE_REFRESH_INTERVAL_MS),
    ],
  );
}

export async function recordRefreshFailure(
  queryable: Queryable,
  spotId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    `INSERT INTO forecast_states (spot_id, failure_count, retry_at)
     VALUES (?, 1, ? + INTERVAL 1 MINUTE)
     ON DUPLICATE KEY UPDATE
       retry_at = ? + INTERVAL POW(2, LEAST(failure_count, ?)) MINUTE,
       failure_count = failure_count + 1`,
    [spotId, now, now, MAX_BACKOFF_EXPONENT],
  );
}

export async function clearRefreshFailures(queryable: Queryable, spotId: string): Promise<void> {
  await executeStatement(
    queryable,
    'UPDATE forecast_states SET failure_count = 0, retry_at = NULL WHERE spot_id = ?',
    [spotId],
  );
}
