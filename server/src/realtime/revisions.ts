import { executeStatement, type Queryable, selectRow } from '../db/database.ts';

type RevisionTable = 'chat_revisions' | 'occupancy_revisions';

/** Returns 0 for a spot without changes. */
export async function selectRevision(
  queryable: Queryable,
  table: RevisionTable,
  spotId: string,
): Promise<number> {
  const row = await selectRow<{ revision: number }>(
    queryable,
    'SELECT revision FROM ?? WHERE spot_id = ?',
    [table, spotId],
  );
  return row?.revision ?? 0;
}

/** Returns the new revision. Other calls for `spotId` wait until `transaction` ends. */
export async function incrementRevision(
  transaction: Queryable,
  table: RevisionTable,
  spotId: string,
): Promise<number> {
  await executeStatement(
    transaction,
    'INSERT INTO ?? (spot_id, revision) VALUES (?, 1) ON DUPLICATE KEY UPDATE revision = revision + 1',
    [table, spotId],
  );
  return selectRevision(transaction, table, spotId);
}
