import { randomUUID } from 'node:crypto';

import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import { type Grade, GRADES } from '../../domain/enums.ts';
import type { AlertKey, AlertSpot } from './due-queries.ts';
import type { AlertAcknowledgement } from './schemas.ts';

const DELETE_BATCH_SIZE = 5000;

export function selectSpotsWithAlerts(queryable: Queryable): Promise<AlertSpot[]> {
  return selectRows(
    queryable,
    `SELECT id, time_zone AS timeZone FROM spots
     WHERE id IN (SELECT spot_id FROM follows WHERE alert_min_grade IS NOT NULL)`,
  );
}

export async function upsertAnnouncedAlerts(
  queryable: Queryable,
  keys: readonly AlertKey[],
): Promise<void> {
  // IGNORE skips the row of a user who was deleted after `keys` were selected.
  await executeStatement(
    queryable,
    `INSERT IGNORE INTO alerts (id, user_id, spot_id, local_date) VALUES ?
     ON DUPLICATE KEY UPDATE is_announced = TRUE`,
    [keys.map(({ userId, spotId, date }) => [randomUUID(), userId, spotId, date])],
  );
}

export async function resetAnnouncements(queryable: Queryable, userId: string): Promise<void> {
  const sql = 'UPDATE alerts SET is_announced = FALSE WHERE user_id = ?';
  await executeStatement(queryable, sql, [userId]);
}

export async function updateAlertClaims(
  queryable: Queryable,
  alertIds: readonly string[],
  { token, expiresAt }: { token: string; expiresAt: Date },
): Promise<void> {
  if (alertIds.length === 0) return;
  const sql = 'UPDATE alerts SET claim_token = ?, claim_expires_at = ? WHERE id IN (?)';
  await executeStatement(queryable, sql, [token, expiresAt, alertIds]);
}

/** Also ends the claim. A repeated acknowledgement, or one of a lower grade, changes nothing. */
export async function updateDeliveredGrade(
  queryable: Queryable,
  userId: string,
  { id, grade }: AlertAcknowledgement,
): Promise<void> {
  await executeStatement(
    queryable,
    `UPDATE alerts SET delivered_grade = ?, claim_token = NULL, claim_expires_at = NULL
     WHERE id = ? AND user_id = ? AND (delivered_grade IS NULL OR delivered_grade NOT IN (?))`,
    [grade, id, userId, GRADES.slice(GRADES.indexOf(grade))],
  );
}

/** Leaves the follows without alerts as they are. */
export async function updateAlertMinGrade(
  queryable: Queryable,
  userId: string,
  grade: Grade,
): Promise<void> {
  await executeStatement(
    queryable,
    'UPDATE follows SET alert_min_grade = ? WHERE user_id = ? AND alert_min_grade IS NOT NULL',
    [grade, userId],
  );
}

export async function deleteAlertsBefore(queryable: Queryable, cutoff: Date): Promise<void> {
  const sql = 'DELETE FROM alerts WHERE local_date < DATE(?) LIMIT ?';
  let result;
  do {
    result = await executeStatement(queryable, sql, [cutoff, DELETE_BATCH_SIZE]);
  } while (result.affectedRows === DELETE_BATCH_SIZE);
}
