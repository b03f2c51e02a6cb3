import { useStore } from 'zustand';

import type { Settings } from '@/domain/account/settings';
import { settingsStore } from '@/services/settings-store';

export function useSettings(): Settings {
  return useStore(settingsStore);
}
