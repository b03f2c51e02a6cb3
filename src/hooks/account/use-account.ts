import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { deleteSession } from '@/services/account/session-store';
import { unwrapResponse } from '@/services/api/api-client';
import { clearDrafts } from '@/services/draft-stores';
import { clearLocalData } from '@/services/local-data';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { useAppServices } from '../app/use-app-services';
import { DETAILS_QUERY_KEY } from '../community/use-spot-details';
import { useErrorToast } from '../ui/use-error-toast';
import { cacheProfileChanges } from './use-profile-sync';
import { useSession } from './use-session';

export function useDisplayNameMutation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(name) {
      const { id, displayName } = await unwrapResponse(
        api.PATCH('/me', { body: { displayName: name } }),
      );
      await cacheProfileChanges(queryClient, id, { displayName });
    },
    onSuccess: () => void resynchronizeQueries(queryClient, DETAILS_QUERY_KEY),
  });
}

/** Erases the token at once, also offline. A session that could not be revoked expires unused. */
export function useSignOut(): () => void {
  const api = useApi();
  const { tokenStorage } = useAppServices();
  const { token } = useSession();
  const showErrorToast = useErrorToast();
  const { mutate: revokeToken } = useMutation({
    mutationFn: (revokedToken: string) =>
      unwrapResponse(
        api.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${revokedToken}` } }),
      ),
  });

  return () => {
    if (token) revokeToken(token);
    deleteSession(tokenStorage).catch(showErrorToast);
    clearDrafts();
  };
}

/** Clears the device only after the server has confirmed: a retry needs the token and device id. */
export function useDataDeletionMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { tokenStorage } = useAppServices();

  return useMutation({
    async mutationFn() {
      await unwrapResponse(api.DELETE('/me'));
      await clearLocalData(tokenStorage, queryClient);
    },
    onSuccess: onDeleted,
  });
}
