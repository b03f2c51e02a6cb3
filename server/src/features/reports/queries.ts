import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import { lockReplicatedTable } from '../../db/replica.ts';
import type { TimeRange } from '../../domain/local-time.ts';
import { convertToAuthor } from '../users/author.ts';
import type { WindReport } from './schemas.ts';

const REPORT_COLUMNS = `
  id, spot_id AS spotId, time, wind_kt AS windKt, gust_kt AS gustKt, dir_deg AS dirDeg, note,
  source, user_id AS userId,
  (SELECT display_name FROM users WHERE users.id = wind_reports.user_id) AS displayName`;

interface ReportRow extends Omit<WindReport, 'author'> {
  userId: string | null;
  displayName: string | null;
}

function convertToReport({ userId, displayName, ...fields }: ReportRow): WindReport {
  return { ...fields, author: convertToAuthor(userId, displayName) };
}

export async function selectReportById(
  queryable: Queryable,
  reportId: string,
): Promise<WindReport | undefined> {
  const sql = `SELECT ${REPORT_COLUMNS} FROM wind_reports WHERE id = ?`;
  const row = await selectRow<ReportRow>(queryable, sql, [reportId]);
  return row && convertToReport(row);
}

interface ReportFilter {
  spotId: string;
  /** Null for a guest. */
  viewerId: string | null;
  before?: Pick<WindReport, 'id' | 'time'>;
  limit: number;
}

/** Newest first, without the reports of users whom the viewer has blocked. */
export async function selectVisibleReports(
  queryable: Queryable,
  { spotId, viewerId, before, limit }: ReportFilter,
): Promise<WindReport[]> {
  const cursorCondition = before ? 'time <= ? AND (time < ? OR id < ?)' : 'TRUE';
  const cursorValues = before ? [before.time, before.time, before.id] : [];
  const rows = await selectRows<ReportRow>(
    queryable,
    `SELECT ${REPORT_COLUMNS} FROM wind_reports
     WHERE spot_id = ? AND ${cursorCondition} AND NOT EXISTS (
       SELECT 1 FROM user_blocks
       WHERE user_blocks.user_id = ? AND blocked_user_id = wind_reports.user_id
     )
     ORDER BY time DESC, id DESC LIMIT ?`,
    [spotId, ...cursorValues, viewerId, limit],
  );
  return rows.map(convertToReport);
}

export async function countSpotReports(queryable: Queryable, spotId: string): Promise<number> {
  const sql = 'SELECT COUNT(*) AS reportCount FROM wind_reports WHERE spot_id = ?';
  const row = await selectRow<{ reportCount: number }>(queryable, sql, [spotId]);
  return row?.reportCount ?? 0;
}

export async function countUserReports(
  queryable: Queryable,
  { userId, spotId, range }: { userId: string; spotId: string; range: TimeRange },
): Promise<number> {
  const row = await selectRow<{ reportCount: number }>(
    queryable,
    `SELECT COUNT(*) AS reportCount FROM wind_reports
     WHERE user_id = ? AND spot_id = ? AND time >= ? AND time < ?`,
    [userId, spotId, new Date(range.startMs), new Date(range.endMs)],
  );
  return row?.reportCount ?? 0;
}

export async function insertWindReport(
  queryable: Queryable,
  { id, spotId, author, time, windKt, gustKt, dirDeg, note, source }: WindReport,
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    `INSERT INTO wind_reports
       (id, spot_id, user_id, time, wind_kt, gust_kt, dir_deg, note, source, created_at)
     VALUES (?)`,
    [[id, spotId, author?.id ?? null, time, windKt, gustKt, dirDeg, note, source, createdAt]],
  );
}

export async function updateEstimatingSpotToLearning(
  transaction: Queryable,
  spotId: string,
): Promise<void> {
  const sql = "UPDATE spots SET status = 'learning' WHERE id = ? AND status = 'estimating'";
  await lockReplicatedTable(transaction, 'spots');
  await executeStatement(transaction, sql, [spotId]);
}
