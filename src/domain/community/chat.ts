export const MAX_MESSAGE_LENGTH = 1000;

export interface ChatAuthor {
  id: string;
  displayName: string | null;
}

export interface ChatMessage {
  id: string;
  /** The chat revision that added the message. */
  sequenceNumber: number;
  /** Null after the account was deleted. */
  author: ChatAuthor | null;
  text: string;
  sentAt: string;
}

/** A message of this device that the server has not confirmed. */
export interface UnsentMessage {
  id: string;
  spotId: string;
  userId: string;
  text: string;
  status: 'sending' | 'failed' | 'rateLimited';
}

/** The loaded part of a spot's chat. */
export interface Chat {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Every change up to this revision is included. */
  revision: number;
  /** The `before` parameter of the next older page, or null when there is none. */
  olderPageCursor: number | null;
  /** Kept so that a response from before the removal cannot restore the message. */
  removedMessageIds: string[];
}

export interface MessagePage {
  messages: ChatMessage[];
  hasOlder: boolean;
  revision: number;
}

export interface ChatChanges {
  messages?: ChatMessage[];
  removedMessageIds?: string[];
  revision: number;
}

export function createChat({ messages, hasOlder, revision }: MessagePage): Chat {
  const olderPageCursor = hasOlder ? (messages[0]?.sequenceNumber ?? null) : null;
  return { messages, revision, olderPageCursor, removedMessageIds: [] };
}

/** Applies every change between the two revisions. A change that is applied twice counts once. */
export function applyChanges(chat: Chat, changes: ChatChanges): Chat {
  const removedIds = new Set([...chat.removedMessageIds, ...(changes.removedMessageIds ?? [])]);
  const allMessages = [...chat.messages, ...(changes.messages ?? [])];
  const messages = [...new Map(allMessages.map((message) => [message.id, message])).values()]
    .filter(({ id }) => !removedIds.has(id))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  const revision = Math.max(chat.revision, changes.revision);
  return { ...chat, messages, revision, removedMessageIds: [...removedIds] };
}

/** Applies one change. After a gap the revision stays, so that a catch-up fetches what is missing. */
export function applySingleChange(chat: Chat, change: ChatChanges): Chat {
  if (change.revision <= chat.revision) return chat;
  const isConsecutive = change.revision === chat.revision + 1;
  return applyChanges(chat, isConsecutive ? change : { ...change, revision: chat.revision });
}

/** Ignores a page whose `cursor` no longer adjoins the chat, which would leave a gap. */
export function addOlderPage(chat: Chat, cursor: number, page: MessagePage): Chat {
  if (cursor !== chat.olderPageCursor) return chat;
  const { messages, olderPageCursor } = createChat(page);
  return { ...applyChanges(chat, { messages, revision: chat.revision }), olderPageCursor };
}

/** Takes the authors of the loaded messages from `currentMessages`, and adds no message. */
export function updateAuthors(chat: Chat, currentMessages: ChatMessage[]): Chat {
  const messagesById = new Map(currentMessages.map((message) => [message.id, message]));
  const messages = chat.messages.map((message) => messagesById.get(message.id) ?? message);
  return { ...chat, messages };
}
