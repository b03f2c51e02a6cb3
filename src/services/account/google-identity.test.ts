import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { describe, expect, it, vi } from 'vitest';

import { requestGoogleIdentity } from './google-identity';

vi.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: vi.fn(),
    checkPlayServices: vi.fn(),
    presentExplicitSignIn: vi.fn(),
    signOut: vi.fn(),
  },
}));

describe('requestGoogleIdentity', () => {
  it("requests an ID token for the server's nonce", async () => {
    const user = { email: 'nina@gmail.com', givenName: 'Nina' };
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user },
    });

    const identity = await requestGoogleIdentity('web-client', 'nonce-1');

    expect(identity).toEqual({ idToken: 'token', ...user });
    expect(GoogleOneTapSignIn.configure).toHaveBeenLastCalledWith({
      webClientId: 'web-client',
      nonce: 'nonce-1',
    });
  });

  it('resolves with null when the dialog is cancelled', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestGoogleIdentity('web-client', 'nonce-1')).toBeNull();
  });
});
