import type { Page } from '@playwright/test';

import type { SpotForecast } from '@/components/forecast/forecast-types';

import { expect, test } from '../support/fixtures';

const FORECAST_URL = '**/spots/*/forecast?*';
const NO_FORECAST = {
  updatedAt: null,
  hours: [],
  days: [],
  windows: [],
  warnings: [],
  summaries: [],
};

/** One period for each hour from 06:00, with gusts a quarter above the wind. */
function buildHourlyWind(dirDeg: number, windsKt: number[]) {
  const periods = windsKt.map((windKt, index) => ({
    startHour: 6 + index,
    endHour: 7 + index,
    windKt,
    gustKt: 1.25 * windKt,
  }));
  return { windKt: 5, gustKt: 7, dirDeg, periods };
}

const THERMAL_WIND = buildHourlyWind(200, [8, 9, 9, 7, 5, 7, 11, 15, 18, 19, 17, 12, 9, 6, 5, 4]);
const FRONT_WIND = buildHourlyWind(
  235,
  [8, 9, 11, 14, 17, 19, 20, 24, 27, 22, 11, 13, 14, 10, 8, 8],
);

const LEARNED_METHOD: Partial<SpotForecast> = {
  variantId: 'linear',
  modelMix: { d2: 0.46, arome: 0.28, ifs: 0.18, gfs: 0.08 },
  modelNames: { d2: 'ICON-D2', arome: 'AROME', ifs: 'ECMWF IFS', gfs: 'GFS' },
  learning: {
    reportCount: 120,
    requiredReportCount: 20,
    stationHourCount: 0,
    meanCorrectionKt: 2,
    peakCorrectionKt: 6.4,
    accuracy: { maeKt: 2.4, blendMaeKt: 3.8 },
  },
};

function overrideForecast(page: Page, overrides: Partial<SpotForecast>) {
  return page.route(FORECAST_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

test('forecast at a lake', async ({ page, server, device, captureScreen }) => {
  const spot = await server.setWeather('torbole', THERMAL_WIND);
  await overrideForecast(page, LEARNED_METHOD);
  await device.followSpots('torbole');
  await device.openApp(`/spot/${spot.id}`, { bodyWeightKg: 75 });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen('forecast');
  await captureScreen('forecast-full', { isFullLength: true });

  await page.getByRole('slider').evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await captureScreen('forecast-chart');
});

test('forecast with a warning and a tide', async ({ page, server, device, captureScreen }) => {
  const spot = await server.setWeather('cuxhaven-sahlenburg', FRONT_WIND);
  await device.openApp(`/spot/${spot.id}`, { sport: 'kitesurf', bodyWeightKg: 75 });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen('forecast-tide', { isFullLength: true });
});

test('forecast in another time zone and unit', async ({ page, server, device, captureScreen }) => {
  const spot = await server.getSpot('vassiliki');
  await device.openApp(`/spot/${spot.id}`, { sport: 'wingfoil', windUnit: 'kmh' });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen('forecast-time-zone', { isFullLength: true });

  await page.setViewportSize({ width: 1024, height: 900 });
  await captureScreen('forecast-tablet');
});

test('forecast of a gale', async ({ page, server, device, t, captureScreen }) => {
  const storm = { startHour: 12, endHour: 18, windKt: 36, gustKt: 49, weatherCode: 95 };
  const spot = await server.setWeather('klitmoeller', { windKt: 10, gustKt: 14, periods: [storm] });
  await device.openApp(`/spot/${spot.id}`, { windUnit: 'bft' });
  await expect(page.getByText(t('forecast.alternative.none'))).toBeVisible();
  await captureScreen('forecast-unsafe', { isFullLength: true });
});

test('forecast without a window', async ({ page, server, device, t, captureScreen }) => {
  const spot = await server.setWeather('walchensee', { windKt: 5, gustKt: 8 });
  await device.openApp(`/spot/${spot.id}`);
  await expect(page.getByText(t('forecast.alternative.none'))).toBeVisible();
  await captureScreen('forecast-no-window');
});

for (const status of ['catalogue', 'estimating'] as const) {
  test(`forecast of a spot with status ${status}`, async ({
    page,
    server,
    device,
    t,
    captureScreen,
  }) => {
    const spot = { ...(await server.setWeather('limone', THERMAL_WIND)), status };
    await overrideForecast(page, { spot, ...NO_FORECAST });
    await device.openApp(`/spot/${spot.id}`);
    await expect(page.getByText(t(`forecast.${status}.emptyTitle`))).toBeVisible();
    await captureScreen(`forecast-${status}-empty`);

    await overrideForecast(page, { spot });
    await page.reload();
    await expect(page.getByRole('slider')).toBeVisible();
    await captureScreen(`forecast-${status}`, { isFullLength: status === 'estimating' });
  });
}

test('forecast from the cache', async ({ page, server, device, t, setTime, captureScreen }) => {
  const spot = await server.setWeather('torbole', THERMAL_WIND);
  await setTime('2027-07-15T12:00:00Z');
  await device.openApp(`/spot/${spot.id}`);
  await expect(page.getByText(t('forecast.stale.message'))).toBeVisible();
  await captureScreen('forecast-stale');

  await page.route(FORECAST_URL, () => undefined);
  await page.reload();
  await expect(page.getByText(t('ui.updating'), { exact: true })).toBeVisible();
  await captureScreen('forecast-slow');

  await page.route(FORECAST_URL, (route) => route.fulfill({ status: 429 }));
  await page.reload();
  await expect(page.getByText(t('ui.slowDown'))).toBeVisible();
  await captureScreen('forecast-slow-down');

  await page.route(FORECAST_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('ui.offline'))).toBeVisible();
  await captureScreen('forecast-offline');

  await setTime('2027-07-18T08:00:00Z');
  await page.reload();
  await expect(page.getByText(t('ui.offline'))).toBeVisible();
  await captureScreen('forecast-expired');
});

test('forecast that does not load', async ({ page, server, device, t, captureScreen }) => {
  const spot = await server.getSpot('torbole');
  await page.route(FORECAST_URL, () => undefined);
  await device.openApp(`/spot/${spot.id}`);
  await expect(page.getByRole('heading', { name: 'Torbole' })).toBeVisible();
  await captureScreen('forecast-loading');

  await page.route(FORECAST_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('errors.server'))).toBeVisible();
  await captureScreen('forecast-error');

  await page.goto('/spot/unknown');
  await expect(page.getByText(t('forecast.notFound.title'))).toBeVisible();
  await captureScreen('spot-not-found');
});
