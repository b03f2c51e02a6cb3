import { expect, test } from '../support/fixtures';

test('onboarding', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: t('onboarding.welcome.title') })).toBeVisible();
  await captureScreen('onboarding-1-disclaimer');

  await page.getByRole('button', { name: t('onboarding.welcome.accept') }).click();
  await expect(page.getByRole('heading', { name: t('onboarding.sport.title') })).toBeVisible();
  await captureScreen('onboarding-2-sport');

  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await expect(page.getByRole('heading', { name: t('onboarding.units.title') })).toBeVisible();
  await captureScreen('onboarding-3-units');

  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await expect(page.getByRole('heading', { name: t('onboarding.location.title') })).toBeVisible();
  await captureScreen('onboarding-4-location');
});
