import type { PlatformIdentity } from './platform-sign-in';

export async function requestGoogleIdentity(
  webClientId: string,
  nonce: string,
): Promise<PlatformIdentity | null> {
  // Imported on first use, because the package throws on iOS, where its native module is not linked.
  const { GoogleOneTapSignIn } = await import('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({ webClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (!data) throw new Error(`Google sign-in returned no credential: type=${type}`);
  // The library stores the Google profile on the device, and the app has no further use for it.
  await GoogleOneTapSignIn.signOut();
  return { idToken: data.idToken, email: data.user.email, givenName: data.user.givenName };
}
