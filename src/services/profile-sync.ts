import { shallow } from 'zustand/vanilla/shallow';

import type { Language } from '@/domain/language';
import {
  findChangedSettings,
  pickProfileSettings,
  type ProfileSettings,
} from '@/domain/profile-settings';

import { type ApiClient, unwrapResponse } from './api/api-client';
import {
  saveSession,
  saveUserProfile,
  type Session,
  sessionStore,
  type UserProfile,
} from './session-store';
import { settingsStore, updateSettings } from './settings-store';
import type { TokenStorage } from './token-storage';

/**
 * The stored profile is the server's last answer, so a setting that differs from it has not been
 * sent yet. Both are persisted, which carries an offline change across restarts.
 */
export function findUnsentSettings(): Partial<ProfileSettings> | null {
  const { session } = sessionStore.getState();
  return session && findChangedSettings(session.user, settingsStore.getState());
}

/** The account's settings are applied first, or the device's would count as unsent changes. */
export async function startSyncedSession(
  tokenStorage: TokenStorage,
  session: Session,
): Promise<void> {
  await updateSettings(pickProfileSettings(session.user));
  await saveSession(tokenStorage, session);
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
