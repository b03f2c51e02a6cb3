import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { Sport } from '../../domain/enums.ts';
import type { DayWindow } from '../../domain/forecast/engine.ts';
import type { SessionWindow } from './schemas.ts';

export interface WindowFilter {
  spotIds: readonly string[];
  sport?: Sport;
  /** Date in each spot's time zone. */
  date?: string;
  start?: Date;
  isSafe?: boolean;
  /** Selects the windows that have not ended at this time. */
  endsAfter?: Date;
  /** Like `endsAfter`, without the windows whose usable tide has ended. */
  usableAfter?: Date;
  /** Selects the windows that have ended at this time. */
  endedBy?: Date;
}

export interface StoredWindow extends DayWindow {
  spotId: string;
}

/** In time order. */
export async function selectStoredWindows(
  queryable: Queryable,
  filter: WindowFilter,
): Promise<StoredWindow[]> {
  if (filter.spotIds.length === 0) return [];
  const conditions = Object.entries({
    'spot_id IN (?)': filter.spotIds,
    'sport = ?': filter.sport,
    'local_date = ?': filter.date,
    'start_time = ?': filter.start,
    'is_safe = ?': filter.isSafe,
    'end_time > ?': filter.endsAfter,
    'usable_end_time > ?': filter.usableAfter,
    'end_time <= ?': filter.endedBy,
  }).filter(([, value]) => value !== undefined);

  const rows = await selectRows<
    Omit<StoredWindow, 'startMs' | 'endMs' | 'usableEndMs'> & {
      start: Date;
      end: Date;
      usableEnd: Date;
    }
  >(
    queryable,
    `SELECT spot_id AS spotId, sport, local_date AS date, start_time AS start, end_time AS end,
       score, grade, is_safe AS isSafe, is_steady AS isSteady, min_wind_kt AS minWindKt,
       max_wind_kt AS maxWindKt, max_gust_kt AS maxGustKt, dir_deg AS dirDeg,
       shore_angle AS shoreAngle, sky, tide_fit AS tideFit, mean_wind_kt AS meanWindKt,
       leading_model_id AS leadingModelId, usable_end_time AS usableEnd
     FROM session_windows
     WHERE ${conditions.map(([condition]) => condition).join(' AND ')}
     ORDER BY start_time, spot_id, sport`,
    conditions.map(([, value]) => value),
  );
  // With a leading spread, V8 gives each object its own hidden class, which slows every read.
  return rows.map(({ start, end, usableEnd, ...row }) => ({
    startMs: start.getTime(),
    endMs: end.getTime(),
    usableEndMs: usableEnd.getTime(),
    ...row,
  }));
}

export function convertToSessionWindow(window: StoredWindow): SessionWindow {
  const { startMs, endMs, usableEndMs, meanWindKt, leadingModelId, ...fields } = window;
  return { ...fields, start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() };
}

/** Like `selectStoredWindows`, in the format of the API. */
export async function selectSessionWindows(
  queryable: Queryable,
  filter: WindowFilter,
): Promise<SessionWindow[]> {
  const windows = await selectStoredWindows(queryable, filter);
  return windows.map(convertToSessionWindow);
}

export async function deleteUnendedWindows(
  queryable: Queryable,
  spotId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    'DELETE FROM session_windows WHERE spot_id = ? AND end_time > ?',
    [spotId, now],
  );
}

/** Leaves a stored window with the same spot, sport and start as it is. */
export async function insertSessionWindows(
  queryable: Queryable,
  spotId: string,
  windows: readonly DayWindow[],
): Promise<void> {
  if (windows.length === 0) return;
  const rows = windows.map((window) => [
    spotId,
    window.sport,
    window.date,
    new Date(window.startMs),
    new Date(window.endMs),
    window.score,
    window.grade,
    window.isSafe,
    window.isSteady,
    window.minWindKt,
    window.maxWindKt,
    window.maxGustKt,
    window.dirDeg,
    window.shoreAngle,
    window.sky,
    window.tideFit,
    new Date(window.usableEndMs),
    window.meanWindKt,
    window.leadingModelId,
  ]);
  await executeStatement(
    queryable,
    `INSERT INTO session_windows (spot_id, sport, local_date, start_time, end_time, score, grade,
       is_safe, is_steady, min_wind_kt, max_wind_kt, max_gust_kt, dir_deg, shore_angle, sky,
       tide_fit, usable_end_time, mean_wind_kt, leading_model_id)
     VALUES ? ON DUPLICATE KEY UPDATE spot_id = spot_id`,
    [rows],
  );
}
