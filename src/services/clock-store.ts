import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { MINUTE_MS } from '@/domain/time/time';

/** The time that screens render with, in epoch milliseconds. */
export const clockStore = createStore(() => Date.now());

function updateClock(): void {
  clockStore.setState(Date.now());
}

/** Updates the clock every minute, and on return from the background, where timers do not run. */
export function startClock(): () => void {
  updateClock();
  const timer = setInterval(updateClock, MINUTE_MS);
  const subscription = AppState.addEventListener('change', updateClock);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
