import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

// From iOS 26 the back swipe starts anywhere by default, and would compete with chart scrubbing.
export const SPOT_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * Makes `[id]` a route of its own. The router compares the ids of two routes only then, and would
 * otherwise open a second spot inside the tabs of the first.
 */
export function SpotStack(): ReactNode {
  return <Stack screenOptions={SPOT_SCREEN_OPTIONS} />;
}
