import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/ui/use-theme';
import { requestGoogleIdentity } from '@/services/account/google-identity';
import type { PlatformButtonProps, PlatformSignIn } from '@/services/account/platform-sign-in';

// The package is imported on first use, because it throws where its native module is not linked.
const GoogleSignInButton = lazy(async () => ({
  default: (await import('react-native-nitro-google-signin')).GoogleSignInButton,
}));

function GoogleButton({ onPress }: PlatformButtonProps): ReactNode {
  const { scheme } = useTheme();

  return (
    <Suspense>
      <GoogleSignInButton
        signInBehavior="none"
        size="wide"
        disabled={false}
        colorScheme={scheme}
        onPress={onPress}
        style={styles.button}
      />
    </Suspense>
  );
}

export function createGoogleSignIn(webClientId: string): PlatformSignIn {
  return {
    provider: 'google',
    Button: GoogleButton,
    requestIdentity: (nonce) => requestGoogleIdentity(webClientId, nonce),
  };
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
