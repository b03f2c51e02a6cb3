import { beforeEach, describe, expect, it } from 'vitest';

import { TEST_ID_TOKEN_PREFIX } from '../../../dev/auth/test-id-token-client.ts';
import { createUser } from '../../../test/factories.ts';
import { startIdentityProvider } from '../../../test/identity-provider.ts';
import { createJsonHandler } from '../../../test/local-http-server.ts';
import { createSilentMailClient, signInByEmail } from '../../../test/sign-in.ts';
import { findTablesContaining } from '../../../test/table-scan.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { MINUTE_MS } from '../../domain/time.ts';

const PROVEN_CLAIMS = { email: 'nina@gmail.com', email_verified: true };
const UNPROVEN_CLAIMS = { email: 'nina@example.com', email_verified: true };

const server = setUpTestServer(() => ({ mail: createSilentMailClient() }));
let identityProvider;

async function restartWithProvider(options = {}) {
  identityProvider = await startIdentityProvider({ clock: server.clock, ...options });
  await server.restartServer({ idTokens: identityProvider.idTokens });
}

async function createCredential(claims = {}, provider = 'google') {
  const { nonce } = (await server.api.post('/auth/nonce')).body;
  const idToken = await identityProvider.signIdToken(provider, { nonce, ...claims });
  return { provider, idToken, nonce };
}

async function postPlatform(body) {
  return (await server.api.post('/auth/platform').send(body)).body;
}

beforeEach(() => restartWithProvider());

describe('GET /auth/providers', () => {
  it('lists only the providers with client ids', async () => {
    await restartWithProvider({ clientIds: { apple: ['apple-client'], google: [] } });

    expect((await server.api.get('/auth/providers')).body).toEqual({ providers: ['apple'] });
  });
});

describe('POST /auth/platform', () => {
  it('creates an account with the proven address and initialSettings', async () => {
    const credential = await createCredential(PROVEN_CLAIMS);

    const { user } = await postPlatform({ ...credential, initialSettings: { sport: 'kitesurf' } });

    expect(user).toMatchObject({ email: 'nina@gmail.com', sport: 'kitesurf' });
  });

  it('links a proven address to its existing account', async () => {
    const { id } = await createUser(server, { email: 'nina@gmail.com' });

    const { user } = await postPlatform(await createCredential(PROVEN_CLAIMS));

    expect(user.id).toBe(id);
  });

  it('finds the account by subject after the address has changed', async () => {
    const first = await postPlatform(await createCredential(PROVEN_CLAIMS));

    const second = await postPlatform(await createCredential(UNPROVEN_CLAIMS));

    expect(second.user).toEqual(first.user);
  });

  it('creates an account without an address for a token without one', async () => {
    const { user } = await postPlatform(await createCredential({}, 'apple'));

    expect(user.email).toBeNull();
  });

  it('keeps equal subjects of two providers apart', async () => {
    const apple = await postPlatform(await createCredential({ sub: '1' }, 'apple'));
    const google = await postPlatform(await createCredential({ sub: '1' }, 'google'));

    expect(google.user.id).not.toBe(apple.user.id);
  });

  it('requires a code for an unproven address, whether or not it has an account', async () => {
    const withoutAccount = await postPlatform(await createCredential(UNPROVEN_CLAIMS));
    await createUser(server, { email: 'nina@example.com' });
    const withAccount = await postPlatform(await createCredential(UNPROVEN_CLAIMS));

    expect(withAccount).toMatchObject({ status: 409, code: 'email_code_required' });
    expect(withoutAccount).toEqual(withAccount);
  });

  it('refuses a token that was issued for another nonce', async () => {
    const credential = await createCredential({ nonce: 'another-nonce' });

    expect((await postPlatform(credential)).code).toBe('id_token_invalid');
  });

  it('refuses a used nonce', async () => {
    const credential = await createCredential();
    await postPlatform(credential);

    expect((await postPlatform(credential)).code).toBe('nonce_invalid');
  });

  it('refuses a nonce after 30 minutes', async () => {
    const credential = await createCredential();
    server.clock.advanceTime(30 * MINUTE_MS);

    expect((await postPlatform(credential)).code).toBe('nonce_invalid');
  });

  it('answers 403 for a provider without client ids', async () => {
    await restartWithProvider({ clientIds: { apple: ['apple-client'], google: [] } });

    const problem = await postPlatform(await createCredential({}, 'google'));

    expect(problem).toMatchObject({ status: 403, code: 'provider_not_configured' });
  });

  it("answers 503 when the provider's keys are unavailable", async () => {
    await restartWithProvider({ handleJwksRequest: createJsonHandler({}, 500) });

    const problem = await postPlatform(await createCredential());

    expect(problem).toMatchObject({ status: 503, code: 'provider_unavailable' });
  });

  it("accepts the test identity only with the dev entry's client", async () => {
    const devInstance = await server.addInstance();
    const { provider, nonce } = await createCredential();
    const credential = { provider, nonce, idToken: TEST_ID_TOKEN_PREFIX + nonce };

    expect((await postPlatform(credential)).code).toBe('id_token_invalid');
    expect((await devInstance.api.post('/auth/platform').send(credential)).status).toBe(200);
  });
});

describe('POST /auth/verify with credentialToLink', () => {
  it('links the identity that POST /auth/platform could not', async () => {
    const { id } = await createUser(server, { email: 'nina@example.com' });
    const credentialToLink = await createCredential(UNPROVEN_CLAIMS);
    await postPlatform(credentialToLink);

    await signInByEmail(server, 'nina@example.com', { credentialToLink });

    expect((await postPlatform(await createCredential(UNPROVEN_CLAIMS))).user.id).toBe(id);
  });

  it("does not store the token's unproven address", async () => {
    const credentialToLink = await createCredential(UNPROVEN_CLAIMS);

    await signInByEmail(server, 'other@example.com', { credentialToLink });

    expect(await findTablesContaining(server, 'nina@example.com')).toEqual([]);
  });

  it('signs in without linking after the nonce has expired', async () => {
    const credentialToLink = await createCredential(UNPROVEN_CLAIMS);
    server.clock.advanceTime(30 * MINUTE_MS);

    const { id } = await signInByEmail(server, 'nina@example.com', { credentialToLink });

    expect(await findTablesContaining(server, id)).toEqual(['sessions', 'users']);
  });

  it('leaves a linked identity with its account', async () => {
    const { user } = await postPlatform(await createCredential());

    await signInByEmail(server, 'other@example.com', {
      credentialToLink: await createCredential(),
    });

    expect((await postPlatform(await createCredential())).user.id).toBe(user.id);
  });
});
