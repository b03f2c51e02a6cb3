import { memoize } from 'es-toolkit';

import { type Queryable, selectRows } from '../../db/database.ts';
import { listAlertDates } from '../../domain/alert-dates.ts';
import { FREE_FOLLOW_LIMIT } from '../../domain/follow-limit.ts';
import { FORECAST_MAX_AGE_MS } from '../../domain/forecast/forecast-age.ts';
import { addMilliseconds } from '../../domain/time.ts';
import type { Spot } from '../spots/schemas.ts';
import { type Alert, MAX_ALERTS_PER_CLAIM } from './schemas.ts';

export type AlertSpot = Pick<Spot, 'id' | 'timeZone'>;

export interface AlertKey {
  userId: string;
  spotId: string;
  date: string;
}

interface AlertScope {
  spots: readonly AlertSpot[];
  now: Date;
}

/**
 * Selects one row for each active follow and day whose best window reaches the minimum grade and
 * exceeds the delivered one. `clauses` continues the WHERE clause. `grade + 0` is the index of an
 * ENUM value, which would otherwise compare as text.
 */
async function selectDueRows<Row>(
  queryable: Queryable,
  { spots, now }: AlertScope,
  { columns, clauses, values }: { columns: string; clauses: string; values: unknown[] },
): Promise<Row[]> {
  const listDates = memoize((timeZone: string) => listAlertDates(now.getTime(), timeZone));
  const spotDates = spots.flatMap(({ id, timeZone }) =>
    listDates(timeZone).map((date) => [id, date]),
  );
  if (spotDates.length === 0) return [];
  const spotIds = spots.map(({ id }) => id);
  const minFetchedAt = addMilliseconds(now, -FORECAST_MAX_AGE_MS);

  return selectRows(
    queryable,
    `WITH windows AS (
       SELECT spot_id, sport, local_date, start_time, end_time, grade,
         min_wind_kt, max_wind_kt, max_gust_kt,
         ROW_NUMBER() OVER (
           PARTITION BY spot_id, sport, local_date ORDER BY score DESC, start_time) AS score_rank
       FROM session_windows JOIN model_runs USING (spot_id)
       WHERE spot_id IN (?) AND (spot_id, local_date) IN (?) AND usable_end_time > ?
         AND fetched_at >= ? AND is_safe AND (tide_fit IS NULL OR tide_fit > 0))
     SELECT ${columns}
     FROM windows
     JOIN spots ON spots.id = windows.spot_id
     JOIN follows ON follows.spot_id = windows.spot_id
     JOIN users ON users.id = follows.user_id AND users.sport = windows.sport
     LEFT JOIN alerts ON alerts.user_id = users.id AND alerts.spot_id = windows.spot_id
       AND alerts.local_date = windows.local_date
     WHERE windows.score_rank = 1
       AND windows.grade + 0 >= follows.alert_min_grade + 0
       AND (alerts.delivered_grade IS NULL OR windows.grade + 0 > alerts.delivered_grade + 0)
       AND (users.is_pro OR (
         SELECT COUNT(*) FROM follows AS older_follows
         WHERE older_follows.user_id = users.id AND older_follows.id < follows.id) < ?)
       ${clauses}`,
    [spotIds, spotDates, now, minFetchedAt, FREE_FOLLOW_LIMIT, ...values],
  );
}

/** The due alerts of all users that are neither announced nor claimed, stored or not. */
export function selectUnannouncedAlerts(
  queryable: Queryable,
  scope: AlertScope,
): Promise<AlertKey[]> {
  return selectDueRows(queryable, scope, {
    columns: 'users.id AS userId, windows.spot_id AS spotId, windows.local_date AS date',
    clauses: `AND alerts.is_announced IS NOT TRUE
      AND (alerts.claim_token IS NULL OR alerts.claim_expires_at <= ?)`,
    values: [scope.now],
  });
}

/** The user's stored alerts that are still due and that no other device has claimed. */
export function selectClaimableAlerts(
  queryable: Queryable,
  scope: AlertScope,
  { userId, token }: { userId: string; token: string },
): Promise<Alert[]> {
  return selectDueRows(queryable, scope, {
    columns: `alerts.id, spots.id AS spotId, spots.name AS spotName, spots.time_zone AS timeZone,
      windows.local_date AS date, windows.start_time AS start, windows.end_time AS end,
      windows.grade, windows.min_wind_kt AS minWindKt, windows.max_wind_kt AS maxWindKt,
      windows.max_gust_kt AS maxGustKt, users.sport, users.wind_unit AS windUnit, users.language`,
    clauses: `AND alerts.user_id = ?
      AND (alerts.claim_token IS NULL OR alerts.claim_token = ? OR alerts.claim_expires_at <= ?)
      ORDER BY windows.start_time, follows.id LIMIT ?`,
    values: [userId, token, scope.now, MAX_ALERTS_PER_CLAIM],
  });
}
