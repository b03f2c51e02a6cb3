import { enableAlerts, setAfternoonWind } from '../support/alerts';
import { test as base, expect } from '../support/fixtures';

const FOLLOWS_URL = '**/follows?*';

const test = base.extend<{ captureSection: (name: string) => Promise<void> }>({
  captureSection: ({ page, t, captureScreen }, provideFixture) =>
    provideFixture(async (name) => {
      await page.getByRole('heading', { name: t('alerts.title') }).evaluate((heading) => {
        heading.style.scrollMarginTop = '110px';
        heading.scrollIntoView();
      });
      await captureScreen(name);
    }),
});

test('alert settings', async ({ page, device, server, t, captureSection }) => {
  await device.signInAs('rider');
  await device.followSpots('torbole', 'walchensee', 'fehmarn-gruener-brink');
  await enableAlerts(device, await server.getSpot('torbole'));
  await device.openApp('/settings');
  await expect(page.getByRole('switch', { name: 'Torbole' })).toBeChecked();
  await captureSection('alerts');

  await page.evaluate(() =>
    whitecapPushGateway.store.setState({ permission: 'requestable', promptResult: 'requestable' }),
  );
  await page.getByRole('switch', { name: 'Walchensee' }).click();
  await expect(page.getByText(t('alerts.permission.title'))).toBeVisible();
  await captureSection('alerts-permission-refused');

  await page.evaluate(() => whitecapPushGateway.store.setState({ promptResult: 'blocked' }));
  await page.getByRole('button', { name: t('alerts.permission.allow') }).click();
  await expect(page.getByText(t('alerts.permission.openSettings'))).toBeVisible();
  await captureSection('alerts-permission-blocked');
});

test('alert settings that are not saved', async ({ page, device, t, captureSection }) => {
  await device.signInAs('rider');
  await device.followSpots('torbole');
  await device.openApp('/settings');
  await page.route('**/follows/*', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('switch', { name: 'Torbole' }).click();
  await expect(page.getByText(t('errors.server'))).toBeVisible();
  await captureSection('alerts-not-saved');
});

test('alerts with a locked follow', async ({ page, device, server, t, captureSection }) => {
  await device.signInAs('pro');
  await device.followSpots('torbole', 'walchensee', 'silvaplana', 'vassiliki');
  await enableAlerts(device, await server.getSpot('torbole'));
  await enableAlerts(device, await server.getSpot('walchensee'), 'epic');
  await page.route(FOLLOWS_URL, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.follows.at(-1).isLocked = true;
    await route.fulfill({ response, json });
  });
  await device.openApp('/settings');
  await expect(page.getByText(t('alerts.locked'))).toBeVisible();
  await captureSection('alerts-locked');
});

test('alerts without follows', async ({ page, device, t, captureSection }) => {
  await page.route(FOLLOWS_URL, () => undefined);
  await device.openApp('/settings');
  await captureSection('alerts-loading');

  await page.route(FOLLOWS_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('alerts.loadFailed'))).toBeVisible();
  await captureSection('alerts-error');

  await page.unroute(FOLLOWS_URL);
  await page.reload();
  await expect(page.getByText(t('alerts.noFollows.title'))).toBeVisible();
  await captureSection('alerts-empty');
});

test('alert notifications', async ({ page, device, server, captureScreen }) => {
  await device.signInAs('rider');
  await enableAlerts(device, await setAfternoonWind(server));
  await device.openApp();
  // The app sends its language at launch.
  await page.waitForLoadState('networkidle');
  await server.runJob('store-alerts');
  await expect(page.getByRole('button', { name: /13:00–17:00/ }).last()).toBeVisible();
  await captureScreen('alerts-notifications');
});
