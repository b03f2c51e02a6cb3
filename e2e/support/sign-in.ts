import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestServer } from './test-server';

interface SignInFixtures {
  page: Page;
  server: TestServer;
  t: TFunction;
}

export async function submitEmail({ page, t }: Omit<SignInFixtures, 'server'>, email: string) {
  await page.getByRole('textbox', { name: t('account.email.label') }).fill(email);
  await page.getByRole('button', { name: t('account.email.submit') }).click();
}

/** Signs in on the open Sign-in screen with the mailed code. A new account then needs a name. */
export async function completeSignIn(
  { page, server, t }: SignInFixtures,
  email = 'rider@whitecap.test',
) {
  await submitEmail({ page, t }, email);
  const codeField = page.getByRole('textbox', { name: t('account.code.label') });
  await codeField.waitFor();
  const { code } = await server.sendRequest('GET', `/dev/sign-in-codes/${email}`);
  await codeField.fill(code);
}
