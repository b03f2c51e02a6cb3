import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/api-client';
import { saveUserProfile, sessionStore } from '@/services/session-store';

import { useApi } from './use-api';
import { useClearLocalData } from './use-clear-local-data';
import { useErrorToast } from './use-error-toast';
import { PROFILE_QUERY_KEY } from './use-profile-sync';
import { useSession } from './use-session';

export function useDisplayNameMutation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(name) {
      const { id, displayName } = await unwrapResponse(
        api.PATCH('/me', { body: { displayName: name } }),
      );
      // A sync that is still running would restore the previous name.
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      const { session } = sessionStore.getState();
      if (session?.user.id === id) await saveUserProfile({ ...session.user, displayName });
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
}

/** Erases the token at once, also offline. A session that could not be revoked expires unused. */
export function useSignOut(): () => void {
  const api = useApi();
  const { token, endSession } = useSession();
  const showErrorToast = useErrorToast();
  const { mutate: revokeToken } = useMutation({
    mutationFn: (revokedToken: string) =>
      unwrapResponse(
        api.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${revokedToken}` } }),
      ),
  });

  return () => {
    if (token) revokeToken(token);
    endSession().catch(showErrorToast);
  };
}

/** Clears the device only after the server has confirmed: a retry needs the token and device id. */
export function useDataDeletion(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const api = useApi();
  const clearLocalData = useClearLocalData();

  return useMutation({
    async mutationFn() {
      await unwrapResponse(api.DELETE('/me'));
      await clearLocalData();
    },
    onSuccess: onDeleted,
  });
}
