import { type Queryable, selectRow } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';
import type { UserProfile } from './schemas.ts';

export const USER_COLUMNS = `
  users.id, users.email, users.display_name AS displayName, users.sport, users.is_pro AS isPro,
  users.is_moderator AS isModerator, users.wind_unit AS windUnit, users.temp_unit AS tempUnit,
  users.theme, users.language`;

export function selectUserById(
  queryable: Queryable,
  userId: string,
): Promise<UserProfile | undefined> {
  return selectRow(queryable, `SELECT ${USER_COLUMNS} FROM users WHERE id = ?`, [userId]);
}

/**
 * Serialises the user's writes until `transaction` ends, so that concurrent requests cannot pass
 * a per-user limit. Throws 401 if the user was deleted after the request was authenticated.
 */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  const row = await selectRow(transaction, 'SELECT id FROM users WHERE id = ? FOR UPDATE', [
    userId,
  ]);
  if (!row) throw new ProblemError(401, 'unauthenticated', 'The user no longer exists');
}
