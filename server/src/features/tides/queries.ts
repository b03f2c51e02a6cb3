import { type Queryable, selectRows } from '../../db/database.ts';

interface TideRevision {
  spotId: string;
  /** A `TideRange` as JSON. */
  value: string;
}

/** Omits a spot whose edits were all reverted. */
export async function selectLatestTideRevisions(
  queryable: Queryable,
  spotIds: readonly string[],
): Promise<TideRevision[]> {
  if (spotIds.length === 0) return [];
  return selectRows(
    queryable,
    `SELECT spot_id AS spotId, value
     FROM spot_detail_revisions
     JOIN (
       SELECT spot_id, field, MAX(revision) AS revision FROM spot_detail_revisions
       WHERE spot_id IN (?) AND field = 'tide' GROUP BY spot_id, field
     ) AS latest USING (spot_id, field, revision)
     WHERE value IS NOT NULL`,
    [spotIds],
  );
}
