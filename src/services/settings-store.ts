import { getLocales } from 'expo-localization';

import { getDefaultSettings, settingsSchema, type Settings } from '@/domain/account/settings';

import { createPersistedStore } from './storage/persisted-store';

export const settingsStore = createPersistedStore({
  name: 'settings',
  schema: settingsSchema,
  getDefaultState: () => getDefaultSettings(getLocales()[0]),
});

/** Applies `changes` at once. Rejects with a StorageError when they cannot be written. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  return settingsStore.saveState({ ...settingsStore.getState(), ...changes });
}
