import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  addOlderPage,
  applyChanges,
  applySingleChange,
  createChat,
  updateAuthors,
  type Chat,
  type ChatChanges,
  type MessagePage,
} from '@/domain/community/chat';

import { unwrapResponse, type ApiClient } from '../api/api-client';
import { resynchronizeQueries } from '../query/resynchronize-queries';

export const CHAT_QUERY_KEY = ['chat'];

interface ChatCache {
  queryKey: QueryKey;
  /** The query function: the changes since the cached revision, or else the newest page. */
  fetchChat: (signal?: AbortSignal) => Promise<Chat>;
  loadOlderPage: () => Promise<void>;
  /** Fetches the loaded pages again, because a renamed or deleted author causes no revision. */
  refreshAuthors: (signal: AbortSignal) => Promise<void>;
  /** Applies a change from an event or a response, and fetches the changes missed before it. */
  storeChange: (change: ChatChanges) => Promise<void>;
}

export function createChatCache(
  api: ApiClient,
  queryClient: QueryClient,
  spotId: string,
): ChatCache {
  const queryKey = [...CHAT_QUERY_KEY, spotId];
  const path = { id: spotId };
  const readChat = (): Chat | undefined => queryClient.getQueryData(queryKey);

  function updateChat(computeChat: (chat: Chat) => Chat): Chat | undefined {
    return queryClient.setQueryData<Chat>(queryKey, (chat) => chat && computeChat(chat));
  }

  function fetchPage(before?: number, signal?: AbortSignal): Promise<MessagePage> {
    const params = { path, query: { before } };
    return unwrapResponse(api.GET('/spots/{id}/messages', { params, signal }));
  }

  return {
    queryKey,
    async fetchChat(signal) {
      const chat = readChat();
      if (chat) {
        const params = { path, query: { afterRevision: chat.revision } };
        const changes = await unwrapResponse(
          api.GET('/spots/{id}/message-changes', { params, signal }),
        );
        // Events and older pages may have changed the cache during the request.
        if (!changes.hasMore) return applyChanges(readChat() ?? chat, changes);
      }
      return createChat(await fetchPage(undefined, signal));
    },
    async loadOlderPage() {
      const before = readChat()?.olderPageCursor;
      if (!before) return;
      const page = await fetchPage(before);
      updateChat((chat) => addOlderPage(chat, before, page));
    },

    async refreshAuthors(signal) {
      let staleMessages = readChat()?.messages ?? [];
      let before: number | undefined;
      while (staleMessages.length > 0) {
        const { messages } = await fetchPage(before, signal);
        const oldestSequenceNumber = messages[0]?.sequenceNumber ?? 0;
        updateChat((chat) => updateAuthors(chat, messages));
        staleMessages = staleMessages.filter(
          ({ sequenceNumber }) => sequenceNumber < oldestSequenceNumber,
        );
        before = oldestSequenceNumber;
      }
    },
    async storeChange(change) {
      const chat = updateChat((cached) => applySingleChange(cached, change));
      if (!chat || chat.revision < change.revision)
        await resynchronizeQueries(queryClient, queryKey);
    },
  };
}
