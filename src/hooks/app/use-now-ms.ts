import { useStore } from 'zustand';

import { clockStore } from '@/services/clock-store';

/** The current time in epoch milliseconds, at most a minute old. */
export function useNowMs(): number {
  return useStore(clockStore);
}
