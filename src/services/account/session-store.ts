import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { createStore } from 'zustand';

import { settingsSchema } from '@/domain/account/settings';
import { LANGUAGES } from '@/domain/format/language';
import { SECOND_MS } from '@/domain/time/time';

import type { ApiSchemas } from '../api/api-client';
import { createPersistedStore } from '../storage/persisted-store';
import type { TokenStorage } from './token-storage';

export type UserProfile = ApiSchemas['UserProfile'];

const userProfileSchema: z.ZodType<UserProfile> = settingsSchema
  .pick({ sport: true, windUnit: true, tempUnit: true, theme: true })
  .extend({
    id: z.string(),
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    isPro: z.boolean(),
    isModerator: z.boolean(),
    language: z.enum(LANGUAGES),
  })
  .loose();

export interface Session {
  token: string;
  user: UserProfile;
}

interface SessionState {
  session: Session | null;
  /** True when the last session ended because its token expired or was refused. */
  isExpired: boolean;
}

export const profileStore = createPersistedStore({
  name: 'profile',
  schema: userProfileSchema.nullable(),
  getDefaultState: () => null,
});

export const sessionStore = createStore<SessionState>(() => ({ session: null, isExpired: false }));

function isTokenUsable(token: string, nowMs: number): boolean {
  try {
    const { exp = Infinity } = jwtDecode(token);
    return exp * SECOND_MS > nowMs;
  } catch {
    return false;
  }
}

export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.writeToken(session.token);
  await profileStore.saveState(session.user);
  sessionStore.setState({ session, isExpired: false });
}

/** Ignores the profile of another user, which a response can carry when it arrives after sign-out. */
export async function saveUserProfile(user: UserProfile): Promise<void> {
  const { session } = sessionStore.getState();
  if (session?.user.id !== user.id) return;
  sessionStore.setState({ session: { ...session, user } });
  await profileStore.saveState(user);
}

export async function deleteSession(
  tokenStorage: TokenStorage,
  { isExpired } = { isExpired: false },
): Promise<void> {
  sessionStore.setState({ session: null, isExpired });
  await Promise.all([tokenStorage.deleteToken(), profileStore.saveState(null)]);
}

export async function restoreSession(tokenStorage: TokenStorage, nowMs: number): Promise<void> {
  const token = await tokenStorage.readToken();
  const user = profileStore.getState();
  if (user && token && isTokenUsable(token, nowMs)) {
    sessionStore.setState({ session: { token, user }, isExpired: false });
    return;
  }
  // The iOS keychain survives a reinstallation and the profile does not, so a token without a
  // profile belongs to an earlier installation.
  await deleteSession(tokenStorage, { isExpired: user !== null });
}
