import { defineConfig } from '@playwright/test';
import which from 'which';

import { OUTPUT_DIRECTORY } from './e2e/support/environment';

function findChromium() {
  const paths = ['chromium', 'chromium-browser', 'google-chrome'].map((command) =>
    which.sync(command, { nothrow: true }),
  );
  // Without a match, Playwright uses the browser that `playwright install chromium` downloads.
  return process.env.CHROMIUM_PATH ?? paths.find((path) => path !== null);
}

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  globalSetup: './e2e/support/export-web-app.ts',
  // Each worker runs its own server and database.
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-de',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
  ],
});
