import type { Route } from '@playwright/test';

import { postMessage, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('chat', async ({ page, context, device, server, t, captureScreen }) => {
  await device.signInAs('rider');
  await device.openApp(`/spot/${(await server.getSpot('torbole')).id}/chat`);
  await sendMessage(page, t, 'Count me in. Rigging now.');
  await expect(page.getByLabel('Count me in')).toBeVisible();
  await captureScreen('chat');

  const pendingRoutes: Route[] = [];
  await page.route('**/messages', (route) => pendingRoutes.push(route));
  await sendMessage(page, t, 'Pizza after the session?');
  await expect(page.getByText(t('chat.unsent.sending'))).toBeVisible();
  await captureScreen('chat-sending');
  await pendingRoutes[0]?.fulfill({ status: 429, json: { code: 'rate_limited' } });
  await expect(page.getByText(t('chat.unsent.rateLimited'))).toBeVisible();
  await captureScreen('chat-slow-down');
  await page.getByRole('button', { name: t('chat.unsent.discard') }).click();

  await page.getByRole('textbox').fill('Wind, wind, wind. '.repeat(57));
  await captureScreen('chat-too-long');

  await page.getByRole('textbox').fill('Anyone still out?');
  await context.setOffline(true);
  await expect(page.getByText(t('chat.offline'))).toBeVisible();
  await captureScreen('chat-offline');
});

test('chat without messages', async ({ page, device, server, t, captureScreen }) => {
  await device.openApp(`/spot/${(await server.getSpot('urnersee')).id}/chat`);
  await expect(page.getByText(t('chat.empty.title'))).toBeVisible();
  await captureScreen('chat-empty');

  await page.route('**/messages', () => undefined);
  await page.reload();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('chat-loading');

  await page.route('**/messages', (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByText(t('errors.server'))).toBeVisible();
  await captureScreen('chat-error');
});

test('blocking', async ({ page, device, server, t, captureScreen }) => {
  await device.signInAs('rider');
  await device.openApp(`/spot/${(await server.getSpot('vassiliki')).id}/chat`);
  await page.getByRole('button', { name: 'Nikos' }).click();
  await captureScreen('chat-message-actions');
  await page
    .getByRole('button', { name: t('chat.actions.block.title', { name: 'Nikos' }) })
    .click();
  await expect(page.getByText(t('chat.actions.block.done', { name: 'Nikos' }))).toBeVisible();
  await captureScreen('chat-blocked');

  await page.goto('/blocked-users');
  await expect(page.getByText('Nikos')).toBeVisible();
  await captureScreen('blocked-users');
  await page
    .getByRole('button', { name: t('chat.blocked.unblockUser', { name: 'Nikos' }) })
    .click();
  await expect(page.getByText(t('chat.blocked.emptyTitle'))).toBeVisible();
  await captureScreen('blocked-users-empty');
});

test('moderation', async ({ page, device, secondDevice, server, t, captureScreen }) => {
  const spot = await server.getSpot('torbole');
  await secondDevice.signInAs('pro');
  const message = await postMessage(secondDevice, spot.id, 'CHEAP SAILS!!! 90% off, only today');
  await secondDevice.signInAs('rider');
  await secondDevice.sendRequest('PUT', `/messages/${message.id}/flag`);
  await device.signInAs('moderator');
  await device.openApp(`/spot/${spot.id}/chat`);
  await expect(page.getByText(t('chat.flagCount', { count: 1 }))).toBeVisible();
  await captureScreen('chat-flagged');

  await page.getByRole('button', { name: t('chat.review') }).click();
  await captureScreen('chat-moderation');
});
