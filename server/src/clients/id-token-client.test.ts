import { generateKeyPair, generateSecret } from 'jose';
import { describe, expect, it } from 'vitest';

import { TEST_ID_TOKEN_PREFIX } from '../../dev/auth/test-id-token-client.ts';
import { createControllableClock } from '../../dev/controllable-clock.ts';
import { startIdentityProvider } from '../../test/identity-provider.ts';
import { createJsonHandler } from '../../test/local-http-server.ts';

const clock = createControllableClock('2027-07-15T08:00:00Z');

async function verifySignedToken(provider, claims, signingOptions) {
  const { idTokens, signIdToken } = await startIdentityProvider({ clock });
  return idTokens.verifyIdToken(provider, await signIdToken(provider, claims, signingOptions));
}

describe('verifyIdToken', () => {
  it('returns the identity with a lower-case address', async () => {
    const claims = { sub: '001.ab', nonce: 'n', email: 'Nina@iCloud.com', email_verified: true };

    expect(await verifySignedToken('apple', claims)).toEqual({
      provider: 'apple',
      subject: '001.ab',
      nonce: 'n',
      email: 'nina@icloud.com',
      isEmailProven: true,
    });
  });

  it("accepts Google's issuer without a scheme", async () => {
    expect(await verifySignedToken('google', { iss: 'accounts.google.com' })).not.toBeNull();
  });

  it.each([
    ["the other provider's issuer", { iss: 'https://accounts.google.com' }],
    ["the other provider's client id", { aud: 'google-client' }],
    ['no audience', { aud: undefined }],
    ['a past expiry', { exp: Date.parse('2027-07-15T07:59:59Z') / 1000 }],
    ['no expiry', { exp: undefined }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_title, claims) => {
    expect(await verifySignedToken('apple', claims)).toBeNull();
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect(await verifySignedToken('apple', {}, { key: privateKey })).toBeNull();
  });

  it('refuses a token signed with another algorithm', async () => {
    const key = await generateSecret('HS256');

    expect(await verifySignedToken('apple', {}, { key, alg: 'HS256' })).toBeNull();
  });

  it("refuses the dev entry's test identity", async () => {
    const { idTokens } = await startIdentityProvider({ clock });

    expect(await idTokens.verifyIdToken('google', `${TEST_ID_TOKEN_PREFIX}nonce`)).toBeNull();
  });

  it('refuses a valid token of a provider without client ids', async () => {
    const clientIds = { apple: [], google: [] };
    const { idTokens, signIdToken } = await startIdentityProvider({ clock, clientIds });

    expect(await idTokens.verifyIdToken('apple', await signIdToken('apple'))).toBeNull();
  });

  it('rejects when the key set is malformed', async () => {
    const handleJwksRequest = createJsonHandler({ keys: 'none' });
    const { idTokens, signIdToken } = await startIdentityProvider({ clock, handleJwksRequest });

    const result = idTokens.verifyIdToken('apple', await signIdToken('apple'));

    await expect(result).rejects.toMatchObject({ code: 'ERR_JWKS_INVALID' });
  });

  it.each([
    ['apple', { email: 'nina@example.com', email_verified: 'true' }, true],
    ['apple', { email: 'nina@example.com', email_verified: 'false' }, false],
    ['apple', { email: 'nina@example.com' }, false],
    ['apple', { email_verified: true }, false],
    ['google', { email: 'nina@gmail.com', email_verified: true }, true],
    ['google', { email: 'nina@example.com', email_verified: true, hd: 'example.com' }, true],
    ['google', { email: 'nina@example.com', email_verified: false, hd: 'example.com' }, false],
    ['google', { email: 'nina@notgmail.com', email_verified: true }, false],
  ])('reads %s claims %j as isEmailProven=%s', async (provider, claims, isEmailProven) => {
    expect(await verifySignedToken(provider, claims)).toMatchObject({ isEmailProven });
  });
});
