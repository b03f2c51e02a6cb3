import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useSettings } from '@/hooks/use-settings';

import { AppEffects } from './app-effects';

// Not a native modal, which on iOS would cover the toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
// From iOS 26 the back swipe starts anywhere by default, and would compete with chart scrubbing.
const SPOT_OPTIONS = { fullScreenGestureEnabled: false };

/** A route that is not listed here joins the stack with the default options. */
export function RootStack(): ReactNode {
  const { isOnboarded } = useSettings();
  useHideSplashScreen();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="spot/[id]" options={SPOT_OPTIONS} />
          <Stack.Screen name="sign-in" options={MODAL_OPTIONS} />
          <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      {isOnboarded && <AppEffects />}
    </>
  );
}
