import type { Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError, ProblemError } from '../../http/problem.ts';
import { incrementRevision } from '../../realtime/revisions.ts';
import { requireSpot } from '../spots/queries.ts';
import { selectUserById } from '../users/queries.ts';
import {
  deleteFlags,
  insertBlock,
  insertFlag,
  markMessageHidden,
  selectFlaggedMessages,
} from './moderation-queries.ts';
import { type MessageRow, selectMessageById } from './queries.ts';
import type { FlaggedMessage } from './schemas.ts';

/** The list is a work queue: each decision of a moderator makes room for the next message. */
export const MAX_FLAGGED_MESSAGE_COUNT = 100;

async function requireMessage(queryable: Queryable, messageId: string): Promise<MessageRow> {
  const row = await selectMessageById(queryable, messageId);
  if (!row) throw new ProblemError(404, 'message_not_found', `No message has id=${messageId}`);
  return row;
}

export async function hideMessage(
  { database, eventBus }: Dependencies,
  messageId: string,
): Promise<void> {
  const { spotId, hidden } = await requireMessage(database, messageId);
  if (hidden) return;
  const revision = await runInTransaction(database, async (transaction) => {
    const nextRevision = await incrementRevision(transaction, 'chat_revisions', spotId);
    await markMessageHidden(transaction, messageId, nextRevision);
    await deleteFlags(transaction, messageId);
    return nextRevision;
  });
  eventBus.publishEvent(`chat:${spotId}`, { type: 'messageRemoved', spotId, revision, messageId });
  eventBus.publishEvent('moderators', { type: 'flagsChanged', spotId });
}

export async function flagMessage(
  { database, eventBus }: Dependencies,
  messageId: string,
  userId: string,
): Promise<void> {
  const { spotId, hidden } = await requireMessage(database, messageId);
  if (hidden) return;
  await insertFlag(database, messageId, userId);
  eventBus.publishEvent('moderators', { type: 'flagsChanged', spotId });
}

export async function dismissFlags(
  { database, eventBus }: Dependencies,
  messageId: string,
): Promise<void> {
  const { spotId } = await requireMessage(database, messageId);
  await deleteFlags(database, messageId);
  eventBus.publishEvent('moderators', { type: 'flagsChanged', spotId });
}

export async function listFlaggedMessages(
  { database }: Dependencies,
  spotId: string,
): Promise<FlaggedMessage[]> {
  await requireSpot(database, spotId);
  return selectFlaggedMessages(database, spotId, MAX_FLAGGED_MESSAGE_COUNT);
}

export async function blockUser(
  { database }: Dependencies,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId) {
    throw createValidationError([{ field: 'id', message: 'Expected the id of another user' }]);
  }
  if (!(await selectUserById(database, blockedUserId))) {
    throw new ProblemError(404, 'user_not_found', `No user has id=${blockedUserId}`);
  }
  await insertBlock(database, userId, blockedUserId);
}
