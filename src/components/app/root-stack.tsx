import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SPOT_SCREEN_OPTIONS } from '@/components/spot/spot-stack';
import { useHideSplashScreen } from '@/hooks/app/use-hide-splash-screen';
import { useSettings } from '@/hooks/app/use-settings';

import { AppEffects } from './app-effects';

// Not a native modal, which on iOS would cover the toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** A route that is not listed here, such as a legal page, also opens before onboarding. */
export function RootStack(): ReactNode {
  const { isOnboarded } = useSettings();
  useHideSplashScreen();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="spot" options={SPOT_SCREEN_OPTIONS} />
          <Stack.Screen name="spot-detail/edit" />
          <Stack.Screen name="spot-detail/history" />
          <Stack.Screen name="blocked-users" />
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
