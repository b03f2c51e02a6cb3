import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { completeSignIn, submitEmail } from '../support/sign-in';

const EMAIL = 'nina@whitecap.test';

function refuseRoute(page: Page, route: string, status: number, code: string) {
  return page.route(`**${route}`, (request) => request.fulfill({ status, json: { code } }));
}

test('sign-in, e-mail step', async ({ page, device, t, captureScreen }) => {
  async function captureWithText(name: string, text: string) {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(name);
  }

  await device.openApp('/sign-in?reason=chat');
  await captureWithText('sign-in-email', 'Use test identity');

  await submitEmail({ page, t }, 'nina@whitecap');
  await captureWithText('sign-in-email-invalid', t('account.email.invalid'));

  await refuseRoute(page, '/auth/code', 429, 'rate_limited');
  await submitEmail({ page, t }, EMAIL);
  await captureWithText('sign-in-rate-limited', t('account.errors.rateLimited'));

  await refuseRoute(page, '/auth/code', 503, 'mail_unavailable');
  await submitEmail({ page, t }, EMAIL);
  await captureWithText('sign-in-mail-error', t('account.errors.mail'));

  await page.route('**/auth/code', (request) => request.abort());
  await submitEmail({ page, t }, EMAIL);
  await captureWithText('sign-in-unreachable', t('errors.network'));

  await page.reload();
  await refuseRoute(page, '/auth/platform', 400, 'id_token_invalid');
  await page.getByText('Use test identity').click();
  await captureWithText('sign-in-platform-error', t('account.errors.platform'));

  await refuseRoute(page, '/auth/platform', 409, 'email_code_required');
  await page.getByText('Use test identity').click();
  await captureWithText('sign-in-link', t('account.intros.link.title'));

  await page.goto('/sign-in?reason=expired');
  await captureWithText('sign-in-expired', 'Use test identity');
});

test('sign-in, code and name steps', async ({ page, device, server, t, captureScreen }) => {
  const codeField = page.getByRole('textbox', { name: t('account.code.label') });
  const nameField = page.getByRole('textbox', { name: t('account.name.label') });
  await device.openApp('/sign-in?reason=chat');
  await submitEmail({ page, t }, EMAIL);
  await codeField.fill('4827');
  await captureScreen('sign-in-code');

  await refuseRoute(page, '/auth/verify', 400, 'code_incorrect');
  await codeField.fill('482719');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-code-refused');

  await page.unroute('**/auth/verify');
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await completeSignIn({ page, server, t }, EMAIL);
  await nameField.fill('Nina');
  await captureScreen('sign-in-name');

  await nameField.fill(EMAIL);
  await nameField.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-name-invalid');
});

test('account section', async ({ page, device, t, captureScreen }) => {
  await device.signInAs('pro');
  await device.openApp('/settings');
  await expect(page.getByText('pro@whitecap.test')).toBeVisible();
  await captureScreen('account', { isFullLength: true });

  await page.getByRole('button', { name: t('account.name.change') }).click();
  await captureScreen('account-name');

  await page.getByRole('button', { name: t('common.actions.cancel') }).click();
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await captureScreen('account-deletion');
});

test('deletion as a guest', async ({ page, device, t, captureScreen }) => {
  await device.openApp('/settings');
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await captureScreen('account-deletion-guest');

  await page.route('**/me', (request) => request.abort());
  await page.getByRole('button', { name: t('account.deletion.confirm') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('account-deletion-error');
});
