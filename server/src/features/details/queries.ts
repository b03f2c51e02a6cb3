import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import { tideRangeSchema } from '../tides/schemas.ts';
import { convertToAuthor } from '../users/author.ts';
import type { RevisionPageQuery, SpotDetail } from './schemas.ts';

export type DetailKey = Pick<SpotDetail, 'spotId' | 'field'>;

interface RevisionRow extends Omit<SpotDetail, 'value' | 'editedBy'> {
  value: string | null;
  editorId: string | null;
  editorName: string | null;
}

const SELECT_REVISIONS = `
  SELECT spot_id AS spotId, field, revision, value, restored_revision AS restoredRevision,
    edited_at AS editedAt, users.id AS editorId, users.display_name AS editorName
  FROM spot_detail_revisions AS revisions LEFT JOIN users ON users.id = edited_by`;

function convertToDetail({ value, editorId, editorName, ...row }: RevisionRow): SpotDetail {
  const isRange = row.field === 'tide' && value !== null;
  return {
    ...row,
    value: isRange ? tideRangeSchema.parse(JSON.parse(value)) : value,
    editedBy: convertToAuthor(editorId, editorName),
  };
}

export async function selectCurrentDetails(
  queryable: Queryable,
  spotId: string,
): Promise<SpotDetail[]> {
  const rows = await selectRows<RevisionRow>(
    queryable,
    `${SELECT_REVISIONS}
     JOIN (
       SELECT spot_id, field, MAX(revision) AS revision FROM spot_detail_revisions
       WHERE spot_id = ? GROUP BY spot_id, field
     ) AS latest USING (spot_id, field, revision)
     ORDER BY field`,
    [spotId],
  );
  return rows.map(convertToDetail);
}

interface RevisionFilter extends RevisionPageQuery {
  /** Omits the revisions that a later revert has undone. */
  shouldOmitReverted?: boolean;
}

const NOT_REVERTED_CONDITION = `NOT EXISTS (
  SELECT 1 FROM spot_detail_revisions AS reverts
  WHERE reverts.spot_id = revisions.spot_id AND reverts.field = revisions.field
    AND reverts.revision > revisions.revision AND reverts.restored_revision < revisions.revision)`;

/** Newest first. */
export async function selectRevisions(
  queryable: Queryable,
  { spotId, field }: DetailKey,
  { before = Number.MAX_SAFE_INTEGER, limit, shouldOmitReverted }: RevisionFilter,
): Promise<SpotDetail[]> {
  const rows = await selectRows<RevisionRow>(
    queryable,
    `${SELECT_REVISIONS}
     WHERE spot_id = ? AND field = ? AND revision < ?
       AND ${shouldOmitReverted ? NOT_REVERTED_CONDITION : 'TRUE'}
     ORDER BY revision DESC LIMIT ?`,
    [spotId, field, before, limit],
  );
  return rows.map(convertToDetail);
}

export async function insertRevision(queryable: Queryable, detail: SpotDetail): Promise<void> {
  const { spotId, field, revision, value, restoredRevision, editedBy, editedAt } = detail;
  const storedValue = value === null || typeof value === 'string' ? value : JSON.stringify(value);
  await executeStatement(
    queryable,
    `INSERT INTO spot_detail_revisions
       (spot_id, field, revision, value, restored_revision, edited_by, edited_at) VALUES (?)`,
    [[spotId, field, revision, storedValue, restoredRevision, editedBy?.id ?? null, editedAt]],
  );
}

/** Reverts do not count. */
export async function countEditsAfter(
  queryable: Queryable,
  userId: string,
  time: Date,
): Promise<number> {
  const row = await selectRow<{ editCount: number }>(
    queryable,
    `SELECT COUNT(*) AS editCount FROM spot_detail_revisions
     WHERE edited_by = ? AND edited_at > ? AND restored_revision IS NULL`,
    [userId, time],
  );
  return row?.editCount ?? 0;
}
