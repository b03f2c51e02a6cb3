import { enableAlerts, setAfternoonWind } from './support/alerts';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/sign-in';

const TOMORROW_ALERT = { name: /session at Klitmøller\s*Tomorrow, 16 Jul, 13:00–17:00/ };

test('an alert that a guest switches on opens the Spot screen on its day', async ({
  page,
  device,
  server,
  t,
}) => {
  await device.followSpots('klitmoeller');
  await device.openApp('/settings');
  await page.getByRole('switch', { name: 'Alerts for Klitmøller' }).click();
  const firstClaim = page.waitForResponse('**/me/alerts/claims');
  await completeSignIn({ page, server, t });
  await firstClaim;

  const spot = await setAfternoonWind(server);
  await server.runJob('store-alerts');
  await page.getByRole('button', TOMORROW_ALERT).click();

  await expect(page).toHaveURL(`/spot/${spot.id}?date=2027-07-16`);
  await expect(page.getByRole('heading', { name: 'Tomorrow, 13–17' })).toBeVisible();
});

test("an alert stored before the launch opens its spot from another spot's chat", async ({
  page,
  device,
  server,
}) => {
  await device.signInAs('rider');
  await enableAlerts(device, await setAfternoonWind(server));
  await server.runJob('store-alerts');
  await device.openApp(`/spot/${(await server.getSpot('torbole')).id}/chat`);

  await page.getByRole('button', TOMORROW_ALERT).click();

  await expect(page.getByRole('heading', { name: 'Klitmøller' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tomorrow, 13–17' })).toBeVisible();
});
