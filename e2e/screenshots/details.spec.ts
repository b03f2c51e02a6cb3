import { getDetailButton } from '../support/details';
import { expect, test } from '../support/fixtures';

test('reading and editing', async ({
  page,
  context,
  server,
  device,
  secondDevice,
  t,
  captureScreen,
}) => {
  const { id } = await server.getSpot('torbole');
  await device.signInAs('rider');
  await secondDevice.signInAs('pro');
  await device.openApp(`/spot/${id}/info`);
  const editButton = getDetailButton({ page, t }, 'edit', 'showers');
  await expect(editButton).toBeVisible();
  await captureScreen('info-filled');

  await editButton.click();
  await page.getByRole('textbox').fill('Cold and free, behind the beach bar. Closed in winter.');
  await captureScreen('info-edit');

  const edit = { baseRevision: 1, value: 'Warm showers at the campsite for 1 €.' };
  await secondDevice.sendRequest('PUT', `/spots/${id}/details/showers`, edit);
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await expect(page.getByText(t('details.conflict.title'))).toBeVisible();
  await captureScreen('info-conflict');

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await captureScreen('info-discard');

  await page.getByRole('button', { name: t('details.discard.confirm') }).click();
  await context.setOffline(true);
  await expect(page.getByRole('status').getByText(t('ui.offline'))).toBeVisible();
  await captureScreen('info-offline', { isFullLength: true });
});

test('an empty tidal spot', async ({ page, server, device, t, captureScreen }) => {
  const { id } = await server.getSpot('cuxhaven-sahlenburg');
  await device.signInAs('rider');
  await device.openApp(`/spot/${id}/info`);
  await expect(page.getByText(t('details.empty.title'))).toBeVisible();
  await captureScreen('info-empty');

  await getDetailButton({ page, t }, 'edit', 'tide').click();
  await page.getByLabel(t('details.tide.maxM')).fill('2,5');
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await captureScreen('info-edit-tide');
});

test('history and revert', async ({ page, server, device, t, captureScreen }) => {
  const { id } = await server.getSpot('torbole');
  await device.signInAs('moderator');
  await device.openApp(`/spot/${id}/info`);
  await getDetailButton({ page, t }, 'history', 'parking').click();
  const restoreButton = page.getByRole('button', { name: t('details.history.restore') }).first();
  await expect(restoreButton).toBeVisible();
  await captureScreen('info-history');

  await restoreButton.click();
  await captureScreen('info-revert');
});

test('loading and failure', async ({ page, server, device, t, captureScreen }) => {
  const { id } = await server.getSpot('torbole');
  const url = `${server.url}/spots/${id}/details`;
  await page.route(url, () => undefined);
  await device.openApp(`/spot/${id}/info`);
  await expect(page.getByText(t('details.title'))).toBeVisible();
  await captureScreen('info-loading');

  await page.route(url, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('ui.errorTitle'))).toBeVisible();
  await captureScreen('info-error');
});
