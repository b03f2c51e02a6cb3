import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { ModerationAction } from '@/domain/community/message-actions';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CHAT_QUERY_KEY } from '@/services/chat/chat-cache';
import { CACHE_POLICIES } from '@/services/query/cache-policies';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useSession } from '../account/use-session';
import { useApi } from '../app/use-api';
import { useServerEvents } from '../app/use-server-events';

type FlaggedMessage = ApiSchemas['FlaggedMessage'];

interface ModerationRequest {
  action: ModerationAction;
  messageId: string;
}

const FLAGGED_MESSAGES_QUERY_KEY = ['flagged-messages'];

/** The messages that await review, most flagged first. Empty unless the user is a moderator. */
export function useFlaggedMessages(spotId: string): FlaggedMessage[] {
  const api = useApi();
  const queryClient = useQueryClient();
  const isModerator = useSession().user?.isModerator ?? false;
  const queryKey = [...FLAGGED_MESSAGES_QUERY_KEY, spotId];

  useServerEvents((event) => {
    const hasChanged = event.type === 'flagsChanged' && event.spotId === spotId;
    if (hasChanged || event.type === 'authenticated' || event.type === 'resynchronize') {
      void resynchronizeQueries(queryClient, queryKey);
    }
  });

  const { data } = useQuery({
    ...CACHE_POLICIES.user,
    queryKey,
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/spots/{id}/flagged-messages', { params: { path: { id: spotId } }, signal }),
      ),
    enabled: isModerator,
    staleTime: 0,
  });
  return isModerator && data ? data.flaggedMessages : [];
}

export function useModerationMutation(): UseMutationResult<void, Error, ModerationRequest> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ action, messageId }) {
      const params = { path: { id: messageId } };
      if (action === 'flag') await unwrapResponse(api.PUT('/messages/{id}/flag', { params }));
      if (action === 'hide') await unwrapResponse(api.PUT('/messages/{id}/hidden', { params }));
      if (action === 'keep') await unwrapResponse(api.DELETE('/messages/{id}/flags', { params }));
    },
    onSuccess: () =>
      Promise.all([
        resynchronizeQueries(queryClient, CHAT_QUERY_KEY),
        resynchronizeQueries(queryClient, FLAGGED_MESSAGES_QUERY_KEY),
      ]),
  });
}
