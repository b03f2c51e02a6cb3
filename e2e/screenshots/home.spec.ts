import { expect, test } from '../support/fixtures';

const FOLLOWS_URL = '**/follows?*';

test('home with followed spots', async ({ page, device, t, setTime, captureScreen }) => {
  await device.followSpots('torbole', 'walchensee', 'st-peter-ording');
  await device.openApp();
  await expect(page.getByText('Walchensee', { exact: true })).toBeVisible();
  await captureScreen('home');
  await captureScreen('home-full', { isFullLength: true });

  await page.route(FOLLOWS_URL, (route) => route.fulfill({ status: 429 }));
  await page.reload();
  await expect(page.getByText(t('ui.slowDown'))).toBeVisible();
  await captureScreen('home-slow-down');

  await page.route(FOLLOWS_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('ui.offline'))).toBeVisible();
  await captureScreen('home-offline');

  await setTime('2027-07-18T08:00:00Z');
  await page.reload();
  await expect(page.getByText(t('home.expired.title'))).toBeVisible();
  await captureScreen('home-expired');
});

test('home in other units and time zones', async ({ page, device, captureScreen }) => {
  await device.followSpots('vassiliki', 'fehmarn-gruener-brink', 'klitmoeller');
  await device.openApp('/', { sport: 'kitesurf', windUnit: 'kmh' });
  await expect(page.getByText('Vassiliki', { exact: true })).toBeVisible();
  await captureScreen('home-kmh', { isFullLength: true });
});

test('home without follows', async ({ page, device, t, captureScreen }) => {
  await device.openApp();
  await expect(page.getByText(t('home.empty.popular'))).toBeVisible();
  await captureScreen('home-empty');
});

test('home without a window', async ({ page, server, device, t, captureScreen }) => {
  await server.setWeather('klitmoeller', { windKt: 5, gustKt: 8 });
  await device.followSpots('klitmoeller');
  await device.openApp();
  await expect(page.getByText(t('home.noWindow.title'))).toBeVisible();
  await captureScreen('home-no-window');
});

test('home with a pending and a locked follow', async ({ page, device, t, captureScreen }) => {
  await device.followSpots('torbole', 'walchensee');
  await page.route(FOLLOWS_URL, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const follows = json.follows.map((follow, index) => ({
      ...follow,
      updatedAt: null,
      isLocked: index > 0,
    }));
    await route.fulfill({ response, json: { ...json, follows } });
  });
  await device.openApp();
  await expect(page.getByText(t('home.locked.message'))).toBeVisible();
  await captureScreen('home-pending-locked', { isFullLength: true });
});

test('home that does not load', async ({ page, device, t, captureScreen }) => {
  await page.route(FOLLOWS_URL, () => undefined);
  await device.openApp();
  await expect(page.getByRole('heading', { name: t('home.title') })).toBeVisible();
  await captureScreen('home-loading');

  await page.route(FOLLOWS_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('errors.server'))).toBeVisible();
  await captureScreen('home-error');
});

test('home with one followed spot in a gale', async ({
  page,
  server,
  device,
  t,
  captureScreen,
}) => {
  await server.setWeather('klitmoeller', { windKt: 41, gustKt: 52 });
  await device.followSpots('klitmoeller');
  await device.openApp();
  await expect(page.getByText(t('home.empty.popular'))).toBeVisible();
  await captureScreen('home-unsafe', { isFullLength: true });
});

test('offline change of sport', async ({ page, context, server, device, t, captureScreen }) => {
  await device.followSpots('torbole', 'walchensee', 'st-peter-ording');
  const { id } = await server.getSpot('walchensee');
  const forecastResponse = page.waitForResponse(`**/spots/${id}/forecast?*`);
  await device.openApp();
  await (await forecastResponse).finished();
  await context.setOffline(true);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('radio', { name: t('common.sports.kitesurf') }).click();
  await page.getByRole('tab', { name: t('common.tabs.home') }).click();
  await expect(page.getByText(t('home.ungraded.title'))).toBeVisible();
  await captureScreen('home-ungraded');

  await page.getByText('Walchensee', { exact: true }).first().click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen('forecast-ungraded', { isFullLength: true });
});
