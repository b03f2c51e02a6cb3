import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { PlatformButtonProps, PlatformSignIn } from '@/services/platform-sign-in';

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
    async requestIdentity(nonce) {
      const { GoogleOneTapSignIn } = await import('react-native-nitro-google-signin');
      GoogleOneTapSignIn.configure({ webClientId, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error(`Google sign-in returned no credential: type=${type}`);
      // The library stores the Google profile on the device, and the app has no further use for it.
      await GoogleOneTapSignIn.signOut();
      return { idToken: data.idToken, email: data.user.email, givenName: data.user.givenName };
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
