import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Settings } from '@/domain/account/settings';
import type { Session } from '@/services/account/session-store';

import { buildStoredEntries } from '../../test/stored-entries';
import type { TestLogin, TestServer } from './test-server';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Runs in the browser. A reload keeps what the app has stored since the first launch. */
function seedStorageOnce(entries: Record<string, string>) {
  if (sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
}

/** One installation of the app. Sign in and follow spots first, then call `openApp`. */
export function createTestDevice(page: Page, server: TestServer) {
  const deviceId = randomUUID();
  let session: Session | undefined;

  async function signInAs(login: TestLogin) {
    session = await server.createSession(login);
    return session;
  }

  /** Calls the API as this device and its user. */
  function sendRequest(method: string, route: string, body?: object) {
    const authorization = session && { Authorization: `Bearer ${session.token}` };
    return server.sendRequest(method, route, body, { 'X-Device-Id': deviceId, ...authorization });
  }

  async function followSpots(...slugs: string[]) {
    for (const slug of slugs) {
      const spot = await server.getSpot(slug);
      await sendRequest('PUT', `/follows/${spot.id}`, {});
    }
  }

  async function openApp(route = '/', settings?: Partial<Settings>) {
    await page.addInitScript(seedStorageOnce, {
      ...buildStoredEntries({ deviceId, settings, user: session?.user }),
      ...(session && { 'session-token': session.token }),
    });
    await page.goto(route);
  }

  return { page, deviceId, signInAs, sendRequest, followSpots, openApp };
}
