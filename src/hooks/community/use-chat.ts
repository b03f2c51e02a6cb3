import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Chat } from '@/domain/community/chat';
import { MINUTE_MS } from '@/domain/time/time';
import { createChatCache } from '@/services/chat/chat-cache';
import { CACHE_POLICIES } from '@/services/query/cache-policies';

import { useApi } from '../app/use-api';
import { useServerEvents, useSpotSubscription } from '../app/use-server-events';

const AUTHOR_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export function useChat(spotId: string): UseQueryResult<Chat> {
  const { queryKey, fetchChat, refreshAuthors, storeChange } = createChatCache(
    useApi(),
    useQueryClient(),
    spotId,
  );

  useSpotSubscription({ channel: 'chat', spotIds: [spotId] }, queryKey);
  useServerEvents((event) => {
    if (event.type === 'messageAdded' && event.spotId === spotId) {
      void storeChange({ revision: event.revision, messages: [event.message] });
    } else if (event.type === 'messageRemoved' && event.spotId === spotId) {
      void storeChange({ revision: event.revision, removedMessageIds: [event.messageId] });
    }
  });

  useQuery({
    queryKey: ['chat-authors', spotId],
    async queryFn({ signal }) {
      await refreshAuthors(signal);
      return null;
    },
    refetchInterval: AUTHOR_REFRESH_INTERVAL_MS,
  });

  return useQuery({
    ...CACHE_POLICIES.user,
    queryKey,
    queryFn: ({ signal }) => fetchChat(signal),
    staleTime: 0,
  });
}

export function useOlderPageMutation(spotId: string): UseMutationResult<void, Error, void> {
  const { loadOlderPage } = createChatCache(useApi(), useQueryClient(), spotId);
  return useMutation({ mutationFn: loadOlderPage });
}
