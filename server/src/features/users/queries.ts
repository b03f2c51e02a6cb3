import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';
import type { ProfileChanges, UserProfile } from './schemas.ts';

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
export async function lockUser(transaction: Queryable, userId: string): Promise<UserProfile> {
  const sql = `SELECT ${USER_COLUMNS} FROM users WHERE id = ? FOR UPDATE`;
  const user = await selectRow<UserProfile>(transaction, sql, [userId]);
  if (!user) throw new ProblemError(401, 'unauthenticated', 'The user no longer exists');
  return user;
}

/** Inserts the user unless `email` is taken. Returns the id of the user who then has `email`. */
export async function insertUserIfAbsent(
  transaction: Queryable,
  { id, email, createdAt }: { id: string; email: string | null; createdAt: Date },
): Promise<string> {
  await executeStatement(
    transaction,
    'INSERT INTO users (id, email, created_at) VALUES (?) ON DUPLICATE KEY UPDATE id = id',
    [[id, email, createdAt]],
  );
  const sql = 'SELECT id FROM users WHERE email = ?';
  const emailOwner = await selectRow<{ id: string }>(transaction, sql, [email]);
  return emailOwner?.id ?? id;
}

export async function updateUser(
  queryable: Queryable,
  userId: string,
  { displayName, sport, windUnit, tempUnit, theme, language }: ProfileChanges,
): Promise<void> {
  await executeStatement(
    queryable,
    `UPDATE users
     SET display_name = COALESCE(?, display_name), sport = COALESCE(?, sport),
       wind_unit = COALESCE(?, wind_unit), temp_unit = COALESCE(?, temp_unit),
       theme = COALESCE(?, theme), language = COALESCE(?, language)
     WHERE id = ?`,
    [displayName, sport, windUnit, tempUnit, theme, language, userId],
  );
}

/** Foreign keys delete the user's own rows and remove the author from shared ones. */
export async function deleteUser(queryable: Queryable, userId: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM users WHERE id = ?', [userId]);
}
