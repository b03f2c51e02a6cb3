import createClient from 'openapi-fetch';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { STUB_USERS } from '../../../dev/stub-server/core';
import { createMemoryTokenStorage } from '../../../test/memory-token-storage';
import { settingsStore, updateSettings } from '../settings-store';
import { chooseSettings, startSyncedSession, syncProfile } from './profile-sync';
import { deleteSession, sessionStore } from './session-store';

vi.mock(
  'expo-localization',
  async () => (await import('../../../test/fake-device')).fakeLocalization,
);

const tokenStorage = createMemoryTokenStorage();

/** `onFirstRequest` runs after the server has applied that request and before it answers. */
function createServer(remoteChanges = {}, onFirstRequest = () => undefined) {
  const profile = { ...STUB_USERS.rider, ...remoteChanges };
  const methods = [];
  async function handleRequest(request) {
    methods.push(request.method);
    if (request.method === 'PATCH') Object.assign(profile, await request.json());
    if (methods.length === 1) await onFirstRequest();
    return Response.json(profile);
  }
  return {
    profile,
    methods,
    api: createClient({ baseUrl: 'http://api.test', fetch: handleRequest }),
  };
}

beforeEach(() => startSyncedSession(tokenStorage, { token: 'token', user: STUB_USERS.rider }));

describe('syncProfile', () => {
  it('only reads when nothing has changed on the device', async () => {
    const { api, methods } = createServer();

    await syncProfile(api, 'en');

    expect(methods).toEqual(['GET']);
  });

  it('takes isPro and isModerator from the server', async () => {
    const { api } = createServer({ isPro: true, isModerator: true });

    await syncProfile(api, 'en');

    expect(sessionStore.getState().session.user).toMatchObject({ isPro: true, isModerator: true });
  });

  it("sends the device's language", async () => {
    const { api, profile } = createServer();

    await syncProfile(api, 'de');

    expect(profile.language).toBe('de');
  });

  it("merges this device's change with another device's", async () => {
    const { api, profile } = createServer({ sport: 'wingfoil' });
    await updateSettings({ windUnit: 'bft' });

    await syncProfile(api, 'en');

    expect(profile).toMatchObject({ sport: 'wingfoil', windUnit: 'bft' });
    expect(settingsStore.getState()).toMatchObject({ sport: 'wingfoil', windUnit: 'bft' });
  });

  it('sends a setting again that was changed back during the request', async () => {
    const { api, profile } = createServer({}, () => updateSettings({ windUnit: 'kt' }));
    await updateSettings({ windUnit: 'bft' });

    await syncProfile(api, 'en');

    expect(profile.windUnit).toBe('kt');
  });

  it("prefers a change made during the request to the server's value", async () => {
    const { api } = createServer({ sport: 'wingfoil' }, () =>
      updateSettings({ sport: 'kitesurf' }),
    );

    await syncProfile(api, 'en');

    expect(settingsStore.getState().sport).toBe('kitesurf');
  });

  it('ignores a response that arrives after sign-out', async () => {
    const { api } = createServer({ sport: 'wingfoil' }, () => deleteSession(tokenStorage));

    await syncProfile(api, 'en');

    expect(settingsStore.getState().sport).toBe('windsurf');
  });
});

it("does not give one user's choices to the next account", async () => {
  await deleteSession(tokenStorage);
  await chooseSettings({ sport: 'kitesurf' });
  await startSyncedSession(tokenStorage, { token: 'first', user: STUB_USERS.rider });
  await chooseSettings({ windUnit: 'bft' });
  await deleteSession(tokenStorage);

  await startSyncedSession(tokenStorage, { token: 'second', user: STUB_USERS.pro });

  expect(settingsStore.getState()).toMatchObject({ sport: 'windsurf', windUnit: 'kt' });
});
