import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/api-client';

import { type CoreState, requireSpot, requireUser, StubError } from './core';
import type { EventState } from './event-stub';
import type { FeatureStub } from './handlers';

type ChatMessage = ApiSchemas['ChatMessage'];
type MessageInput = Pick<ChatMessage, 'spotId' | 'text'> & Partial<ChatMessage>;

const PAGE_SIZE = 50;
const DEFAULT_AUTHOR = { id: '20000000-0000-4000-8000-000000000100', displayName: 'Lena' };

interface StoredMessage {
  message: ChatMessage;
  /** Above the message's sequence number once it is hidden. */
  revision: number;
}

/** All callers share the flags and the blocks. */
export interface ChatState {
  readonly addMessage: (input: MessageInput) => ChatMessage;
  readonly hideMessage: (messageId: string) => void;
  readonly listMessages: (spotId: string) => ChatMessage[];
  readonly flaggedMessageIds: Set<string>;
  readonly blockedUsers: Map<string, ApiSchemas['ChatAuthor']>;
}

function isHidden({ message, revision }: StoredMessage): boolean {
  return revision > message.sequenceNumber;
}

export function createChatStub(
  core: CoreState,
  { publishEvent }: EventState,
): FeatureStub<ChatState> {
  const storedMessages = new Map<string, StoredMessage>();
  const flaggedMessageIds = new Set<string>();
  const blockedUsers: ChatState['blockedUsers'] = new Map();

  const listChanges = (spotId: string, afterRevision = 0): StoredMessage[] =>
    [...storedMessages.values()].filter(
      ({ message, revision }) => message.spotId === spotId && revision > afterRevision,
    );
  const getRevision = (spotId: string): number =>
    Math.max(0, ...listChanges(spotId).map(({ revision }) => revision));
  const listMessages = (spotId: string, afterRevision = 0): ChatMessage[] =>
    listChanges(spotId, afterRevision)
      .filter((stored) => !isHidden(stored) && !blockedUsers.has(stored.message.author?.id ?? ''))
      .map(({ message }) => message);

  function addMessage(input: MessageInput): ChatMessage {
    const spotId = requireSpot(core, input.spotId).id;
    const revision = getRevision(spotId) + 1;
    const defaults = { id: randomUUID(), author: DEFAULT_AUTHOR, sentAt: new Date().toISOString() };
    const message = { ...defaults, ...input, sequenceNumber: revision };
    storedMessages.set(message.id, { message, revision });
    publishEvent({ type: 'messageAdded', spotId, revision, message });
    return message;
  }

  function hideMessage(messageId: string): void {
    const stored = storedMessages.get(messageId);
    if (!stored) throw new StubError(404, 'message_not_found');
    const { spotId } = stored.message;
    stored.revision = getRevision(spotId) + 1;
    publishEvent({ type: 'messageRemoved', spotId, revision: stored.revision, messageId });
  }

  return {
    state: { addMessage, hideMessage, listMessages, flaggedMessageIds, blockedUsers },
    handlers: {
      listMessages({ params, query }) {
        const before = Number(query.before ?? Infinity);
        const messages = listMessages(params.id).filter(
          ({ sequenceNumber }) => sequenceNumber < before,
        );
        return {
          messages: messages.slice(-PAGE_SIZE),
          hasOlder: messages.length > PAGE_SIZE,
          revision: getRevision(params.id),
        };
      },
      listMessageChanges({ params, query }) {
        const afterRevision = Number(query.afterRevision);
        const removals = listChanges(params.id, afterRevision).filter(isHidden);
        return {
          messages: listMessages(params.id, afterRevision),
          removedMessageIds: removals.map(({ message }) => message.id),
          revision: getRevision(params.id),
          hasMore: false,
        };
      },
      sendMessage(request) {
        const { id, displayName } = requireUser(core, request);
        const input = { ...request.body, spotId: request.params.id, author: { id, displayName } };
        return storedMessages.get(input.id)?.message ?? addMessage(input);
      },
      hideMessage({ params }) {
        hideMessage(params.id);
      },
      flagMessage({ params }) {
        flaggedMessageIds.add(params.id);
      },
      dismissFlags({ params }) {
        flaggedMessageIds.delete(params.id);
      },
      listFlaggedMessages: ({ params }) => ({
        flaggedMessages: listMessages(params.id)
          .filter(({ id }) => flaggedMessageIds.has(id))
          .map((message) => ({ message, flagCount: 1 })),
      }),
      listBlockedUsers: () => ({ blockedUsers: [...blockedUsers.values()] }),
      blockUser({ params }) {
        const user = [DEFAULT_AUTHOR, ...core.users].find(({ id }) => id === params.id);
        if (!user) throw new StubError(404, 'user_not_found');
        blockedUsers.set(user.id, { id: user.id, displayName: user.displayName });
      },
      unblockUser({ params }) {
        blockedUsers.delete(params.id);
      },
    },
  };
}
