import type { Database, Queryable } from '../../db/database.ts';
import { isDuplicateKeyError } from '../../db/errors.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { REQUIRED_REPORT_COUNT } from '../../domain/learning/spot-status.ts';
import { getLocalDate, getLocalDayRange } from '../../domain/local-time.ts';
import { HOUR_MS } from '../../domain/time.ts';
import { createValidationError, ProblemError } from '../../http/problem.ts';
import { renewForecastVersion } from '../forecasts/state-queries.ts';
import { requireSpot } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';
import type { Author } from '../users/author.ts';
import { lockUser } from '../users/queries.ts';
import {
  countSpotReports,
  countUserReports,
  insertWindReport,
  selectReportById,
  selectVisibleReports,
  updateEstimatingSpotToLearning,
} from './queries.ts';
import type { NewReport, ReportPage, ReportPageQuery, WindReport } from './schemas.ts';

const MAX_TIME_OFFSET_HOURS = 3;
const MAX_DAILY_REPORT_COUNT = 10;

export async function getReportPage(
  { database }: Dependencies,
  spotId: string,
  viewerId: string | null,
  { before: beforeId, limit }: ReportPageQuery,
): Promise<ReportPage> {
  await requireSpot(database, spotId);
  const before = beforeId ? await selectReportById(database, beforeId) : undefined;
  if (beforeId && before?.spotId !== spotId) {
    const message = `The spot has no report with id=${beforeId}`;
    throw createValidationError([{ field: 'before', message }]);
  }
  const filter = { spotId, viewerId, before, limit: limit + 1 };
  const reports = await selectVisibleReports(database, filter);
  return { reports: reports.slice(0, limit), hasOlder: reports.length > limit };
}

function buildReport(spotId: string, user: Author, input: NewReport): WindReport {
  return {
    id: input.id,
    spotId,
    author: { id: user.id, displayName: user.displayName },
    time: new Date(input.time),
    windKt: input.windKt,
    gustKt: input.gustKt ?? null,
    dirDeg: input.dirDeg === 360 ? 0 : (input.dirDeg ?? null),
    note: input.note ?? '',
    source: input.source ?? 'voluntary',
  };
}

function createIdConflictError(reportId: string): ProblemError {
  return new ProblemError(409, 'report_id_conflict', `Another report has id=${reportId}`);
}

function enforceTimeLimit(time: Date, now: Date): void {
  const offsetHours = (time.getTime() - now.getTime()) / HOUR_MS;
  if (Math.abs(offsetHours) <= MAX_TIME_OFFSET_HOURS) return;
  const message = `Expected a time within ${MAX_TIME_OFFSET_HOURS} hours of ${now.toISOString()}`;
  const code = offsetHours < 0 ? 'report_too_old' : 'report_in_future';
  throw new ProblemError(422, code, `time: ${message}`, { errors: [{ field: 'time', message }] });
}

async function enforceDailyLimit(
  transaction: Queryable,
  spot: Spot,
  userId: string,
  time: Date,
): Promise<void> {
  const date = getLocalDate(time.getTime(), spot.timeZone);
  const range = getLocalDayRange(date, spot.timeZone);
  const reportCount = await countUserReports(transaction, { userId, spotId: spot.id, range });
  if (reportCount < MAX_DAILY_REPORT_COUNT) return;
  const detail = `The limit of ${MAX_DAILY_REPORT_COUNT} reports per spot is reached for date=${date}`;
  throw new ProblemError(429, 'report_limit_reached', detail);
}

/** Call it after the commit: of concurrent reports, the last one to commit then counts them all. */
export async function updateLearningStatus(database: Database, spotId: string): Promise<void> {
  if ((await countSpotReports(database, spotId)) >= REQUIRED_REPORT_COUNT) {
    await runInTransaction(database, (transaction) =>
      updateEstimatingSpotToLearning(transaction, spotId),
    );
  }
}

/** A retry returns the stored report, whatever the time and daily limits say by then. */
export async function submitReport(
  { database, clock }: Dependencies,
  spotId: string,
  userId: string,
  input: NewReport,
): Promise<WindReport> {
  const spot = await requireSpot(database, spotId);

  const report = await runInTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const storedReport = await selectReportById(transaction, input.id);
    if (storedReport?.author?.id === userId && storedReport.spotId === spotId) return storedReport;
    if (storedReport) throw createIdConflictError(input.id);

    const newReport = buildReport(spotId, user, input);
    const now = clock.getTime();
    enforceTimeLimit(newReport.time, now);
    await enforceDailyLimit(transaction, spot, userId, newReport.time);
    // The forecast response includes the report count.
    await renewForecastVersion(transaction, spotId);
    await insertWindReport(transaction, newReport, now);
    return newReport;
  }).catch((error: unknown) => {
    throw isDuplicateKeyError(error) ? createIdConflictError(input.id) : error;
  });

  if (spot.status === 'estimating') await updateLearningStatus(database, spotId);
  return report;
}
