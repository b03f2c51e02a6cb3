import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { DAY_MS } from '../../domain/time.ts';
import { createSession } from './sessions.ts';

const server = setUpTestServer();

async function getProfileStatus(token) {
  return (await server.api.get('/me').auth(token, { type: 'bearer' })).status;
}

describe('session token', () => {
  it.each([
    [179, 200],
    [180, 401],
  ])('is answered after %i days with %i', async (dayCount, expectedStatus) => {
    const { token } = await createUser(server);
    server.clock.advanceTime(dayCount * DAY_MS);

    expect(await getProfileStatus(token)).toBe(expectedStatus);
  });

  it('is refused after SESSION_SECRET has changed', async () => {
    const { token } = await createUser(server);

    await server.restartServer({ environment: { SESSION_SECRET: 'x'.repeat(32) } });

    expect(await getProfileStatus(token)).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('invalidates the token at once', async () => {
    const { token, headers } = await createUser(server);

    await server.api.post('/auth/sign-out').set(headers).expect(204);

    expect(await getProfileStatus(token)).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const { id, headers } = await createUser(server);
    const otherToken = await createSession(server, id);

    await server.api.post('/auth/sign-out').set(headers).expect(204);

    expect(await getProfileStatus(otherToken)).toBe(200);
  });

  it('answers 401 to a guest', async () => {
    expect((await server.api.post('/auth/sign-out')).status).toBe(401);
  });
});
