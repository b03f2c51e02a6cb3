import { expect, test } from '../support/fixtures';

test('search results and Add spot', async ({ page, device, t, captureScreen }) => {
  await device.followSpots('torbole');
  await device.openApp('/search');
  await expect(page.getByTestId('map-marker-Torbole')).toBeVisible();
  await captureScreen('search-all');

  await page.getByRole('searchbox').fill('Gardasee');
  await expect(page.getByRole('button', { name: /^Walchensee/ })).toBeHidden();
  await captureScreen('search-results');

  await page.getByRole('searchbox').fill('Sardegna');
  await expect(page.getByTestId('map-marker-Porto Pollo')).toBeVisible();
  await captureScreen('search-results-coast');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText(t('search.empty.text.title'))).toBeVisible();
  await captureScreen('search-no-results');

  await page.getByRole('searchbox').fill('Brenzone');
  await page.getByRole('button', { name: /^Brenzone/ }).click();
  await expect(page.getByRole('button', { name: t('search.add.action') })).toBeVisible();
  await captureScreen('search-add-spot');
});

test('search in a map area', async ({ page, device, t, captureScreen }) => {
  await device.openApp('/search');
  await page.getByRole('button', { name: t('search.locate') }).click();
  await expect(page.getByText(t('search.location.denied.title'))).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click({ clickCount: 3, delay: 50 });
  await captureScreen('search-location-denied');

  await page.getByRole('button', { name: t('search.area.action') }).click();
  await expect(page.getByRole('button', { name: t('search.area.reset') })).toBeVisible();
  await captureScreen('search-area');
});

test('search while loading', async ({ page, server, device, captureScreen }) => {
  await page.route(`${server.url}/spots?*`, () => undefined);
  await device.openApp('/search');
  await expect(page.getByTestId('preview-map')).toBeVisible();
  await captureScreen('search-loading');
});

test('search failures', async ({ page, server, device, t, captureScreen }) => {
  const searchUrl = `${server.url}/spots?*`;
  await device.openApp('/search');
  await expect(page.getByTestId('map-marker-Torbole')).toBeVisible();

  await page.route(searchUrl, (route) => route.fulfill({ status: 429 }));
  await page.getByRole('searchbox').fill('Garda');
  await expect(page.getByRole('heading', { name: t('ui.slowDown') })).toBeVisible();
  await captureScreen('search-slow-down');

  await page.route(searchUrl, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('searchbox').fill('Como');
  await expect(page.getByRole('heading', { name: t('ui.errorTitle') })).toBeVisible();
  await captureScreen('search-error');

  await page.route(searchUrl, (route) => route.abort());
  await page.getByRole('searchbox').fill('Sylt');
  await expect(page.getByRole('heading', { name: t('ui.offline') })).toBeVisible();
  await captureScreen('search-offline');
});
