import { useStore } from 'zustand';

import { sessionStore, type UserProfile } from '@/services/account/session-store';

interface CurrentSession {
  /** Null for a guest. */
  user: UserProfile | null;
  token: string | null;
}

export function useSession(): CurrentSession {
  const session = useStore(sessionStore, (state) => state.session);
  return { user: session?.user ?? null, token: session?.token ?? null };
}
