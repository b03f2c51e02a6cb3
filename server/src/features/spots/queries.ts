import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import {
  lockReplicatedTable,
  type ReplicatedRow,
  ROW_UPDATED_AT_COLUMN,
} from '../../db/replica.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Spot } from './schemas.ts';
import type { SearchTerms } from './search-terms.ts';

export const SPOT_COLUMNS = `
  spots.id, spots.slug, spots.name, spots.country, spots.region,
  spots.region_translations AS regionTranslations, spots.time_zone AS timeZone, spots.lat,
  spots.lon, spots.seaward_bearing_deg AS seawardBearingDeg, spots.water_type AS waterType,
  spots.thermal, spots.is_tidal AS isTidal, spots.status, spots.model_mix AS modelMix,
  spots.variant_id AS variantId, spots.added_at AS addedAt`;

function selectSpotById(queryable: Queryable, spotId: string): Promise<Spot | undefined> {
  return selectRow(queryable, `SELECT ${SPOT_COLUMNS} FROM spots WHERE id = ?`, [spotId]);
}

export interface IndexedSpot extends ReplicatedRow {
  spot: Spot;
  searchTerms: SearchTerms;
  curatedRank: number;
}

export async function selectChangedSpots(
  queryable: Queryable,
  cursor: string,
): Promise<IndexedSpot[]> {
  const rows = await selectRows<Spot & Omit<IndexedSpot, 'spot' | 'spotId'>>(
    queryable,
    `SELECT ${SPOT_COLUMNS}, search_terms AS searchTerms, curated_rank AS curatedRank,
       ${ROW_UPDATED_AT_COLUMN}
     FROM spots WHERE row_updated_at > ?`,
    [cursor],
  );
  return rows.map(({ searchTerms, curatedRank, rowUpdatedAt, ...spot }) => ({
    spotId: spot.id,
    spot,
    searchTerms,
    curatedRank,
    rowUpdatedAt,
  }));
}

export async function countFollowersBySpotId(queryable: Queryable): Promise<Map<string, number>> {
  const rows = await selectRows<{ spotId: string; followerCount: number }>(
    queryable,
    'SELECT spot_id AS spotId, COUNT(*) AS followerCount FROM follows GROUP BY spot_id',
  );
  return new Map(rows.map(({ spotId, followerCount }) => [spotId, followerCount]));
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
  transaction: Queryable,
  { spotId, userId, addedAt }: Activation,
): Promise<boolean> {
  await lockReplicatedTable(transaction, 'spots');
  const { affectedRows } = await executeStatement(
    transaction,
    `UPDATE spots SET status = 'estimating', created_by = ?, added_at = ?
     WHERE id = ? AND status = 'catalogue'`,
    [userId, addedAt, spotId],
  );
  return affectedRows > 0;
}
