import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createPersistedStore } from './storage/persisted-store';

const deviceIdStore = createPersistedStore({
  name: 'device-id',
  schema: z.uuid(),
  getDefaultState: randomUUID,
});

/** A random UUID that identifies this installation, and with it a guest's follows. */
export function getDeviceId(): string {
  return deviceIdStore.getState();
}

export function saveDeviceId(): Promise<void> {
  return deviceIdStore.saveState(getDeviceId());
}
