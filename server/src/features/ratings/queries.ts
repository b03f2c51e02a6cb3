import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { Sport } from '../../domain/enums.ts';

interface RatingScope {
  spotId: string;
  userId: string;
  sport: Sport;
}

interface ForecastRating extends RatingScope {
  id: string;
  windowStart: Date;
  stars: number;
  ratedAt: Date;
}

/** The keys are ISO times. A window that the user has not rated has no entry. */
export async function selectStarsByWindowStart(
  queryable: Queryable,
  { spotId, userId, sport }: RatingScope,
  windowStarts: Date[],
): Promise<Map<string, number>> {
  if (windowStarts.length === 0) return new Map();
  const rows = await selectRows<{ windowStart: Date; stars: number }>(
    queryable,
    `SELECT window_start AS windowStart, stars FROM forecast_ratings
     WHERE spot_id = ? AND sport = ? AND window_start IN (?) AND user_id = ?`,
    [spotId, sport, windowStarts, userId],
  );
  return new Map(rows.map(({ windowStart, stars }) => [windowStart.toISOString(), stars]));
}

export async function upsertRating(
  queryable: Queryable,
  { id, spotId, userId, sport, windowStart, stars, ratedAt }: ForecastRating,
): Promise<void> {
  await executeStatement(
    queryable,
    `INSERT INTO forecast_ratings (id, spot_id, user_id, sport, window_start, stars, rated_at)
     VALUES (?) ON DUPLICATE KEY UPDATE stars = VALUES(stars), rated_at = VALUES(rated_at)`,
    [[id, spotId, userId, sport, windowStart, stars, ratedAt]],
  );
}
