import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import type {
  PlatformButtonProps,
  PlatformIdentity,
  PlatformSignIn,
} from '@/services/account/platform-sign-in';

function AppleButton({ onPress }: PlatformButtonProps): ReactNode {
  const { scheme } = useTheme();

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={RADII.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestIdentity(nonce: string): Promise<PlatformIdentity | null> {
  try {
    const { identityToken, email, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
    });
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    return { idToken: identityToken, email, givenName: fullName?.givenName ?? null };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const appleSignIn: PlatformSignIn = {
  provider: 'apple',
  Button: AppleButton,
  requestIdentity,
};

const styles = StyleSheet.create({
  button: { width: '100%', height: SIZES.button },
});
