import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { createIdTokenClient } from '../src/clients/id-token-client.ts';
import { createJsonHandler, startLocalHttpServer } from './local-http-server.ts';

const DEFAULT_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'apple-client' },
  google: { iss: 'https://accounts.google.com', aud: 'google-client' },
};

const keyPair = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: 'key-1' }] };

/** Returns the production client, reading a generated key from a loopback JWKS, and a signer. */
export async function startIdentityProvider({
  clock,
  clientIds = { apple: ['apple-client'], google: ['google-client'] },
  handleJwksRequest = createJsonHandler(keySet),
}) {
  const { baseUrl } = await startLocalHttpServer(handleJwksRequest);
  const jwksUrls = { apple: baseUrl, google: baseUrl };

  function signIdToken(provider, claims = {}, { key = keyPair.privateKey, alg = 'RS256' } = {}) {
    const exp = clock.getTime().getTime() / 1000 + 3600;
    return new SignJWT({
      ...DEFAULT_CLAIMS[provider],
      sub: 'subject-1',
      nonce: 'nonce-1',
      exp,
      ...claims,
    })
      .setProtectedHeader({ alg, kid: 'key-1' })
      .sign(key);
  }

  return { idTokens: createIdTokenClient({ clock, clientIds, jwksUrls }), signIdToken };
}
