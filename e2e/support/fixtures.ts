import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type BrowserContext, test as base } from '@playwright/test';
import express from 'express';
import type { TFunction } from 'i18next';

import { createTranslator } from '../../test/translator';
import { EXPORT_DIRECTORY, RUNNING_APP_URL } from './environment';
import { type CaptureOptions, captureVariants } from './screenshots';
import { createTestDevice, type TestDevice } from './test-device';
import { createTestServer, spawnServer, START_TIME, type TestServer } from './test-server';

export { expect } from '@playwright/test';

const SERVER_START_TIMEOUT_MS = 240_000;

interface WorkerFixtures {
  apiUrl: string;
  appUrl: string;
}

interface TestFixtures {
  /** The real server, reset before each test. */
  server: TestServer;
  /** The installation that `page` shows. */
  device: TestDevice;
  secondDevice: TestDevice;
  /** Translates into the project's language, so that one locator serves English and German. */
  t: TFunction;
  /** Sets the clocks of the server and of every device. They keep running from there. */
  setTime: (time: string) => Promise<void>;
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
}

async function connectToServer(context: BrowserContext, server: TestServer) {
  await context.clock.install({ time: START_TIME });
  await context.addInitScript((url) => {
    globalThis.whitecapApiBaseUrl = url;
  }, server.url);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  apiUrl: [
    async ({}, provideFixture) => {
      const { url, stopServer } = await spawnServer();
      await provideFixture(url);
      await stopServer();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  appUrl: [
    async ({}, provideFixture) => {
      if (RUNNING_APP_URL) return provideFixture(RUNNING_APP_URL);
      const httpServer = express()
        .use(express.static(EXPORT_DIRECTORY))
        .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
        .listen(0, '127.0.0.1');
      await once(httpServer, 'listening');
      await provideFixture(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);
      httpServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provideFixture) => provideFixture(appUrl),

  server: async ({ apiUrl }, provideFixture) => {
    const server = createTestServer(apiUrl);
    await server.sendRequest('POST', '/dev/reset');
    await provideFixture(server);
  },

  context: async ({ context, server }, provideFixture) => {
    await connectToServer(context, server);
    await provideFixture(context);
  },

  device: ({ page, server }, provideFixture) => provideFixture(createTestDevice(page, server)),

  secondDevice: async ({ browser, server }, provideFixture) => {
    const context = await browser.newContext();
    await connectToServer(context, server);
    await provideFixture(createTestDevice(await context.newPage(), server));
    await context.close();
  },

  t: ({ locale }, provideFixture) => provideFixture(createTranslator(locale ?? 'en')),

  setTime: ({ browser, server }, provideFixture) =>
    provideFixture(async (time) => {
      await server.sendRequest('PUT', '/dev/clock', { time });
      for (const context of browser.contexts()) await context.clock.setSystemTime(time);
    }),

  captureScreen: ({ page, locale }, provideFixture) =>
    provideFixture((name, options) => captureVariants(page, name, { ...options, locale })),
});
