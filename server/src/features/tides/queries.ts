import { type Queryable, selectRows } from '../../db/database.ts';

interface TideRevision {
  spotId: string;
  /** A `TideRange` as JSON. */
  value: string;
}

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
       SELECT MAX(id) AS id FROM spot_detail_revisions
       WHERE spot_id IN (?) AND field = 'tide' GROUP BY spot_id
     ) AS latest USING (id)`,
    [spotIds],
  );
}
