import { randomUUID } from 'node:crypto';

import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { SettingsThemeProvider } from '@/components/app/settings-theme-provider';
import type { Settings } from '@/domain/account/settings';
import { AppServicesContext } from '@/hooks/app/use-app-services';
import type { AppServices } from '@/services/app-services';

import { createFakePushGateway } from '../dev/fake-push-gateway';
import { createStubSession } from '../dev/stub-server/core';
import { startStubServer, type StubServer } from '../dev/stub-server/stub-server';
import { testIdentitySignIn } from '../dev/test-identity-sign-in';
import { device, notifyConnectivityListeners } from './fake-device';
import { FakeMapView } from './fake-map-view';
import { createFakeProBilling } from './fake-pro-billing';
import { memoryAsyncStorage } from './memory-async-storage';
import { createMemoryTokenStorage } from './memory-token-storage';
import { buildStoredEntries } from './stored-entries';

interface InstallOptions {
  /** Changes to the default settings. Null stores none, as in a new installation. */
  settings?: Partial<Settings> | null;
  /** The signed-in user; a guest when omitted. */
  login?: 'rider' | 'pro' | 'moderator';
  services?: Partial<AppServices>;
  /** Screens by route name that are added to, or replace, those in src/app. */
  routes?: Record<string, ComponentType>;
}

const runningServers: StubServer[] = [];

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(runningServers.splice(0).map((server) => server.close()));
});

/** The `overrides` option of `renderRouter` would treat +native-intent.ts as a screen. */
function loadRouteModules() {
  const context = getMockContext('src/app');
  const getRouteName = (filePath: string) => filePath.replace(/^\.\/|\.tsx?$/g, '');
  return Object.fromEntries(context.keys().map((key) => [getRouteName(key), context(key)]));
}

function buildServices(apiBaseUrl: string, token?: string): AppServices {
  const serverAccess = { apiBaseUrl, tokenStorage: createMemoryTokenStorage(token) };
  return {
    ...serverAccess,
    pushGateway: createFakePushGateway(serverAccess),
    setNativeTheme: () => undefined,
    MapView: FakeMapView,
    platformSignIn: testIdentitySignIn,
    proBilling: createFakeProBilling(),
  };
}

/** Starts a stub server and fills the device's storage. Arrange `state`, then call `launchApp`. */
export async function installApp({ settings, login, services, routes = {} }: InstallOptions = {}) {
  const server = await startStubServer();
  runningServers.push(server);
  const deviceId = randomUUID();
  const session = login && createStubSession(server.state, login);
  const appServices = { ...buildServices(server.url, session?.token), ...services };
  const entries =
    settings === null ? {} : buildStoredEntries({ deviceId, settings, user: session?.user });
  for (const [key, value] of Object.entries(entries)) await memoryAsyncStorage.setItem(key, value);

  let view: ReturnType<typeof renderRouter> | undefined;

  /** Resolves when the first screen is shown. A second call restarts the app from its storage. */
  async function launchApp(route = '/') {
    view?.unmount();
    view = renderRouter(
      { ...loadRouteModules(), ...routes },
      {
        initialUrl: route,
        wrapper: ({ children }) => (
          <AppServicesContext value={appServices}>{children}</AppServicesContext>
        ),
      },
    );
    // renderRouter installs fake timers, under which no request completes.
    jest.useRealTimers();
    await waitFor(() => screen.UNSAFE_getByType(SettingsThemeProvider));
  }

  return {
    server,
    state: server.state,
    deviceId,
    user: session?.user,
    services: appServices,
    launchApp,
    getRoute: () => view?.getPathnameWithParams(),
  };
}

export async function renderApp({ route, ...options }: InstallOptions & { route?: string } = {}) {
  const app = await installApp(options);
  await app.launchApp(route);
  return app;
}

/** Switches airplane mode: NetInfo reports the change, and requests fail while offline. */
export function setDeviceOnline(isOnline: boolean) {
  device.isOnline = isOnline;
  act(notifyConnectivityListeners);
}
