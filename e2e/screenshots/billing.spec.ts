import { TEST_RECEIPT_PREFIX } from '../../test/fake-pro-billing';
import { followFourthSpot } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { completeSignIn } from '../support/sign-in';

const PURCHASES_URL = '**/me/purchases';

function presetStore(page, state) {
  return page.addInitScript((initialState) => {
    globalThis.whitecapFakeStore = initialState;
  }, state);
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('paywall and purchase', async ({ page, device, server, t, captureScreen }) => {
  await device.signInAs('rider');
  await followFourthSpot({ device, server, t });
  await expect(page.getByText('€24.99')).toBeVisible();
  await captureScreen('paywall');

  await clickButton(page, t('billing.restore'));
  await expect(page.getByText(t('billing.problems.nothingToRestore.title'))).toBeVisible();
  await captureScreen('paywall-nothing-to-restore');

  await page.route(
    PURCHASES_URL,
    async (route) => {
      await captureScreen('paywall-verifying');
      await route.fulfill({ status: 503 });
    },
    { times: 1 },
  );
  await clickButton(page, t('billing.offer.action'));
  await page.getByText(t('billing.problems.unverified.title')).waitFor();
  await captureScreen('paywall-unverified');

  await page.route('**/follows/*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await clickButton(page, t('billing.restore'));
  await expect(page.getByText(t('errors.server'))).toBeVisible();
  await captureScreen('paywall-follow-failed');

  await clickButton(page, t('common.actions.retry'));
  await expect(
    page.getByText(t('billing.active.followed', { name: 'St. Peter-Ording' })),
  ).toBeVisible();
  await captureScreen('paywall-purchased');
});

for (const { name, problem = name, paymentResult = 'success', code } of [
  { name: 'cancelled', paymentResult: 'cancel' },
  { name: 'failed', problem: 'storeFailed', paymentResult: 'failure' },
  { name: 'pending', paymentResult: 'pending' },
  { name: 'revoked', code: 'purchase_revoked' },
  { name: 'invalid', code: 'receipt_invalid' },
]) {
  test(`${name} purchase`, async ({ page, device, t, captureScreen }) => {
    await presetStore(page, { paymentResult });
    await page.route(PURCHASES_URL, (route) => route.fulfill({ status: 422, json: { code } }));
    await device.signInAs('rider');
    await device.openApp('/paywall');
    await clickButton(page, t('billing.offer.action'));
    await expect(page.getByText(t(`billing.problems.${problem}.title`))).toBeVisible();
    await captureScreen(`paywall-${name}`);
  });
}

test('claimed purchase', async ({ page, device, t, captureScreen }) => {
  await device.signInAs('pro');
  await device.sendRequest('POST', '/me/purchases', {
    store: 'apple',
    signedTransaction: `${TEST_RECEIPT_PREFIX}1`,
  });
  await presetStore(page, { purchaseId: '1' });
  await device.signInAs('rider');
  await device.openApp('/paywall');
  await clickButton(page, t('billing.restore'));
  await expect(page.getByText(t('billing.problems.claimed.title'))).toBeVisible();
  await captureScreen('paywall-claimed');
});

test('sign-in to an account with Pro', async ({ page, device, server, t, captureScreen }) => {
  await device.openApp('/paywall');
  await clickButton(page, t('billing.offer.action'));
  await completeSignIn({ page, server, t }, 'pro@whitecap.test');
  await expect(page.getByText(t('billing.active.alreadyPro'))).toBeVisible();
  await captureScreen('paywall-already-pro');
});

test('paywall without a price', async ({ page, device, t, captureScreen }) => {
  await page.route('**/billing/stores', () => undefined);
  await device.openApp('/paywall', { sport: 'wingfoil' });
  await expect(page.getByText(t('billing.offer.priceLoading'))).toBeVisible();
  await captureScreen('paywall-loading');

  await page.route('**/billing/stores', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('billing.offer.priceFailed'))).toBeVisible();
  await captureScreen('paywall-offline');

  await presetStore(page, { isAvailable: false });
  await page.reload();
  await expect(page.getByText(t('billing.problems.unavailable.title'))).toBeVisible();
  await captureScreen('paywall-unavailable');
});

test('plan in settings', async ({ page, device, t, captureScreen }) => {
  await device.signInAs('rider');
  await device.followSpots('torbole', 'walchensee', 'silvaplana');
  await device.openApp('/settings');
  await expect(
    page.getByText(t('billing.plan.freeUsage', { followCount: 3, followLimit: 3 })),
  ).toBeVisible();
  await captureScreen('plan-free', { isFullLength: true });

  await clickButton(page, t('billing.restore'));
  await expect(page.getByText(t('billing.problems.nothingToRestore.message'))).toBeVisible();
  await captureScreen('plan-nothing-to-restore');

  await presetStore(page, { purchaseId: '1' });
  await page.reload();
  await clickButton(page, t('billing.restore'));
  await expect(page.getByText(t('billing.restored'))).toBeVisible();
  await captureScreen('plan-restored');
});

test('ads', async ({ page, device, server, t, captureScreen }) => {
  await device.followSpots('torbole', 'walchensee', 'silvaplana');
  await device.openApp();
  await expect(page.getByText(t('billing.ad.proPromotion'))).toBeVisible();
  await captureScreen('ad-home', { isFullLength: true });

  const ad = {
    kind: 'sponsored',
    id: 1,
    text: 'Board hire and lessons on the north shore, every day from 8:00',
    url: 'https://example.com/',
  };
  await page.route('**/ads/current?*', (route) => route.fulfill({ json: { ad } }));
  await page.goto(`/spot/${(await server.getSpot('torbole')).id}`);
  await page.getByRole('link', { name: ad.text }).evaluate((element) => element.scrollIntoView());
  await captureScreen('ad-forecast');
});
