import { chunk } from 'es-toolkit';

import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { Observation } from '../../domain/learning/observations.ts';
import type { Rating } from '../../domain/learning/ratings.ts';

/** A re-fit reads only the latest rows, which bounds its time and memory. */
export const MAX_STATION_HOUR_COUNT = 365 * 24;
const MAX_REPORT_COUNT = 5000;
const MAX_RATING_COUNT = 1000;
const INSERT_CHUNK_SIZE = 1000;

type ObservationRow = Omit<Observation, 'timeMs'> & { time: Date };
type RatingRow = Omit<Rating, 'startMs' | 'endMs'> & { startTime: Date; endTime: Date };

/** Includes fitted spots whose evidence was deleted, so that their fit is reset. */
export async function selectSpotIdsToRefit(queryable: Queryable): Promise<string[]> {
  const rows = await selectRows<{ spotId: string }>(
    queryable,
    `SELECT DISTINCT spot_id AS spotId FROM wind_reports
     UNION SELECT DISTINCT spot_id FROM forecast_ratings
     UNION SELECT DISTINCT spot_id FROM station_observations
     UNION SELECT spot_id FROM spot_fits
     ORDER BY spotId`,
  );
  return rows.map(({ spotId }) => spotId);
}

export async function selectObservations(
  queryable: Queryable,
  spotId: string,
): Promise<Observation[]> {
  const reports = await selectRows<ObservationRow>(
    queryable,
    `SELECT time, wind_kt AS windKt, gust_kt AS gustKt, source, user_id AS userId
     FROM wind_reports WHERE spot_id = ? ORDER BY time DESC, id DESC LIMIT ?`,
    [spotId, MAX_REPORT_COUNT],
  );
  const stationHours = await selectRows<ObservationRow>(
    queryable,
    `SELECT time, wind_kt AS windKt, gust_kt AS gustKt, 'station' AS source, NULL AS userId
     FROM station_observations WHERE spot_id = ? ORDER BY time DESC LIMIT ?`,
    [spotId, MAX_STATION_HOUR_COUNT],
  );
  return [...reports, ...stationHours].map(({ time, ...row }) => ({
    ...row,
    timeMs: time.getTime(),
  }));
}

export async function selectRatings(queryable: Queryable, spotId: string): Promise<Rating[]> {
  const rows = await selectRows<RatingRow>(
    queryable,
    `SELECT start_time AS startTime, end_time AS endTime, stars, user_id AS userId,
       leading_model_id AS leadingModelId, mean_wind_kt AS meanWindKt
     FROM forecast_ratings JOIN session_windows USING (spot_id, sport)
     WHERE spot_id = ? AND start_time = window_start ORDER BY start_time DESC, id DESC LIMIT ?`,
    [spotId, MAX_RATING_COUNT],
  );
  return rows.map(({ startTime, endTime, ...row }) => ({
    ...row,
    startMs: startTime.getTime(),
    endMs: endTime.getTime(),
  }));
}

export async function upsertStationHours(
  queryable: Queryable,
  spotId: string,
  stationHours: Observation[],
): Promise<void> {
  const rows = stationHours.map(({ timeMs, windKt, gustKt }) => [
    spotId,
    new Date(timeMs),
    windKt,
    gustKt,
  ]);
  for (const rowChunk of chunk(rows, INSERT_CHUNK_SIZE)) {
    await executeStatement(
      queryable,
      `INSERT INTO station_observations (spot_id, time, wind_kt, gust_kt) VALUES ?
       ON DUPLICATE KEY UPDATE wind_kt = VALUES(wind_kt), gust_kt = VALUES(gust_kt)`,
      [rowChunk],
    );
  }
}
