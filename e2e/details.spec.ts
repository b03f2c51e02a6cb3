import { expect, test } from './support/fixtures';

test('a user resolves an edit conflict, and a moderator reverts the result', async ({
  page,
  server,
  device,
  secondDevice,
}) => {
  const { id } = await server.getSpot('torbole');
  await device.signInAs('rider');
  await secondDevice.signInAs('moderator');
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

  const moderatorPage = secondDevice.page;
  await secondDevice.openApp(`/spot/${id}/info`);
  await moderatorPage.getByRole('button', { name: 'History: Showers' }).click();
  await moderatorPage.getByRole('button', { name: 'Restore: Mara' }).click();
  await moderatorPage.getByRole('button', { name: 'Restore version' }).click();
  await expect(moderatorPage.getByText('The version is restored.')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Warm since June')).toBeVisible();
});
