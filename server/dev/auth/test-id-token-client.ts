import type { IdTokenClient } from '../../src/clients/id-token-client.ts';

/** The app's dev entry sends this prefix, followed by the nonce, as its ID token. */
export const TEST_ID_TOKEN_PREFIX = 'test-identity:';

export const testIdTokenClient: IdTokenClient = {
  isProviderConfigured: () => true,
  verifyIdToken(provider, idToken) {
    if (!idToken.startsWith(TEST_ID_TOKEN_PREFIX)) return Promise.resolve(null);
    return Promise.resolve({
      provider,
      subject: 'test-identity',
      nonce: idToken.slice(TEST_ID_TOKEN_PREFIX.length),
      email: 'identity@whitecap.test',
      isEmailProven: true,
    });
  },
};
