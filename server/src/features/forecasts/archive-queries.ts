import { chunk } from 'es-toolkit';

import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { ModelHour } from '../../domain/forecast/model-hour.ts';

/** Bounds the size of one statement and the time that parsing its rows blocks the event loop. */
const CHUNK_SIZE = 500;

/** Returns the archived hours that start at one of `timesMs`, in ascending order. */
export async function selectArchivedModelHours(
  queryable: Queryable,
  spotId: string,
  timesMs: readonly number[],
): Promise<ModelHour[]> {
  const times = [...new Set(timesMs)].sort((a, b) => a - b).map((timeMs) => new Date(timeMs));
  const hours: ModelHour[] = [];
  for (const timeChunk of chunk(times, CHUNK_SIZE)) {
    const rows = await selectRows<{ time: Date } & Pick<ModelHour, 'valuesByModel'>>(
      queryable,
      `SELECT time, values_by_model AS valuesByModel FROM archived_model_hours
       WHERE spot_id = ? AND time IN (?) ORDER BY time`,
      [spotId, timeChunk],
    );
    hours.push(
      ...rows.map(({ time, valuesByModel }) => ({ timeMs: time.getTime(), valuesByModel })),
    );
  }
  return hours;
}

/** Adds the models that the archive lacks for each hour. Archived values are never replaced. */
export async function insertArchivedModelHours(
  queryable: Queryable,
  spotId: string,
  hours: readonly ModelHour[],
): Promise<void> {
  for (const hourChunk of chunk(hours, CHUNK_SIZE)) {
    const timesMs = hourChunk.map(({ timeMs }) => timeMs);
    const archivedHours = await selectArchivedModelHours(queryable, spotId, timesMs);
    const archivedByTime = new Map(archivedHours.map((hour) => [hour.timeMs, hour.valuesByModel]));
    const rows = hourChunk.flatMap(({ timeMs, valuesByModel }) => {
      const archivedValues = archivedByTime.get(timeMs) ?? {};
      if (Object.keys(valuesByModel).every((modelId) => modelId in archivedValues)) return [];
      return [[spotId, new Date(timeMs), JSON.stringify({ ...valuesByModel, ...archivedValues })]];
    });
    if (rows.length === 0) continue;

    await executeStatement(
      queryable,
      `INSERT INTO archived_model_hours (spot_id, time, values_by_model) VALUES ?
       ON DUPLICATE KEY UPDATE values_by_model = VALUES(values_by_model)`,
      [rows],
    );
  }
}
