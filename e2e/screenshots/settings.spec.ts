import { expect, test } from '../support/fixtures';

test('settings', async ({ page, device, t, captureScreen }) => {
  await device.openApp('/settings', { bodyWeightKg: 72.5 });
  await expect(page.getByRole('heading', { name: t('settings.title') })).toBeVisible();
  await captureScreen('settings', { isFullLength: true });

  await page.getByRole('button', { name: t('settings.bodyWeight.title') }).click();
  await page.getByRole('textbox').fill('750');
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-body-weight-error');
});

test('legal pages', async ({ page, device, t, captureScreen }) => {
  await device.openApp('/settings');

  for (const legalPage of ['safety', 'privacy', 'terms', 'credits'] as const) {
    const name = t(`legal.${legalPage}.title`);
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(`legal-${legalPage}`, { isFullLength: true });
    await page.getByRole('button', { name: t('common.actions.back') }).click();
  }
});
