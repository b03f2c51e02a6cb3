import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { Grade } from '../../domain/enums.ts';
import { SPOT_COLUMNS } from '../spots/queries.ts';
import type { Spot } from '../spots/schemas.ts';

/** A follow belongs either to an account or to a guest's device. */
export interface FollowOwner {
  column: 'user_id' | 'device_id';
  id: string;
}

export type FollowedSpot = Spot & { alertMinGrade: Grade | null };

/** Returns the oldest follow first. */
export function selectFollowedSpots(
  queryable: Queryable,
  owner: FollowOwner,
): Promise<FollowedSpot[]> {
  return selectRows(
    queryable,
    `SELECT ${SPOT_COLUMNS}, follows.alert_min_grade AS alertMinGrade
     FROM follows JOIN spots ON spots.id = follows.spot_id
     WHERE follows.?? = ?
     ORDER BY follows.id`,
    [owner.column, owner.id],
  );
}

/** Creates the guest's row if it is absent, and locks it until `transaction` ends. */
export async function lockGuest(transaction: Queryable, deviceId: string): Promise<void> {
  await executeStatement(
    transaction,
    'INSERT INTO guests (device_id) VALUES (?) ON DUPLICATE KEY UPDATE device_id = device_id',
    [deviceId],
  );
}

export async function upsertFollow(
  queryable: Queryable,
  owner: FollowOwner,
  follow: { spotId: string; alertMinGrade: Grade | null },
): Promise<void> {
  await executeStatement(
    queryable,
    `INSERT INTO follows (??, spot_id, alert_min_grade) VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE alert_min_grade = VALUES(alert_min_grade)`,
    [owner.column, owner.id, follow.spotId, follow.alertMinGrade],
  );
}

export async function deleteFollow(
  queryable: Queryable,
  owner: FollowOwner,
  spotId: string,
): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM follows WHERE ?? = ? AND spot_id = ?', [
    owner.column,
    owner.id,
    spotId,
  ]);
}

/** Also deletes the guest's follows. */
export async function deleteGuest(queryable: Queryable, deviceId: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM guests WHERE device_id = ?', [deviceId]);
}

/** Moves a device's follows to an account. Each keeps its id and therefore its age. */
export async function mergeGuestFollows(
  transaction: Queryable,
  { deviceId, userId }: { deviceId: string; userId: string },
): Promise<void> {
  await lockGuest(transaction, deviceId);
  // IGNORE skips the spots that the account already follows.
  await executeStatement(
    transaction,
    'UPDATE IGNORE follows SET user_id = ?, device_id = NULL WHERE device_id = ?',
    [userId, deviceId],
  );
  await deleteGuest(transaction, deviceId);
}
