import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';

/** IGNORE skips the row if the session has ended since the request was authenticated. */
export async function upsertAlertDevice(
  queryable: Queryable,
  sessionId: string,
  token: string,
): Promise<void> {
  await executeStatement(
    queryable,
    `INSERT IGNORE INTO alert_devices (session_id, token) VALUES (?, ?)
     ON DUPLICATE KEY UPDATE token = VALUES(token)`,
    [sessionId, token],
  );
}

export async function deleteAlertDevice(queryable: Queryable, sessionId: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM alert_devices WHERE session_id = ?', [sessionId]);
}

export async function requireDeviceToken(queryable: Queryable, sessionId: string): Promise<string> {
  const sql = 'SELECT token FROM alert_devices WHERE session_id = ?';
  const device = await selectRow<{ token: string }>(queryable, sql, [sessionId]);
  if (!device) {
    throw new ProblemError(409, 'device_not_registered', 'The session has no registered device');
  }
  return device.token;
}
