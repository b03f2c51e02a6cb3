import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { findUnsentSettings, syncProfile } from '@/services/profile-sync';

import { useApi } from './use-api';
import { useAppLocale } from './use-app-locale';
import { useSession } from './use-session';
import { useSettings } from './use-settings';

/** Invalidate it after a call that changes the profile; `useSession` then returns the new one. */
export const PROFILE_QUERY_KEY = ['profile'];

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
