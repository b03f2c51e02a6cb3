import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  addOlderPage,
  applyChanges,
  applySingleChange,
  type Chat,
  type ChatChanges,
  createChat,
} from '@/domain/chat';

import { type ApiClient, unwrapResponse } from '../api/api-client';
import { resynchronizeQueries } from '../query/resynchronize-queries';

export const CHAT_QUERY_KEY = ['chat'];

interface ChatCache {
  queryKey: QueryKey;
  /** The query function: the changes since the cached revision, or else the newest page. */
  fetchChat: (signal?: AbortSignal) => Promise<Chat>;
  loadOlderPage: () => Promise<void>;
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
      return createChat(
        await unwrapResponse(api.GET('/spots/{id}/messages', { params: { path }, signal })),
      );
    },
    async loadOlderPage() {
      const before = readChat()?.olderPageCursor;
      if (!before) return;
      const page = await unwrapResponse(
        api.GET('/spots/{id}/messages', { params: { path, query: { before } } }),
      );
      updateChat((chat) => addOlderPage(chat, before, page));
    },
    async storeChange(change) {
      const chat = updateChat((cached) => applySingleChange(cached, change));
      if (!chat || chat.revision < change.revision)
        await resynchronizeQueries(queryClient, queryKey);
    },
  };
}
