import { executeStatement, type Queryable } from './database.ts';

/** As text, because a Date would lose the microseconds. */
export const ROW_UPDATED_AT_COLUMN = 'CAST(row_updated_at AS CHAR) AS rowUpdatedAt';

const INITIAL_CURSOR = '2000-01-01 00:00:00';

export interface ReplicatedRow {
  spotId: string;
  rowUpdatedAt: string;
}

export interface Snapshot<Row> {
  rowsBySpotId: ReadonlyMap<string, Row>;
  /** The latest `rowUpdatedAt`. Snapshots with equal cursors have equal rows. */
  cursor: string;
}

export interface Replica<Row> {
  /** Includes every write that any instance committed before the call. */
  loadSnapshot: () => Promise<Snapshot<Row>>;
}

/**
 * Call it before each write to `tableName`. Writers then commit in the order of `row_updated_at`,
 * so that no cursor passes a row that is still uncommitted.
 */
export async function lockReplicatedTable(
  transaction: Queryable,
  tableName: 'spots' | 'forecasts',
): Promise<void> {
  await executeStatement(
    transaction,
    'INSERT INTO write_locks (table_name) VALUES (?) ON DUPLICATE KEY UPDATE table_name = table_name',
    [tableName],
  );
}

/** An in-memory copy of a table whose rows are never deleted. A load reads only the changed rows. */
export function createReplica<Row extends ReplicatedRow>(
  selectChangedRows: (cursor: string) => Promise<Row[]>,
): Replica<Row> {
  let latestSnapshot: Snapshot<Row> = { rowsBySpotId: new Map(), cursor: INITIAL_CURSOR };
  let pendingLoad: Promise<Snapshot<Row>> | undefined;

  async function applyChanges(snapshot: Snapshot<Row>): Promise<Snapshot<Row>> {
    const changedRows = await selectChangedRows(snapshot.cursor);
    if (changedRows.length === 0) return snapshot;

    const rowsBySpotId = new Map(snapshot.rowsBySpotId);
    let { cursor } = snapshot;
    for (const row of changedRows) {
      rowsBySpotId.set(row.spotId, row);
      if (row.rowUpdatedAt > cursor) cursor = row.rowUpdatedAt;
    }
    return { rowsBySpotId, cursor };
  }

  return {
    async loadSnapshot() {
      // A pending load may have missed a write, but waiting for it avoids reading its rows again.
      if (pendingLoad) await pendingLoad;
      pendingLoad = applyChanges(latestSnapshot);
      try {
        latestSnapshot = await pendingLoad;
        return latestSnapshot;
      } finally {
        pendingLoad = undefined;
      }
    },
  };
}
