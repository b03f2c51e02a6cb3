import { expect, test } from '../support/fixtures';

const HUSUM = { latitude: 54.48, longitude: 9.05 };
const PARIS = { latitude: 48.86, longitude: 2.35 };
const FIRST_RESULT = { name: /^1\. / };

test('choosing an area', async ({ page, device, t, captureScreen }) => {
  await device.openApp('/recommend');
  await expect(page.getByTestId('map-marker-Torbole')).toBeVisible();
  await captureScreen('recommend-start');

  await page.getByText(t('search.locate')).click();
  await expect(page.getByText(t('search.location.denied.title'))).toBeVisible();
  await captureScreen('recommend-location-denied');

  await page.getByRole('button', { name: t('recommend.picker.open') }).click();
  await expect(page.getByRole('button', { name: /^Torbole/ })).toBeVisible();
  await captureScreen('recommend-spot-search');

  await page.getByRole('searchbox').fill('vasiliki');
  await page.getByRole('button', { name: /^Vassiliki/ }).click();
  await page.getByRole('radio', { name: '500 km' }).click();
  await expect(page.getByRole('button', FIRST_RESULT)).toBeVisible();
  await captureScreen('recommend-other-time-zone');

  await page.getByRole('button', { name: t('search.locate') }).click();
  await expect(page.getByText(t('search.location.denied.title'))).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen('recommend-moved-map');
});

test.describe('with location', () => {
  test.use({ permissions: ['geolocation'], geolocation: HUSUM });

  test('results', async ({ page, context, server, device, t, captureScreen }) => {
    const periods = [{ startHour: 10, endHour: 17, windKt: 24, gustKt: 31 }];
    await server.setWeather('buesum', { windKt: 8, gustKt: 10, periods });
    await device.openApp('/recommend');
    await expect(page.getByRole('button', FIRST_RESULT)).toBeVisible();
    await captureScreen('recommend-results');
    await captureScreen('recommend-results-full', { isFullLength: true });

    await context.setOffline(true);
    await expect(page.getByText(t('ui.offline'))).toBeVisible();
    await captureScreen('recommend-offline');
  });

  test('nothing rideable', async ({ page, device, setTime, t, captureScreen }) => {
    await setTime('2027-07-15T21:30:00Z');
    await device.openApp('/recommend');
    await expect(page.getByText(t('recommend.empty.no_window.title'))).toBeVisible();
    await captureScreen('recommend-no-window');

    await setTime('2027-07-18T08:00:00Z');
    await page.reload();
    await expect(page.getByText(t('recommend.empty.no_forecast.title'))).toBeVisible();
    await captureScreen('recommend-no-forecast');
  });

  test('no spots, loading and failure', async ({
    page,
    context,
    server,
    device,
    t,
    captureScreen,
  }) => {
    const url = `${server.url}/recommendations?*`;
    await context.setGeolocation(PARIS);
    await device.openApp('/recommend');
    await expect(page.getByText(t('recommend.empty.no_spots.title'))).toBeVisible();
    await captureScreen('recommend-no-spots');

    await page.route(url, () => undefined);
    await page.getByRole('radio', { name: '250 km' }).click();
    await captureScreen('recommend-loading');

    await page.route(url, (route) => route.fulfill({ status: 500 }));
    await page.getByRole('radio', { name: '500 km' }).click();
    await expect(page.getByText(t('ui.errorTitle'))).toBeVisible();
    await captureScreen('recommend-error');
  });
});
