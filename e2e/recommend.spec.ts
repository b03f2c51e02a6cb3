import { expect, test } from './support/fixtures';

const STEADY_WIND = { windKt: 23, gustKt: 26 };

test('with location denied, a map area leads to the forecast of a result', async ({
  page,
  device,
}) => {
  await device.openApp('/recommend');
  await page.getByText('Use my location').click();
  await expect(page.getByText('Location access is off')).toBeVisible();

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Search this area' }).click();
  await page.getByRole('radio', { name: 'Saturday' }).click();
  await page.getByRole('button', { name: /^1\. / }).click();

  await expect(page.getByRole('heading', { name: 'Wind on Saturday' })).toBeVisible();
});

test('an edited tide range lowers the rank of a spot', async ({ page, server, device }) => {
  await server.setWeather('st-peter-ording', STEADY_WIND);
  await device.signInAs('rider');
  await device.openApp('/recommend');
  await page.getByRole('button', { name: 'Search around a spot' }).click();
  await page.getByRole('searchbox').fill('st peter ording');
  await page.getByRole('button', { name: /^St. Peter-Ording/ }).click();

  await page.getByRole('button', { name: /^1\. St. Peter-Ording/ }).click();
  await page.getByRole('tab', { name: 'Info' }).click();
  await page.getByRole('button', { name: /: Usable tide$/ }).click();
  await page.getByLabel('Lowest usable level').fill('5,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Usable above 5.5 m', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const row = page.getByRole('button', { name: /St. Peter-Ording.*tide doesn’t fit/ });
  await expect(row).toBeVisible();
  await expect(row).not.toHaveAccessibleName(/^1\. /);
});
