import { useStore } from 'zustand';

import {
  deleteSession,
  saveSession,
  saveUserProfile,
  type Session,
  sessionStore,
  type UserProfile,
} from '@/services/session-store';

import { useAppServices } from './use-app-services';

interface SessionControls {
  /** Null for a guest. */
  user: UserProfile | null;
  token: string | null;
  startSession: (session: Session) => Promise<void>;
  /** Ends the session on this device only; it makes no request. */
  endSession: () => Promise<void>;
  updateUser: (user: UserProfile) => Promise<void>;
}

export function useSession(): SessionControls {
  const { tokenStorage } = useAppServices();
  const session = useStore(sessionStore, (state) => state.session);
  return {
    user: session?.user ?? null,
    token: session?.token ?? null,
    startSession: (newSession) => saveSession(tokenStorage, newSession),
    endSession: () => deleteSession(tokenStorage),
    updateUser: saveUserProfile,
  };
}
