import { createHash } from 'node:crypto';

import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import { type Language, LANGUAGES, type Sport } from '../../domain/enums.ts';
import type { SummaryFacts, SummarySubject } from '../../domain/summary/facts.ts';

export interface SummaryFilter {
  spotId: string;
  sport: Sport;
  language: Language;
}

interface DayFacts {
  date: string;
  facts: SummaryFacts;
}

interface SummaryRow extends DayFacts {
  aiText: string | null;
  generatedAt: Date;
}

export interface PendingSummary extends SummaryFilter, SummarySubject, DayFacts {
  factsHash: string;
}

/** After this many invalid answers, a summary stays rule-built until its facts change. */
const MAX_REJECTION_COUNT = 2;

/** Matches no row once the facts have changed, so a late answer for the old facts is dropped. */
const PENDING_ROW_CONDITION =
  'spot_id = ? AND sport = ? AND language = ? AND local_date = ? AND facts_hash = ?';

function getPendingRowValues({
  spotId,
  sport,
  language,
  date,
  factsHash,
}: PendingSummary): string[] {
  return [spotId, sport, language, date, factsHash];
}

/** Keeps the rows whose facts are unchanged, with their AI text, and replaces all others. */
export async function replaceSummaryFacts(
  transaction: Queryable,
  spotId: string,
  dayFacts: readonly (DayFacts & { sport: Sport })[],
  now: Date,
): Promise<void> {
  const days = dayFacts.map(({ sport, date, facts }) => {
    const json = JSON.stringify(facts);
    return { sport, date, json, hash: createHash('sha1').update(json).digest('hex') };
  });
  await executeStatement(
    transaction,
    'DELETE FROM summaries WHERE spot_id = ? AND (sport, local_date, facts_hash) NOT IN (?)',
    [spotId, days.map(({ sport, date, hash }) => [sport, date, hash])],
  );
  const rows = LANGUAGES.flatMap((language) =>
    days.map(({ sport, date, json, hash }) => [spotId, sport, language, date, json, hash, now]),
  );
  await executeStatement(
    transaction,
    `INSERT INTO summaries (spot_id, sport, language, local_date, facts, facts_hash, generated_at)
     VALUES ? ON DUPLICATE KEY UPDATE spot_id = spot_id`,
    [rows],
  );
}

export function selectSummaries(
  queryable: Queryable,
  { spotId, sport, language }: SummaryFilter,
): Promise<SummaryRow[]> {
  return selectRows(
    queryable,
    `SELECT local_date AS date, facts, ai_text AS aiText, generated_at AS generatedAt
     FROM summaries WHERE spot_id = ? AND sport = ? AND language = ? ORDER BY local_date`,
    [spotId, sport, language],
  );
}

/** Followed spots come first, then the nearest days. Unfollowed catalogue spots get no AI text. */
export function selectPendingSummaries(
  queryable: Queryable,
  limit: number,
): Promise<PendingSummary[]> {
  return selectRows(
    queryable,
    `SELECT summaries.spot_id AS spotId, spots.name AS spotName, sport, language,
       local_date AS date, facts, facts_hash AS factsHash
     FROM summaries
     JOIN spots ON spots.id = summaries.spot_id
     LEFT JOIN (SELECT DISTINCT spot_id FROM follows) AS followed ON followed.spot_id = spots.id
     WHERE ai_text IS NULL AND rejection_count < ?
       AND (spots.status <> 'catalogue' OR followed.spot_id IS NOT NULL)
     ORDER BY followed.spot_id IS NULL, local_date, rejection_count, spots.id, sport, language
     LIMIT ?`,
    [MAX_REJECTION_COUNT, limit],
  );
}

export async function updateAiText(
  queryable: Queryable,
  summary: PendingSummary,
  aiText: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    `UPDATE summaries SET ai_text = ?, generated_at = ? WHERE ${PENDING_ROW_CONDITION}`,
    [aiText, now, ...getPendingRowValues(summary)],
  );
}

export async function incrementRejectionCount(
  queryable: Queryable,
  summary: PendingSummary,
): Promise<void> {
  await executeStatement(
    queryable,
    `UPDATE summaries SET rejection_count = rejection_count + 1 WHERE ${PENDING_ROW_CONDITION}`,
    getPendingRowValues(summary),
  );
}
