import { expect, test } from './support/fixtures';

test('check 9: a check-in raises the count on another device until it expires after 4 hours', async ({
  page,
  device,
  secondDevice,
  server,
  setTime,
}) => {
  const route = `/spot/${(await server.getSpot('silvaplana')).id}/occupancy`;
  await secondDevice.openApp(route);
  await expect(secondDevice.page.getByText('No check-ins yet')).toBeVisible();
  await device.signInAs('rider');
  await device.openApp(route);

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(secondDevice.page.getByText('1 on the water')).toBeVisible();

  const { checkIn } = await device.sendRequest('GET', '/me/check-in');
  await setTime(new Date(Date.parse(checkIn.startedAt) + 4 * 3_600_000).toISOString());
  await server.runJob('expire-check-ins');

  await expect(secondDevice.page.getByText('No check-ins yet')).toBeVisible();
});
