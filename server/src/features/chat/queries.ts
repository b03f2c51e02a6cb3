import { executeStatement, type Queryable, selectRow, selectRows } from '../../db/database.ts';
import { convertToAuthor } from '../users/author.ts';
import type { ChatMessage } from './schemas.ts';

export const MESSAGE_COLUMNS = `
  chat_messages.id, spot_id AS spotId, sequence_number AS sequenceNumber, revision, hidden, text,
  sent_at AS sentAt, chat_messages.user_id AS userId,
  (SELECT display_name FROM users WHERE users.id = chat_messages.user_id) AS displayName`;

export interface MessageRow extends Omit<ChatMessage, 'author'> {
  revision: number;
  hidden: boolean;
  userId: string | null;
  displayName: string | null;
}

export function convertToMessage(row: MessageRow): ChatMessage {
  const { id, spotId, sequenceNumber, userId, displayName, text, sentAt } = row;
  const author = convertToAuthor(userId, displayName);
  return { id, spotId, sequenceNumber, author, text, sentAt };
}

export function selectMessageById(
  queryable: Queryable,
  messageId: string,
): Promise<MessageRow | undefined> {
  return selectRow(queryable, `SELECT ${MESSAGE_COLUMNS} FROM chat_messages WHERE id = ?`, [
    messageId,
  ]);
}

interface VisibleMessageFilter {
  spotId: string;
  /** Null for a guest. */
  viewerId: string | null;
  before: number;
  limit: number;
}

/** Newest first, without hidden messages and those of users whom the viewer has blocked. */
export function selectVisibleMessages(
  queryable: Queryable,
  { spotId, viewerId, before, limit }: VisibleMessageFilter,
): Promise<MessageRow[]> {
  return selectRows(
    queryable,
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages
     WHERE spot_id = ? AND sequence_number < ? AND NOT hidden AND NOT EXISTS (
       SELECT 1 FROM user_blocks
       WHERE user_blocks.user_id = ? AND blocked_user_id = chat_messages.user_id
     )
     ORDER BY sequence_number DESC LIMIT ?`,
    [spotId, before, viewerId, limit],
  );
}

/** The messages that were added or hidden after `afterRevision`, in the order of the changes. */
export function selectChangedMessages(
  queryable: Queryable,
  spotId: string,
  afterRevision: number,
  limit: number,
): Promise<MessageRow[]> {
  return selectRows(
    queryable,
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages
     WHERE spot_id = ? AND revision > ? ORDER BY revision LIMIT ?`,
    [spotId, afterRevision, limit],
  );
}

export async function hasMessageSentAfter(
  queryable: Queryable,
  userId: string,
  time: Date,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM chat_messages WHERE user_id = ? AND sent_at > ? LIMIT 1';
  return (await selectRow(queryable, sql, [userId, time])) !== undefined;
}

export async function insertMessage(
  transaction: Queryable,
  { id, spotId, sequenceNumber, author, text, sentAt }: ChatMessage,
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO chat_messages (id, spot_id, sequence_number, revision, user_id, text, sent_at)
     VALUES (?)`,
    [[id, spotId, sequenceNumber, sequenceNumber, author?.id ?? null, text, sentAt]],
  );
}
