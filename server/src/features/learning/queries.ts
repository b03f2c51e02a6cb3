import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import { lockReplicatedTable } from '../../db/replica.ts';
import type { SpotFit } from '../../domain/learning/spot-fit.ts';
import type { SpotTerrain } from '../../domain/terrain/terrain-factors.ts';

export interface SpotFitRecord extends SpotFit {
  terrain: SpotTerrain | null;
  evidenceHash: string;
}

/** Returns `undefined` for a spot that was never fitted. */
export function selectSpotFit(
  queryable: Queryable,
  spotId: string,
): Promise<SpotFitRecord | undefined> {
  return selectRow(
    queryable,
    `SELECT model_mix AS modelMix, variant_id AS variantId, correction, terrain,
       variant_scores AS variantScores, accuracy, station_hour_count AS stationHourCount,
       evidence_hash AS evidenceHash
     FROM spot_fits JOIN spots ON spots.id = spot_id WHERE spot_id = ?`,
    [spotId],
  );
}

/** Writes two tables, so `transaction` must be one. */
export async function upsertSpotFit(
  transaction: Queryable,
  { spotId, fit, fittedAt }: { spotId: string; fit: SpotFitRecord; fittedAt: Date },
): Promise<void> {
  await lockReplicatedTable(transaction, 'spots');
  await executeStatement(
    transaction,
    'UPDATE spots SET model_mix = ?, variant_id = ? WHERE id = ?',
    [JSON.stringify(fit.modelMix), fit.variantId, spotId],
  );
  const row = [
    spotId,
    fit.correction && JSON.stringify(fit.correction),
    fit.terrain && JSON.stringify(fit.terrain),
    JSON.stringify(fit.variantScores),
    fit.accuracy && JSON.stringify(fit.accuracy),
    fit.stationHourCount,
    fit.evidenceHash,
    fittedAt,
  ];
  await executeStatement(
    transaction,
    `REPLACE INTO spot_fits (spot_id, correction, terrain, variant_scores, accuracy,
       station_hour_count, evidence_hash, fitted_at)
     VALUES (?)`,
    [row],
  );
}
