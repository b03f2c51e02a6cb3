import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from './environment';

export interface CaptureOptions {
  /** Extends the viewport until nothing scrolls. */
  isFullLength?: boolean;
}

/** Runs in the browser. */
function measureOverflowHeight() {
  const scrollContainers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(
    0,
    ...scrollContainers.map((element) => element.scrollHeight - element.clientHeight),
  );
}

/** Runs in the browser. A layout event renders one frame after the change that caused it. */
async function waitForLayout() {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.evaluate(waitForLayout);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', `${fileName}.png`),
    animations: 'disabled',
  });
}

/** Writes `<name>-light.png` and `<name>-dark.png`, or `<name>-de.png` for a German `locale`. */
export async function captureVariants(
  page: Page,
  name: string,
  { locale, isFullLength }: CaptureOptions & { locale?: string },
) {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error(`Screenshot "${name}" needs a page with a fixed viewport`);
  if (isFullLength) {
    await page.evaluate(waitForLayout);
    const height = viewport.height + (await page.evaluate(measureOverflowHeight));
    await page.setViewportSize({ ...viewport, height });
  }

  if (locale?.startsWith('de')) {
    await saveScreenshot(page, `${name}-de`);
  } else {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${colorScheme}`);
    }
  }
  await page.setViewportSize(viewport);
}
