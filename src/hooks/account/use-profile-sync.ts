import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { findUnsentSettings, syncProfile } from '@/services/account/profile-sync';
import { saveUserProfile, sessionStore, type UserProfile } from '@/services/account/session-store';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { useAppLocale } from '../app/use-app-locale';
import { useSettings } from '../app/use-settings';
import { useSession } from './use-session';

const PROFILE_QUERY_KEY = ['profile'];

/** Stores `changes` that the server has confirmed, unless `userId` has signed out since. */
export async function cacheProfileChanges(
  queryClient: QueryClient,
  userId: string,
  changes: Partial<UserProfile>,
): Promise<void> {
  // A sync that is still running would restore the previous values.
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  const { session } = sessionStore.getState();
  if (session?.user.id === userId) await saveUserProfile({ ...session.user, ...changes });
  void resynchronizeQueries(queryClient, PROFILE_QUERY_KEY);
}

/** Syncs at launch, after a settings change, on reconnect and on return to the foreground. */
export function useProfileSync(): void {
  const api = useApi();
  const { language } = useAppLocale();
  const { user } = useSession();
  const settings = useSettings();
  const { refetch } = useQuery({
    queryKey: [...PROFILE_QUERY_KEY, user?.id, language],
    queryFn: ({ signal }) => syncProfile(api, language, signal),
    enabled: user !== null,
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => {
    // A running sync also sends this change, and a second request could overtake it.
    if (findUnsentSettings()) void refetch({ cancelRefetch: false });
  }, [settings, refetch]);
}
