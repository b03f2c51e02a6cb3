import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { sessionStore } from '@/services/account/session-store';

/** Opens sign-in above the current screen when the token has expired or the server answers 401. */
export function useExpiredSessionRedirect(): void {
  const isExpired = useStore(sessionStore, (state) => state.isExpired);

  useEffect(() => {
    if (isExpired) router.navigate({ pathname: '/sign-in', params: { reason: 'expired' } });
  }, [isExpired]);
}
