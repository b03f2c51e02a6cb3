import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Has no thermal correction, and no shelter from this direction, so the app shows the models' wind. */
const OPEN_SPOT_SLUG = 'klitmoeller';
const OPEN_DIRECTION_DEG = 300;

function buildAfternoonWind(windKt: number, gustKt: number) {
  return {
    windKt: 12,
    gustKt: 15,
    dirDeg: OPEN_DIRECTION_DEG,
    periods: [{ startHour: 13, endHour: 17, windKt, gustKt }],
  };
}

async function getChartBox(page: Page) {
  const box = await page.getByRole('slider').boundingBox();
  if (!box) throw new Error('The chart is not visible');
  return box;
}

/** Playwright's touchscreen can only tap, so the drag goes through the DevTools protocol. */
async function dragOnChart(page: Page, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await getChartBox(page);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [
      { x: x + width / 2 + (deltaX * step) / 10, y: y + height / 3 + (deltaY * step) / 10 },
    ];
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('check 2: a forecast of 18 kt shows as 5 Bft', async ({ page, server, device }) => {
  const spot = await server.setWeather(OPEN_SPOT_SLUG, buildAfternoonWind(18, 23));

  await device.openApp(`/spot/${spot.id}`, { windUnit: 'bft' });

  await expect(page.getByText('5 Bft', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^13:00, wind 5 Bft, gusts 6 Bft/,
  );
});

test('check 5: 16 kt from 13:00 to 17:00 and 12 kt otherwise is one windsurf window', async ({
  page,
  server,
  device,
}) => {
  const spot = await server.setWeather(OPEN_SPOT_SLUG, buildAfternoonWind(16, 20));

  await device.openApp(`/spot/${spot.id}`, { sport: 'windsurf' });

  await expect(page.getByRole('heading', { name: 'Today, 13–17' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Today/ })).toHaveAccessibleName(
    /^Today, \w+ 13–17, 16 kt,/,
  );
});

test('check 6: gusts of 32 kt show the warning badge', async ({ page, server, device }) => {
  const spot = await server.setWeather(OPEN_SPOT_SLUG, buildAfternoonWind(21, 32));

  await device.openApp(`/spot/${spot.id}`);

  await expect(page.getByRole('alert')).toHaveText(/Strong gusts, 13–17\s*Up to 32 kt/);
});

test('check 7: the forecast loads with the fallback text while the AI service is unreachable', async ({
  page,
  server,
  device,
}) => {
  const spot = await server.setWeather(OPEN_SPOT_SLUG, buildAfternoonWind(16, 20));
  await device.followSpots(OPEN_SPOT_SLUG);
  await server.runJob('generate-summaries');

  await device.openApp(`/spot/${spot.id}`);

  await expect(
    page.getByText(/^A steady north-westerly brings an? \w+ session in the afternoon\.$/),
  ).toBeVisible();
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByText('written by AI')).toBeHidden();
});

test('check 11: a tidal spot shows a tide curve', async ({ page, server, device }) => {
  const spot = await server.getSpot('cuxhaven-sahlenburg');

  await device.openApp(`/spot/${spot.id}`);

  await expect(
    page.getByRole('img', { name: /^Tide curve.*High water at \d\d:\d\d/ }),
  ).toBeVisible();
});

test('a forecast fetched on Thursday opens offline on Saturday with Saturday as today', async ({
  page,
  server,
  device,
  setTime,
}) => {
  const spot = await server.setWeather(OPEN_SPOT_SLUG, buildAfternoonWind(16, 20));
  await device.openApp(`/spot/${spot.id}`);
  await expect(page.getByRole('heading', { name: 'Next 7 days' })).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await setTime('2027-07-17T06:00:00Z');
  await page.reload();

  await expect(page.getByRole('status')).toHaveText(/You’re offline\s*Last updated 1 day ago/);
  await expect(page.getByRole('heading', { name: 'Today, 13–17' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /^Today/,
    /^Tomorrow/,
    /^Mon 19/,
    /^Tue 20/,
    /^Wed 21/,
  ]);
});

test.describe('dragging on the chart', () => {
  test.beforeEach(async ({ server, device }) => {
    const spot = await server.setWeather(OPEN_SPOT_SLUG, buildAfternoonWind(16, 20));
    await device.openApp(`/spot/${spot.id}`);
  });

  test('moves the cursor when it is horizontal', async ({ page }) => {
    await dragOnChart(page, { deltaX: 100, deltaY: 10 });

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^18:00/);
  });

  test('scrolls the page and leaves the cursor when it is vertical', async ({ page }) => {
    const initialBox = await getChartBox(page);

    await dragOnChart(page, { deltaX: 40, deltaY: -150 });

    await expect.poll(async () => (await getChartBox(page)).y).toBeLessThan(initialBox.y - 100);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^13:00/);
  });
});
