import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestDevice } from './test-device';

/** Sends through the composer of the open Chat tab. */
export async function sendMessage(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('chat.composer.label') }).fill(text);
  await page.getByRole('button', { name: t('chat.composer.send'), exact: true }).click();
}

/** Sends through the API, as the device's user. */
export function postMessage(device: TestDevice, spotId: string, text: string) {
  return device.sendRequest('POST', `/spots/${spotId}/messages`, { id: randomUUID(), text });
}
