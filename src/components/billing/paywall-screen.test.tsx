import { fireEvent, screen } from '@testing-library/react-native';

import { unavailableProBilling } from '@/services/billing/pro-billing';

import { STUB_USERS } from '../../../dev/stub-server/core';
import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { createFakeProBilling, TEST_RECEIPT_PREFIX } from '../../../test/fake-pro-billing';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp, setDeviceOnline } from '../../../test/render-app';
import { completeSignIn } from '../../../test/sign-in';

const { torbole, walchensee, vassiliki, stPeterOrding } = STUB_SPOTS;

/** Opens the paywall as a refused fourth follow of St. Peter-Ording does. */
async function renderPaywall({ login, ...storeState } = {}) {
  const proBilling = createFakeProBilling(storeState);
  const app = await installApp({ login, services: { proBilling } });
  for (const { id } of [torbole, walchensee, vassiliki]) app.state.follows.set(id, null);
  await app.launchApp(`/paywall?spotId=${stPeterOrding.id}`);
  await screen.findByText('€24.99 once');
  return { ...app, proBilling };
}

describe('Paywall', () => {
  it("continues a guest's purchase after sign-in and completes the follow", async () => {
    const { state } = await renderPaywall();

    await pressButton('Get Pro');
    await completeSignIn();

    expect(await screen.findByText('You now follow St. Peter-Ording.')).toBeOnTheScreen();
    expect(state.follows.has(stPeterOrding.id)).toBe(true);
  });

  it('buys nothing when the guest signs in to an account that has Pro', async () => {
    const { proBilling } = await renderPaywall();

    await pressButton('Get Pro');
    await completeSignIn(STUB_USERS.pro.email);

    expect(await screen.findByText(/This account already has Pro/)).toBeOnTheScreen();
    expect(proBilling.state.paymentDialogCount).toBe(0);
  });

  it('opens one payment dialog for a double tap', async () => {
    const { proBilling } = await renderPaywall({ login: 'rider' });
    const button = screen.getByRole('button', { name: 'Get Pro' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('You now follow St. Peter-Ording.');
    expect(proBilling.state.paymentDialogCount).toBe(1);
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['failure', 'The store reported a problem'],
  ])('keeps the offer after the payment result %s', async (paymentResult, expectedText) => {
    await renderPaywall({ login: 'rider', paymentResult });

    await pressButton('Get Pro');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Pro' })).toBeEnabled();
  });

  it('offers no second purchase while a payment is pending', async () => {
    await renderPaywall({ login: 'rider', paymentResult: 'pending' });

    await pressButton('Get Pro');

    expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Pro' })).not.toBeOnTheScreen();
  });

  it('recovers an interrupted verification by restore', async () => {
    const { state, proBilling } = await renderPaywall({ login: 'rider' });
    const { purchase } = proBilling;
    proBilling.purchase = () => {
      state.switches.refusalStatus = 503;
      return purchase();
    };
    await pressButton('Get Pro');
    await screen.findByText('Almost there');
    state.switches.refusalStatus = null;

    await pressButton('Restore purchase');

    expect(await screen.findByText('You now follow St. Peter-Ording.')).toBeOnTheScreen();
    expect(proBilling.state).toMatchObject({ paymentDialogCount: 1, isTransactionFinished: true });
  });

  it('recovers a purchase by itself when the connection returns', async () => {
    await renderPaywall({ login: 'rider', purchaseId: '1' });
    setDeviceOnline(false);
    await pressButton('Restore purchase');
    await screen.findByText('Almost there');

    setDeviceOnline(true);

    expect(await screen.findByText('You now follow St. Peter-Ording.')).toBeOnTheScreen();
  });

  it('leads to the account that has claimed the purchase', async () => {
    const { state } = await renderPaywall({ login: 'rider', purchaseId: '1' });
    state.purchaseClaims.set(`${TEST_RECEIPT_PREFIX}1`, STUB_USERS.pro.id);
    await pressButton('Restore purchase');

    await pressButton('Switch account');
    await completeSignIn(STUB_USERS.pro.email);

    expect(await screen.findByText('You now follow St. Peter-Ording.')).toBeOnTheScreen();
  });

  it('says that purchases are unavailable in a build without a store adapter', async () => {
    await renderApp({ route: '/paywall', services: { proBilling: unavailableProBilling } });

    expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Pro' })).not.toBeOnTheScreen();
  });
});
