import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/sign-in';

test('check 4: an added catalogue spot is estimating and gets a forecast', async ({
  page,
  server,
  device,
  t,
}) => {
  await device.openApp('/search');
  await page.getByRole('searchbox').fill('brenzone');
  await page.getByRole('button', { name: 'Brenzone, Lake Garda, Italy, Catalogue' }).click();

  await page.getByRole('button', { name: 'Add spot' }).click();
  await completeSignIn({ page, server, t });

  await expect(page.getByRole('heading', { name: 'Brenzone', exact: true })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Estimating' })).toBeVisible();
  await expect(page.getByRole('slider')).toBeVisible();
});

test('a dragged map offers a search of the visible area', async ({ page, device }) => {
  await device.openApp('/search');
  await page.getByRole('searchbox').fill('malcesine veneto verona');
  await expect(page.getByTestId(/^map-marker-/)).toHaveCount(1);
  const map = page.getByTestId('preview-map');

  await map.dragTo(map, {
    sourcePosition: { x: 60, y: 20 },
    targetPosition: { x: 60, y: 180 },
    steps: 20,
  });
  await page.getByRole('button', { name: 'Search this area' }).click();

  await expect(page.getByRole('button', { name: /^Torbole/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Malcesine/ })).toBeHidden();
});
