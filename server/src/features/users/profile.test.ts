import { describe, expect, it } from 'vitest';

import { createGuest, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = setUpTestServer();

async function getProfile({ headers }) {
  return (await server.api.get('/me').set(headers)).body;
}

async function patchProfile({ headers }, changes) {
  return (await server.api.patch('/me').set(headers).send(changes)).body;
}

describe('PATCH /me', () => {
  it.each([
    { displayName: 'Mara' },
    { sport: 'wingfoil' },
    { windUnit: 'bft', tempUnit: 'f' },
    { theme: 'dark', language: 'de' },
    {},
  ])('stores %j and keeps the other fields', async (changes) => {
    const user = await createUser(server, { sport: 'kitesurf' });
    const expectedProfile = { ...(await getProfile(user)), ...changes };

    expect(await patchProfile(user, changes)).toEqual(expectedProfile);
    expect(await getProfile(user)).toEqual(expectedProfile);
  });

  it("leaves another user's profile unchanged", async () => {
    const otherUser = await createUser(server, { displayName: 'Paolo' });

    await patchProfile(await createUser(server), { displayName: 'Mara' });

    expect((await getProfile(otherUser)).displayName).toBe('Paolo');
  });

  it.each([
    ['isPro', true],
    ['isModerator', true],
    ['email', 'mara@example.com'],
  ])('refuses to set %s', async (field, value) => {
    const problem = await patchProfile(await createUser(server), { [field]: value });

    expect(problem).toMatchObject({ status: 400, detail: expect.stringContaining(field) });
  });

  it('answers 401 to a guest', async () => {
    expect((await patchProfile(createGuest(), { sport: 'wingfoil' })).status).toBe(401);
  });

  it.each([
    ['  Nina   K. \n', 'Nina K.'],
    ['Jo\u0308rg', 'Jörg'],
    ['Ελένη 🏄‍♀️', 'Ελένη 🏄‍♀️'],
    ['Nina @ Garda', 'Nina @ Garda'],
    ["<b>O'Neill</b>", "<b>O'Neill</b>"],
  ])('stores the display name %j as %j', async (displayName, expectedName) => {
    const user = await createUser(server);

    await patchProfile(user, { displayName });

    expect((await getProfile(user)).displayName).toBe(expectedName);
  });

  it.each([
    ['   ', 'letter or digit'],
    ['\u200b', 'letter or digit'],
    ['nina@example.com', 'e-mail address'],
    ['Nina (nina@example.com)', 'e-mail address'],
    ['Nina\nModerator', 'control characters'],
    ['Nina\u202e', 'control characters'],
    ['n'.repeat(41), '40'],
    [null, 'string'],
  ])('refuses the display name %j and names the rule "%s"', async (displayName, rule) => {
    const { errors } = await patchProfile(await createUser(server), { displayName });

    expect(errors).toEqual([{ field: 'displayName', message: expect.stringContaining(rule) }]);
  });
});
