import { expect, test } from './support/fixtures';

test('check 1: after onboarding with location denied, Home is empty and Search works', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');

  await page.getByRole('button', { name: 'I understand' }).dblclick();
  await page.getByRole('radio', { name: 'Kitesurf' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Beaufort' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('heading', { name: 'Follow your first spot' })).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('mueritz');
  await expect(page.getByRole('button', { name: 'Müritz' }).first()).toBeVisible();
});

test('a launch with an unreachable server shows the cached spots and the offline banner', async ({
  page,
  server,
  device,
  t,
}) => {
  await device.followSpots('walchensee');
  await device.openApp();
  await expect(page.getByRole('button', { name: /^Walchensee\. / })).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(t('ui.offline'))).toBeVisible();
  await expect(page.getByRole('button', { name: /^Walchensee\. / })).toBeVisible();
});

test('the offline banner follows airplane mode', async ({ page, context, device, t }) => {
  await device.followSpots('walchensee');
  await device.openApp();
  await expect(page.getByRole('button', { name: /^Walchensee\. / })).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(t('ui.offline'))).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText(t('ui.offline'))).toBeHidden();
});
