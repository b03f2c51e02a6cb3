import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/sign-in';

test('check 12: deleting my data signs me out and removes my check-in and follows', async ({
  page,
  device,
  server,
  t,
}) => {
  const spot = await server.getSpot('torbole');
  const getCheckInCount = async () =>
    (await server.sendRequest('GET', `/spots/${spot.id}/occupancy`)).checkInCount;
  const countWithoutUser = await getCheckInCount();
  await device.signInAs('rider');
  await device.followSpots('torbole');
  await device.sendRequest('PUT', '/me/check-in', { spotId: spot.id, sport: 'windsurf' });
  expect(await getCheckInCount()).toBe(countWithoutUser + 1);
  await device.openApp('/settings');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your data has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/onboarding');
  await expect(device.sendRequest('GET', '/me')).rejects.toThrow('401');
  expect(await getCheckInCount()).toBe(countWithoutUser);

  for (const name of ['I understand', 'Continue', 'Continue', 'Not now']) {
    await page.getByRole('button', { name }).click();
  }
  await page.goto('/sign-in');
  await completeSignIn({ page, server, t });
  await page.getByRole('textbox', { name: 'Display name' }).fill('Nina');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Follow your first spot')).toBeVisible();
});

test.describe('a second device that signs in to a new account', () => {
  test.beforeEach(async ({ page, device, secondDevice, server, t }) => {
    await device.followSpots('torbole');
    await device.openApp('/sign-in', { windUnit: 'bft' });
    await completeSignIn({ page, server, t }, 'jo@whitecap.test');
    await page.getByRole('textbox', { name: 'Display name' }).fill('Jo');
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page).toHaveURL('/');

    await secondDevice.openApp('/settings', { windUnit: 'kt' });
    await secondDevice.page.getByRole('button', { name: 'Sign in' }).first().click();
    await completeSignIn({ page: secondDevice.page, server, t }, 'jo@whitecap.test');
  });

  test("takes the first device's settings", async ({ secondDevice: { page } }) => {
    await expect(page.getByRole('radio', { name: 'Beaufort' })).toBeChecked();
  });

  test('shows the spots that the first device followed as a guest', async ({
    secondDevice: { page },
  }) => {
    await page.getByRole('tab', { name: 'My spots' }).click();

    await expect(page.getByRole('button', { name: /^Torbole\. / })).toBeVisible();
  });
});

test('a platform sign-in lasts across a restart', async ({ page, device }) => {
  await device.openApp('/sign-in');

  await page.getByRole('button', { name: 'Use test identity' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page).toHaveURL('/');
  await page.goto('/settings');

  await expect(page.getByText('identity@whitecap.test')).toBeVisible();
});
