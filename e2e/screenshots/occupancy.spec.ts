import { expect, test } from '../support/fixtures';

test('occupancy', async ({ page, context, device, server, t, captureScreen }) => {
  await device.signInAs('rider');
  await device.openApp(`/spot/${(await server.getSpot('torbole')).id}/occupancy`);
  await expect(page.getByText(t('occupancy.bySport'))).toBeVisible();
  await captureScreen('occupancy', { isFullLength: true });

  await page.getByRole('button', { name: t('occupancy.checkIn') }).click();
  await expect(page.getByText(t('occupancy.checkedIn'))).toBeVisible();
  await captureScreen('occupancy-checked-in', { isFullLength: true });

  await page.goto(`/spot/${(await server.getSpot('klitmoeller')).id}/occupancy`);
  await expect(page.getByText(t('occupancy.emptyTitle'))).toBeVisible();
  await expect(page.getByText(t('occupancy.endsOtherCheckIn'))).toBeVisible();
  await captureScreen('occupancy-checked-in-elsewhere');

  await context.setOffline(true);
  await expect(page.getByText(t('occupancy.offline'))).toBeVisible();
  await captureScreen('occupancy-offline');
});

test('occupancy without a count', async ({ page, device, server, t, captureScreen }) => {
  const spot = await server.getSpot('torbole');
  const occupancyUrl = `${server.url}/spots/${spot.id}/occupancy`;
  await page.route(occupancyUrl, () => undefined);
  await device.openApp(`/spot/${spot.id}/occupancy`);
  await expect(page.getByText(t('occupancy.duration'))).toBeVisible();
  await captureScreen('occupancy-loading');

  await page.route(occupancyUrl, (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByText(t('errors.server'))).toBeVisible();
  await captureScreen('occupancy-error');
});
