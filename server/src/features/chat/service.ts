import { partition } from 'es-toolkit';

import type { Queryable } from '../../db/database.ts';
import { isDuplicateKeyError } from '../../db/errors.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, SECOND_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problem.ts';
import { incrementRevision, selectRevision } from '../../realtime/revisions.ts';
import { requireSpot } from '../spots/queries.ts';
import type { Author } from '../users/author.ts';
import { lockUser } from '../users/queries.ts';
import { selectBlockedUsers } from './moderation-queries.ts';
import {
  convertToMessage,
  hasMessageSentAfter,
  insertMessage,
  selectChangedMessages,
  selectMessageById,
  selectVisibleMessages,
} from './queries.ts';
import type {
  ChatMessage,
  MessageChanges,
  MessagePage,
  MessagePageQuery,
  NewMessage,
} from './schemas.ts';

const MESSAGE_INTERVAL_SECONDS = 2;
const MAX_CHANGE_COUNT = 100;

export async function getMessagePage(
  { database }: Dependencies,
  spotId: string,
  viewerId: string | null,
  { before, limit }: MessagePageQuery,
): Promise<MessagePage> {
  await requireSpot(database, spotId);
  // Read before the messages: a change that commits in between is then part of the next catch-up.
  const revision = await selectRevision(database, 'chat_revisions', spotId);
  const rows = await selectVisibleMessages(database, {
    spotId,
    viewerId,
    before: before ?? revision + 1,
    limit: limit + 1,
  });
  return {
    messages: rows.slice(0, limit).map(convertToMessage).reverse(),
    hasOlder: rows.length > limit,
    revision,
  };
}

export async function getMessageChanges(
  { database }: Dependencies,
  spotId: string,
  viewerId: string | null,
  afterRevision: number,
): Promise<MessageChanges> {
  await requireSpot(database, spotId);
  const blockedUsers = viewerId === null ? [] : await selectBlockedUsers(database, viewerId);
  const rows = await selectChangedMessages(database, spotId, afterRevision, MAX_CHANGE_COUNT + 1);
  const changedRows = rows.slice(0, MAX_CHANGE_COUNT);
  const [hiddenRows, addedRows] = partition(changedRows, ({ hidden }) => hidden);
  return {
    messages: addedRows
      .filter(({ userId }) => !blockedUsers.some(({ id }) => id === userId))
      .map(convertToMessage),
    removedMessageIds: hiddenRows.map(({ id }) => id),
    revision: changedRows.at(-1)?.revision ?? afterRevision,
    hasMore: rows.length > MAX_CHANGE_COUNT,
  };
}

type UnsequencedMessage = Omit<ChatMessage, 'sequenceNumber'>;

export async function appendMessage(
  transaction: Queryable,
  content: UnsequencedMessage,
): Promise<ChatMessage> {
  const sequenceNumber = await incrementRevision(transaction, 'chat_revisions', content.spotId);
  const message = { ...content, sequenceNumber };
  await insertMessage(transaction, message);
  return message;
}

function createIdConflictError(messageId: string): ProblemError {
  return new ProblemError(409, 'message_id_conflict', `Another message has id=${messageId}`);
}

async function enforceMessageInterval(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  const intervalStart = addMilliseconds(now, -MESSAGE_INTERVAL_SECONDS * SECOND_MS);
  if (!(await hasMessageSentAfter(transaction, userId, intervalStart))) return;
  const detail = `More than 1 message in ${MESSAGE_INTERVAL_SECONDS} seconds`;
  throw new ProblemError(429, 'rate_limited', detail, {
    retryAfterSeconds: MESSAGE_INTERVAL_SECONDS,
  });
}

/** A retry returns the stored message. It is not rate-limited and publishes no event. */
export async function sendMessage(
  { database, clock, eventBus }: Dependencies,
  spotId: string,
  user: Author,
  { id, text }: NewMessage,
): Promise<ChatMessage> {
  await requireSpot(database, spotId);
  const author = { id: user.id, displayName: user.displayName };

  const { message, isRetry } = await runInTransaction(database, async (transaction) => {
    await lockUser(transaction, user.id);
    const storedRow = await selectMessageById(transaction, id);
    if (storedRow) {
      const isSameMessage =
        storedRow.userId === user.id && storedRow.spotId === spotId && storedRow.text === text;
      if (!isSameMessage) throw createIdConflictError(id);
      return { message: convertToMessage(storedRow), isRetry: true };
    }
    const sentAt = clock.getTime();
    await enforceMessageInterval(transaction, user.id, sentAt);
    const content = { id, spotId, author, text, sentAt };
    return { message: await appendMessage(transaction, content), isRetry: false };
  }).catch((error: unknown) => {
    throw isDuplicateKeyError(error) ? createIdConflictError(id) : error;
  });

  if (!isRetry) {
    const revision = message.sequenceNumber;
    eventBus.publishEvent(`chat:${spotId}`, { type: 'messageAdded', spotId, revision, message });
  }
  return message;
}
