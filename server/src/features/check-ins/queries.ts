import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import type { Sport } from '../../domain/enums.ts';
import type { CheckIn } from './schemas.ts';

/** Spots without a check-in have no entry. */
export async function selectCheckInCounts(
  queryable: Queryable,
  spotIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  if (spotIds.length === 0) return new Map();
  const rows = await selectRows<{ spotId: string; checkInCount: number }>(
    queryable,
    `SELECT spot_id AS spotId, COUNT(*) AS checkInCount FROM check_ins
     WHERE spot_id IN (?) AND is_open = TRUE AND expires_at > ?
     GROUP BY spot_id`,
    [spotIds, now],
  );
  return new Map(rows.map(({ spotId, checkInCount }) => [spotId, checkInCount]));
}

export async function selectCheckInCountsBySport(
  queryable: Queryable,
  spotId: string,
  now: Date,
): Promise<Record<Sport, number>> {
  const rows = await selectRows<{ sport: Sport; checkInCount: number }>(
    queryable,
    `SELECT sport, COUNT(*) AS checkInCount FROM check_ins
     WHERE spot_id = ? AND is_open = TRUE AND expires_at > ?
     GROUP BY sport`,
    [spotId, now],
  );
  const counts = { windsurf: 0, kitesurf: 0, wingfoil: 0 };
  for (const { sport, checkInCount } of rows) counts[sport] = checkInCount;
  return counts;
}

/** Includes a check-in that has expired but that the expiry job has not ended yet. */
export function selectOpenCheckIn(
  queryable: Queryable,
  userId: string,
): Promise<CheckIn | undefined> {
  return selectRow(
    queryable,
    `SELECT check_ins.id, spot_id AS spotId, spots.name AS spotName, sport,
       started_at AS startedAt, expires_at AS expiresAt
     FROM check_ins JOIN spots ON spots.id = check_ins.spot_id
     WHERE user_id = ? AND is_open = TRUE`,
    [userId],
  );
}

export async function selectSpotIdsWithExpiredCheckIns(
  queryable: Queryable,
  now: Date,
): Promise<string[]> {
  const rows = await selectRows<{ spotId: string }>(
    queryable,
    'SELECT DISTINCT spot_id AS spotId FROM check_ins WHERE ended_at IS NULL AND expires_at <= ?',
    [now],
  );
  return rows.map(({ spotId }) => spotId);
}

export async function insertCheckIn(
  queryable: Queryable,
  userId: string,
  { id, spotId, sport, startedAt, expiresAt }: CheckIn,
): Promise<void> {
  await executeStatement(
    queryable,
    'INSERT INTO check_ins (id, spot_id, user_id, sport, started_at, expires_at) VALUES (?)',
    [[id, spotId, userId, sport, startedAt, expiresAt]],
  );
}

export async function endCheckIn(
  queryable: Queryable,
  checkInId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    'UPDATE check_ins SET ended_at = LEAST(expires_at, ?) WHERE id = ?',
    [now, checkInId],
  );
}

export async function endExpiredCheckIns(
  queryable: Queryable,
  spotId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    queryable,
    `UPDATE check_ins SET ended_at = expires_at
     WHERE spot_id = ? AND is_open = TRUE AND expires_at <= ?`,
    [spotId, now],
  );
}

export async function deleteCheckInsEndedBefore(queryable: Queryable, time: Date): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM check_ins WHERE ended_at < ?', [time]);
}
