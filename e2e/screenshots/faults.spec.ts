import { expect, test } from '../support/fixtures';

test('unknown link', async ({ page, device, t, captureScreen }) => {
  await device.openApp('/no/such/route');
  await expect(page.getByRole('heading', { name: t('errors.unknownLink.title') })).toBeVisible();
  await captureScreen('fault-unknown-link');
});

test('render error', async ({ page, server, device, t, captureScreen }) => {
  const spot = await server.getSpot('torbole');
  await page.route(`${server.url}/spots/*/forecast?*`, (route) =>
    route.fulfill({ json: { sport: 'windsurf' } }),
  );
  await device.openApp(`/spot/${spot.id}`);
  await expect(page.getByRole('heading', { name: t('errors.crash.title') })).toBeVisible();
  await captureScreen('fault-render-error');
});
