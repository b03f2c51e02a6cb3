import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import type { SpotTerrain } from '../../domain/terrain/terrain-factors.ts';
import { SPOT_COLUMNS } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';

export interface TerrainRecord extends SpotTerrain {
  origin: 'bundled' | 'computed';
  elevationResolutionM: number;
}

export async function selectTerrainRecord(
  queryable: Queryable,
  spotId: string,
): Promise<TerrainRecord | undefined> {
  const rows = await selectRows<Omit<TerrainRecord, 'factors'> & { factor: number }>(
    queryable,
    `SELECT origin, has_land_cover AS hasLandCover, elevation_resolution_m AS elevationResolutionM,
       factor
     FROM spot_terrain JOIN terrain_factors USING (spot_id)
     WHERE spot_id = ? ORDER BY direction_sector`,
    [spotId],
  );
  if (!rows[0]) return undefined;
  const { origin, hasLandCover, elevationResolutionM } = rows[0];
  return { origin, hasLandCover, elevationResolutionM, factors: rows.map(({ factor }) => factor) };
}

export async function selectSpotTerrain(
  queryable: Queryable,
  spotId: string,
): Promise<SpotTerrain | undefined> {
  const record = await selectTerrainRecord(queryable, spotId);
  return record && { factors: record.factors, hasLandCover: record.hasLandCover };
}

export function selectAddedSpotsWithoutTerrain(queryable: Queryable): Promise<Spot[]> {
  return selectRows(
    queryable,
    `SELECT ${SPOT_COLUMNS} FROM spots
     WHERE added_at IS NOT NULL AND id NOT IN (SELECT spot_id FROM spot_terrain)
     ORDER BY added_at DESC`,
  );
}

/** Serialises the writers of one spot's terrain, which may have no row of its own to lock yet. */
export async function lockSpotTerrain(transaction: Queryable, spotId: string): Promise<void> {
  await selectRow(transaction, 'SELECT id FROM spots WHERE id = ? FOR UPDATE', [spotId]);
}

export async function replaceTerrainRecord(
  transaction: Queryable,
  spotId: string,
  record: TerrainRecord,
): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM spot_terrain WHERE spot_id = ?', [spotId]);
  await executeStatement(
    transaction,
    'INSERT INTO spot_terrain (spot_id, origin, has_land_cover, elevation_resolution_m) VALUES (?)',
    [[spotId, record.origin, record.hasLandCover, record.elevationResolutionM]],
  );
  await executeStatement(
    transaction,
    'INSERT INTO terrain_factors (spot_id, direction_sector, factor) VALUES ?',
    [record.factors.map((factor, sector) => [spotId, sector, factor])],
  );
}

export async function deleteOtherBundledTerrain(
  queryable: Queryable,
  keptSpotIds: readonly string[],
): Promise<void> {
  const exclusion = keptSpotIds.length > 0 ? 'AND spot_id NOT IN (?)' : '';
  await executeStatement(
    queryable,
    `DELETE FROM spot_terrain WHERE origin = 'bundled' ${exclusion}`,
    [keptSpotIds],
  );
}
