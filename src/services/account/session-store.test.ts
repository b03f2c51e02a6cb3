import { beforeEach, expect, it } from 'vitest';

import { STUB_USERS } from '../../../dev/stub-server/core';
import { createMemoryTokenStorage } from '../../../test/memory-token-storage';
import { restorePersistedStores } from '../storage/persisted-store';
import {
  deleteSession,
  restoreSession,
  saveSession,
  saveUserProfile,
  sessionStore,
} from './session-store';

function buildSession(expiresAt: string) {
  const payload = Buffer.from(JSON.stringify({ exp: Date.parse(expiresAt) / 1000 })).toString(
    'base64url',
  );
  return { token: `header.${payload}.signature`, user: STUB_USERS.rider };
}

beforeEach(restorePersistedStores);

it('restores a session before its token expires', async () => {
  const tokenStorage = createMemoryTokenStorage();
  const session = buildSession('2027-08-01');
  await saveSession(tokenStorage, session);

  await restorePersistedStores();
  await restoreSession(tokenStorage, Date.parse('2027-07-31'));

  expect(sessionStore.getState().session).toEqual(session);
});

it('marks the session as expired after its token expires', async () => {
  const tokenStorage = createMemoryTokenStorage();
  await saveSession(tokenStorage, buildSession('2027-08-01'));

  await restoreSession(tokenStorage, Date.parse('2027-08-02'));

  expect(sessionStore.getState()).toEqual({ session: null, isExpired: true });
});

it('deletes the token that an earlier installation left in the keychain', async () => {
  const tokenStorage = createMemoryTokenStorage(buildSession('2027-08-01').token);

  await restoreSession(tokenStorage, Date.parse('2027-07-31'));

  expect(await tokenStorage.readToken()).toBeNull();
});

it('ignores a profile that arrives after sign-out', async () => {
  const tokenStorage = createMemoryTokenStorage();
  await saveSession(tokenStorage, buildSession('2027-08-01'));
  await deleteSession(tokenStorage);

  await saveUserProfile(STUB_USERS.rider);

  expect(sessionStore.getState().session).toBeNull();
});
