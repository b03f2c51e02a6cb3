import { type Queryable, selectRow } from '../../db/database.ts';
import type { Language } from '../../domain/enums.ts';
import type { SponsoredAd } from './schemas.ts';

/** Ads whose schedules overlap are chosen with equal probability. */
export function selectScheduledAd(
  queryable: Queryable,
  language: Language,
  now: Date,
): Promise<SponsoredAd | undefined> {
  return selectRow(
    queryable,
    `SELECT 'sponsored' AS kind, id, text, url FROM ads
     WHERE language = ? AND (starts_at IS NULL OR starts_at <= ?) AND (ends_at IS NULL OR ends_at > ?)
     ORDER BY RAND() LIMIT 1`,
    [language, now, now],
  );
}
