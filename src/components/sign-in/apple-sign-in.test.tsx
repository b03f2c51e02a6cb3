import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from './apple-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

describe('appleSignIn', () => {
  it("requests an ID token for the server's nonce", async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token-for-${nonce}`,
      email: null,
      fullName: { givenName: 'Nina' },
    }));

    expect(await appleSignIn.requestIdentity('nonce-1')).toEqual({
      idToken: 'token-for-nonce-1',
      email: null,
      givenName: 'Nina',
    });
  });

  it('resolves with null when the dialog is cancelled', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await appleSignIn.requestIdentity('nonce-1')).toBeNull();
  });
});
