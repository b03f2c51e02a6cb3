import { followFourthSpot } from './support/billing';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/sign-in';

async function listFollowedSlugs(device) {
  const { follows } = await device.sendRequest('GET', '/follows?sport=windsurf');
  return follows.map(({ spot }) => spot.slug);
}

test('check 3: a fourth follow opens the paywall and is not saved', async ({
  page,
  device,
  server,
  t,
}) => {
  await device.signInAs('rider');

  await followFourthSpot({ device, server, t });

  await expect(
    page.getByText('Your 3 free spots are taken. Go Pro to add St. Peter-Ording'),
  ).toBeVisible();
  expect(await listFollowedSlugs(device)).toEqual(['torbole', 'walchensee', 'silvaplana']);
});

test('a purchase completes the fourth follow and removes the ads', async ({
  page,
  device,
  server,
  t,
}) => {
  await followFourthSpot({ device, server, t });

  await page.getByRole('button', { name: 'Get Pro' }).click();
  await completeSignIn({ page, server, t });
  await expect(page.getByText('You now follow St. Peter-Ording.')).toBeVisible();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Unfollow St. Peter-Ording' })).toBeVisible();
  await expect(page.getByText(t('forecast.credits.disclaimerTitle'))).toBeVisible();
  await expect(page.getByText('Remove ads')).toHaveCount(0);
  await device.signInAs('rider');
  expect(await listFollowedSlugs(device)).toHaveLength(4);
});
