import { Platform } from 'react-native';

import type { PlatformSignIn } from '@/services/account/platform-sign-in';

import { appleSignIn } from './apple-sign-in';
import { createGoogleSignIn } from './google-sign-in';

/** Android requests its ID token for the web client id, so it offers no sign-in without one. */
export function createDeviceSignIn(googleWebClientId: string | undefined): PlatformSignIn | null {
  if (Platform.OS === 'ios') return appleSignIn;
  return googleWebClientId ? createGoogleSignIn(googleWebClientId) : null;
}
