import type { WeatherSource } from '../../clients/weather-client.ts';
import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import type { ModelHour } from '../../domain/forecast/model-hour.ts';
import type { ModelRun } from '../../domain/forecast/model-run.ts';
import { getLocalDate, getLocalDayRange } from '../../domain/local-time.ts';
import type { Spot } from '../spots/schemas.ts';
import { compressJson, decompressJson } from './compressed-json.ts';

export interface StoredModelRun extends ModelRun {
  source: WeatherSource;
}

export async function selectModelRun(
  queryable: Queryable,
  spotId: string,
): Promise<StoredModelRun | undefined> {
  const row = await selectRow<{ source: WeatherSource; fetchedAt: Date; hours: Buffer }>(
    queryable,
    'SELECT source, fetched_at AS fetchedAt, hours FROM model_runs WHERE spot_id = ?',
    [spotId],
  );
  if (!row) return undefined;
  const hours = await decompressJson<ModelHour[]>(row.hours);
  return { source: row.source, fetchedAtMs: row.fetchedAt.getTime(), hours };
}

export async function upsertModelRun(
  queryable: Queryable,
  { id, timeZone }: Pick<Spot, 'id' | 'timeZone'>,
  { source, fetchedAtMs, hours }: StoredModelRun,
): Promise<void> {
  const { endMs } = getLocalDayRange(getLocalDate(fetchedAtMs, timeZone), timeZone);
  await executeStatement(
    queryable,
    `INSERT INTO model_runs (spot_id, source, fetched_at, day_ends_at, hours) VALUES (?)
     ON DUPLICATE KEY UPDATE source = VALUES(source), fetched_at = VALUES(fetched_at),
       day_ends_at = VALUES(day_ends_at), hours = VALUES(hours)`,
    [
      [
        id,
        JSON.stringify(source),
        new Date(fetchedAtMs),
        new Date(endMs),
        await compressJson(hours),
      ],
    ],
  );
}
