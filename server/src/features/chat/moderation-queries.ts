import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import type { Author } from '../users/author.ts';
import { convertToMessage, MESSAGE_COLUMNS, type MessageRow } from './queries.ts';
import type { FlaggedMessage } from './schemas.ts';

export async function markMessageHidden(
  transaction: Queryable,
  messageId: string,
  revision: number,
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE chat_messages SET hidden = TRUE, revision = ? WHERE id = ?',
    [revision, messageId],
  );
}

/** Most flags first. */
export async function selectFlaggedMessages(
  queryable: Queryable,
  spotId: string,
  limit: number,
): Promise<FlaggedMessage[]> {
  const rows = await selectRows<MessageRow & { flagCount: number }>(
    queryable,
    `SELECT ${MESSAGE_COLUMNS}, flagCount
     FROM (SELECT message_id, COUNT(*) AS flagCount FROM message_flags GROUP BY message_id) AS flags
     JOIN chat_messages ON chat_messages.id = flags.message_id
     WHERE spot_id = ? AND NOT hidden
     ORDER BY flagCount DESC, sequence_number DESC LIMIT ?`,
    [spotId, limit],
  );
  return rows.map((row) => ({ message: convertToMessage(row), flagCount: row.flagCount }));
}

export async function insertFlag(
  queryable: Queryable,
  messageId: string,
  userId: string,
): Promise<void> {
  const sql = 'INSERT IGNORE INTO message_flags (message_id, user_id) VALUES (?, ?)';
  await executeStatement(queryable, sql, [messageId, userId]);
}

export async function deleteFlags(queryable: Queryable, messageId: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM message_flags WHERE message_id = ?', [messageId]);
}

export function selectBlockedUsers(queryable: Queryable, userId: string): Promise<Author[]> {
  return selectRows(
    queryable,
    `SELECT users.id, display_name AS displayName
     FROM user_blocks JOIN users ON users.id = blocked_user_id
     WHERE user_id = ? ORDER BY display_name, users.id`,
    [userId],
  );
}

export async function insertBlock(
  queryable: Queryable,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  const sql = 'INSERT IGNORE INTO user_blocks (user_id, blocked_user_id) VALUES (?, ?)';
  await executeStatement(queryable, sql, [userId, blockedUserId]);
}

export async function deleteBlock(
  queryable: Queryable,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  const sql = 'DELETE FROM user_blocks WHERE user_id = ? AND blocked_user_id = ?';
  await executeStatement(queryable, sql, [userId, blockedUserId]);
}
