import { expect, test } from './support/fixtures';
import { AFTERNOON_WIND, sendPresetReport } from './support/reports';

test('check 10: a report in airplane mode shows "Queued" and posts after reconnecting', async ({
  page,
  context,
  device,
  server,
  t,
}) => {
  const spot = await server.getSpot('klitmoeller');
  await device.signInAs('rider');
  await device.openApp(`/spot/${spot.id}/report`);
  await expect(page.getByText('No reports yet')).toBeVisible();
  await context.setOffline(true);

  await sendPresetReport(page, t, 18);

  const queuedTag = page.getByText('Queued', { exact: true });
  await expect(queuedTag).toBeVisible();

  await context.setOffline(false);

  await expect(queuedTag).toBeHidden();
  await expect(page.getByText('18 kt', { exact: true })).toBeVisible();
  const { reports } = await server.sendRequest('GET', `/spots/${spot.id}/reports`);
  expect(reports).toMatchObject([{ windKt: 18, author: { displayName: 'Nina' } }]);
});

test('after a check-out during a window, Home asks for its rating once it has ended', async ({
  page,
  device,
  server,
  setTime,
}) => {
  const spot = await server.setWeather('klitmoeller', AFTERNOON_WIND);
  await setTime('2027-07-15T11:30:00Z');
  await device.signInAs('rider');
  await device.sendRequest('PUT', '/me/check-in', { spotId: spot.id, sport: 'windsurf' });
  await setTime('2027-07-15T14:00:00Z');
  await device.openApp(`/spot/${spot.id}/occupancy`);
  const ratingsRoute = `/spots/${spot.id}/ratings?sport=windsurf`;
  await Promise.all([
    page.waitForResponse(server.url + ratingsRoute),
    page.getByRole('button', { name: 'Check out' }).click(),
  ]);
  await expect(page.getByText('Was the forecast right?')).toBeHidden();

  await setTime('2027-07-15T15:01:00Z');
  await page.goto('/');
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();

  await expect(page.getByText('Was the forecast right?')).toBeHidden();
  expect((await device.sendRequest('GET', ratingsRoute)).ratings).toMatchObject([
    { window: { start: '2027-07-15T11:00:00.000Z' }, stars: 4 },
  ]);
});
