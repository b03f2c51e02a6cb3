import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ChatAuthor } from '@/domain/community/chat';
import { unwrapResponse } from '@/services/api/api-client';
import { CHAT_QUERY_KEY } from '@/services/chat/chat-cache';
import { CACHE_POLICIES } from '@/services/query/cache-policies';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useSession } from '../account/use-session';
import { useApi } from '../app/use-api';
import { REPORTS_QUERY_KEY } from '../reports/use-reports';

const BLOCKED_USERS_QUERY_KEY = ['blocked-users'];

interface BlockChange {
  userId: string;
  isBlocked: boolean;
}

/** Has no data for a guest. */
export function useBlockedUsers(): UseQueryResult<ChatAuthor[]> {
  const api = useApi();
  const { user } = useSession();

  return useQuery({
    ...CACHE_POLICIES.user,
    queryKey: BLOCKED_USERS_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await unwrapResponse(api.GET('/me/blocks', { signal }))).blockedUsers,
    enabled: user !== null,
  });
}

export function useBlockMutation(): UseMutationResult<void, Error, BlockChange> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ userId, isBlocked }) {
      const params = { path: { id: userId } };
      if (isBlocked) await unwrapResponse(api.PUT('/me/blocks/{id}', { params }));
      else await unwrapResponse(api.DELETE('/me/blocks/{id}', { params }));
    },
    async onSuccess(_result, { isBlocked }) {
      // The cached pages lack that user's messages, and a catch-up only adds newer ones.
      if (!isBlocked) void queryClient.resetQueries({ queryKey: CHAT_QUERY_KEY });
      void resynchronizeQueries(queryClient, REPORTS_QUERY_KEY);
      await resynchronizeQueries(queryClient, BLOCKED_USERS_QUERY_KEY);
    },
  });
}
