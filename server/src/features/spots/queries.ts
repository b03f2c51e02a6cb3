import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Spot } from './schemas.ts';

export const SPOT_COLUMNS = `
  spots.id, spots.slug, spots.name, spots.country, spots.region,
  spots.region_translations AS regionTranslations, spots.time_zone AS timeZone, spots.lat,
  spots.lon, spots.seaward_bearing_deg AS seawardBearingDeg, spots.water_type AS waterType,
  spots.thermal, spots.is_tidal AS isTidal, spots.status, spots.model_mix AS modelMix,
  spots.variant_id AS variantId, spots.added_at AS addedAt`;

function selectSpotById(queryable: Queryable, spotId: string): Promise<Spot | undefined> {
  return selectRow(queryable, `SELECT ${SPOT_COLUMNS} FROM spots WHERE id = ?`, [spotId]);
}

export async function selectSpotsByIds(
  queryable: Queryable,
  spotIds: readonly string[],
): Promise<Spot[]> {
  if (spotIds.length === 0) return [];
  return selectRows(queryable, `SELECT ${SPOT_COLUMNS} FROM spots WHERE id IN (?)`, [spotIds]);
}

/** Throws 404 when no spot has `spotId`. */
export async function requireSpot(queryable: Queryable, spotId: string): Promise<Spot> {
  const spot = await selectSpotById(queryable, spotId);
  if (!spot) throw new ProblemError(404, 'spot_not_found', `No spot has id=${spotId}`);
  return spot;
}

interface Activation {
  spotId: string;
  userId: string;
  addedAt: Date;
}

/** Returns whether this call changed the spot. Of concurrent calls, exactly one does. */
export async function updateCatalogueSpotToEstimating(
  queryable: Queryable,
  { spotId, userId, addedAt }: Activation,
): Promise<boolean> {
  const { affectedRows } = await executeStatement(
    queryable,
    `UPDATE spots SET status = 'estimating', created_by = ?, added_at = ?
     WHERE id = ? AND status = 'catalogue'`,
    [userId, addedAt, spotId],
  );
  return affectedRows > 0;
}
