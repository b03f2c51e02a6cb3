import { expect, test } from './support/fixtures';

test('a user replaces a conflicting edit', async ({ page, server, device, secondDevice }) => {
  const { id } = await server.getSpot('torbole');
  await device.signInAs('rider');
  await secondDevice.signInAs('pro');
  await device.openApp(`/spot/${id}/info`);
  await page.getByRole('button', { name: 'Edit: Showers' }).click();
  await page.getByRole('textbox').fill('None at all');
  await secondDevice.sendRequest('PUT', `/spots/${id}/details/showers`, {
    baseRevision: 1,
    value: 'Warm since June',
  });

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Save my version' }).click();

  await expect(page.getByText('Nina, just now')).toBeVisible();
});

test('a moderator reverts an edit for everyone', async ({ page, server, device, secondDevice }) => {
  const { id } = await server.getSpot('torbole');
  const route = `/spots/${id}/details/showers`;
  await device.signInAs('moderator');
  await device.sendRequest('PUT', route, { baseRevision: 1, value: 'Warm since June' });
  await secondDevice.signInAs('rider');
  await secondDevice.sendRequest('PUT', route, { baseRevision: 2, value: 'None at all' });
  await device.openApp(`/spot/${id}/info`);

  await page.getByRole('button', { name: 'History: Showers' }).click();
  await page.getByRole('button', { name: 'Restore: Mara' }).click();
  await page.getByRole('button', { name: 'Restore version' }).click();
  await expect(page.getByText('The version is restored.')).toBeVisible();

  await secondDevice.openApp(`/spot/${id}/info`);
  await expect(secondDevice.page.getByText('Warm since June')).toBeVisible();
});
