import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import { lockReplicatedTable } from '../../db/replica.ts';
import type { Sport } from '../../domain/enums.ts';
import { compressJson, decompressJson } from './compressed-json.ts';
import type { ForecastDay, SpotForecast } from './schemas.ts';

/** The part of the response that changes only when the forecast is computed. */
export interface ComputedForecast extends Omit<SpotForecast, 'spot' | 'summaries' | 'learning'> {
  learning: Omit<SpotForecast['learning'], 'reportCount' | 'requiredReportCount'>;
}

export interface ForecastOverview {
  spotId: string;
  updatedAt: Date;
  days: ForecastDay[];
}

/** Spots without a forecast are absent from the result. */
export async function selectForecastOverviews(
  queryable: Queryable,
  spotIds: readonly string[],
  sport: Sport,
): Promise<ForecastOverview[]> {
  if (spotIds.length === 0) return [];
  return selectRows(
    queryable,
    `SELECT spot_id AS spotId, updated_at AS updatedAt, days FROM forecasts
     WHERE spot_id IN (?) AND sport = ?`,
    [spotIds, sport],
  );
}

export async function selectComputedForecast(
  queryable: Queryable,
  spotId: string,
  sport: Sport,
): Promise<ComputedForecast | undefined> {
  const row = await selectRow<{ content: Buffer }>(
    queryable,
    'SELECT content FROM forecasts WHERE spot_id = ? AND sport = ?',
    [spotId, sport],
  );
  return row && decompressJson<ComputedForecast>(row.content);
}

export async function upsertComputedForecasts(
  transaction: Queryable,
  spotId: string,
  forecasts: readonly ComputedForecast[],
): Promise<void> {
  const rows = await Promise.all(
    forecasts.map(async (forecast) => [
      spotId,
      forecast.sport,
      forecast.updatedAt && new Date(forecast.updatedAt),
      JSON.stringify(forecast.days),
      await compressJson(forecast),
    ]),
  );
  await lockReplicatedTable(transaction, 'forecasts');
  await executeStatement(
    transaction,
    `INSERT INTO forecasts (spot_id, sport, updated_at, days, content) VALUES ?
     ON DUPLICATE KEY UPDATE
       updated_at = VALUES(updated_at), days = VALUES(days), content = VALUES(content),
       row_updated_at = CURRENT_TIMESTAMP(6)`,
    [rows],
  );
}
