import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { deleteSession, restoreSession } from './account/session-store';
import type { TokenStorage } from './account/token-storage';
import { saveDeviceId } from './device-id';
import { restorePersistedStores } from './storage/persisted-store';

/** Loads every persisted store and the session. Runs before the first screen or background task. */
export async function restoreLocalData(tokenStorage: TokenStorage, nowMs: number): Promise<void> {
  await restorePersistedStores();
  // With an unreadable keychain or a full disk, the app still opens.
  await Promise.allSettled([restoreSession(tokenStorage, nowMs), saveDeviceId()]);
}

/** Returns the app to the state of a new installation, with a new device id. */
export async function clearLocalData(
  tokenStorage: TokenStorage,
  queryClient: QueryClient,
): Promise<void> {
  await deleteSession(tokenStorage);
  await queryClient.cancelQueries();
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await restorePersistedStores();
  queryClient.removeQueries();
  await saveDeviceId();
}
