import { shallow } from 'zustand/vanilla/shallow';

import {
  findChangedSettings,
  pickProfileSettings,
  type ProfileSettings,
} from '@/domain/account/profile-settings';
import { settingsSchema, type Settings } from '@/domain/account/settings';
import type { Language } from '@/domain/format/language';

import { unwrapResponse, type ApiClient } from '../api/api-client';
import { settingsStore, updateSettings } from '../settings-store';
import { createPersistedStore } from '../storage/persisted-store';
import {
  saveSession,
  saveUserProfile,
  sessionStore,
  type Session,
  type UserProfile,
} from './session-store';
import type { TokenStorage } from './token-storage';

/** What a guest has chosen on this device. At sign-in it overrides the account's settings. */
export const guestChoiceStore = createPersistedStore<Partial<Settings>>({
  name: 'guest-choices',
  schema: settingsSchema.partial(),
  getDefaultState: () => ({}),
});

/** Applies a choice of the user at once. Rejects with a StorageError when it cannot be written. */
export async function chooseSettings(changes: Partial<Settings>): Promise<void> {
  const isGuest = sessionStore.getState().session === null;
  await updateSettings(changes);
  if (isGuest) await guestChoiceStore.saveState({ ...guestChoiceStore.getState(), ...changes });
}

/**
 * The stored profile is the server's last answer, so a setting that differs from it has not been
 * sent yet. Both are persisted, which carries an offline change across restarts.
 */
export function findUnsentSettings(): Partial<ProfileSettings> | null {
  const { session } = sessionStore.getState();
  return session && findChangedSettings(session.user, settingsStore.getState());
}

/** The account's settings are applied first, so that only the guest's choices count as unsent. */
export async function startSyncedSession(
  tokenStorage: TokenStorage,
  session: Session,
): Promise<void> {
  await updateSettings({ ...pickProfileSettings(session.user), ...guestChoiceStore.getState() });
  await saveSession(tokenStorage, session);
  await guestChoiceStore.saveState({});
}

/** Sends the unsent settings and `language`, and takes everything else from the server. */
export async function syncProfile(
  api: ApiClient,
  language: Language,
  signal?: AbortSignal,
): Promise<UserProfile> {
  const settingsBefore = settingsStore.getState();
  const unsentSettings = findUnsentSettings();
  const isLanguageUnsent = language !== sessionStore.getState().session?.user.language;
  const profile = await unwrapResponse(
    unsentSettings || isLanguageUnsent
      ? api.PATCH('/me', { body: { ...unsentSettings, language }, signal })
      : api.GET('/me', { signal }),
  );
  const storedProfile = sessionStore.getState().session?.user;
  if (profile.id !== storedProfile?.id) return profile;

  const remoteChanges = findChangedSettings(settingsBefore, profile);
  const changesDuringRequest = findChangedSettings(settingsBefore, settingsStore.getState());
  await Promise.all([
    remoteChanges ? updateSettings({ ...remoteChanges, ...changesDuringRequest }) : undefined,
    shallow(profile, storedProfile) ? undefined : saveUserProfile(profile),
  ]);
  return findUnsentSettings() ? syncProfile(api, language, signal) : profile;
}
