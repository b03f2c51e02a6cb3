import { expect, test } from '../support/fixtures';
import { AFTERNOON_WIND, selectWindPreset, sendPresetReport } from '../support/reports';

test('report form', async ({ page, device, server, t, captureScreen }) => {
  await device.signInAs('rider');
  await device.openApp(`/spot/${(await server.getSpot('torbole')).id}/report`);
  await expect(page.getByText(t('report.list.older'))).toBeVisible();
  await captureScreen('report');

  await page.getByRole('radio', { name: t('ui.stars', { stars: 4 }) }).click();
  await expect(page.getByText(t('report.rating.saved'))).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await selectWindPreset(page, t, 18);
  await captureScreen('report-rated', { isFullLength: true });

  for (const field of ['direction', 'gusts', 'note'] as const) {
    await page.getByRole('button', { name: t(`report.form.add.${field}`) }).click();
  }
  await page.getByRole('radio', { name: 'S', exact: true }).click();
  await page.getByRole('textbox').first().fill('75,5');
  await page.getByRole('textbox', { name: t('report.form.gusts') }).fill('20-25');
  await page.getByRole('button', { name: t('report.form.send') }).click();
  await expect(page.getByText(t('report.form.errors.notNumber'))).toBeVisible();
  await captureScreen('report-invalid', { isFullLength: true });
});

test('report queue', async ({ page, context, device, server, t, setTime, captureScreen }) => {
  await device.signInAs('rider');
  await device.openApp(`/spot/${(await server.getSpot('torbole')).id}/report`);
  await expect(page.getByText(t('report.list.older'))).toBeVisible();
  await context.setOffline(true);
  await sendPresetReport(page, t, 21);
  await expect(page.getByText(t('report.queue.waiting'))).toBeVisible();
  await captureScreen('report-queued', { isFullLength: true });

  await setTime('2027-07-15T12:00:00Z');
  await context.setOffline(false);
  await expect(page.getByText(t('report.queue.notSent'), { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText(t('report.list.older'))).toBeVisible();
  await captureScreen('report-not-sent', { isFullLength: true });
});

test('report without data', async ({ page, device, server, t, captureScreen }) => {
  await device.openApp(`/spot/${(await server.getSpot('urnersee')).id}/report`, {
    windUnit: 'bft',
  });
  await expect(page.getByText(t('report.list.emptyTitle'))).toBeVisible();
  await captureScreen('report-empty', { isFullLength: true });

  const listUrlPattern = /\/(reports|ratings)\?/;
  await page.route(listUrlPattern, () => undefined);
  await page.reload();
  await expect(page.getByText(t('report.list.title'))).toBeVisible();
  await captureScreen('report-loading', { isFullLength: true });

  await page.route(listUrlPattern, (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByText(t('errors.server'))).toHaveCount(2);
  await captureScreen('report-error', { isFullLength: true });
});

test('prompts', async ({ page, device, server, t, setTime, captureScreen }) => {
  await setTime('2027-07-15T12:00:00Z');
  const spot = await server.setWeather('klitmoeller', AFTERNOON_WIND);
  await device.signInAs('rider');
  await device.followSpots('klitmoeller');
  await device.sendRequest('PUT', '/me/check-in', { spotId: spot.id, sport: 'windsurf' });
  await device.openApp('/');
  await expect(page.getByText(t('report.prompt.title'))).toBeVisible();
  await captureScreen('report-prompt-home', { isFullLength: true });

  await page.goto(`/spot/${spot.id}`);
  await page
    .getByRole('group', { name: t('report.form.presets') })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('report-prompt-forecast');

  await setTime('2027-07-15T15:20:00Z');
  await page.goto(`/spot/${spot.id}/occupancy`);
  await page.getByRole('button', { name: t('occupancy.checkOut') }).click();
  await expect(page.getByRole('heading', { name: t('report.rating.title') })).toBeVisible();
  await captureScreen('report-prompt-rating', { isFullLength: true });
});
