import createClient from 'openapi-fetch';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeProBilling } from '../../../test/fake-pro-billing';
import { restorePersistedStores } from '../storage/persisted-store';
import { unavailableProBilling } from './pro-billing';
import { fetchBillingStatus, purchasePro, recoverPurchase, restorePro } from './pro-purchase';

/** `server.refusal` is the problem with which the server answers a receipt. */
function createServices(storeState = {}, serverState = {}) {
  const server = {
    isPro: false,
    stores: ['apple'],
    refusal: null,
    isReachable: true,
    ...serverState,
  };
  async function handleRequest({ method }) {
    if (!server.isReachable) throw new TypeError('Network request failed');
    if (method === 'POST' && server.refusal) return Response.json(server.refusal, server.refusal);
    if (method === 'POST') server.isPro = true;
    return Response.json({ isPro: server.isPro, stores: server.stores });
  }
  const api = createClient({ baseUrl: 'http://api.test', fetch: handleRequest });
  return { server, api, proBilling: createFakeProBilling(storeState) };
}

const OUTAGE = { status: 503, code: 'service_unavailable' };

beforeEach(() => restorePersistedStores());

describe('fetchBillingStatus', () => {
  it("returns the store's price", async () => {
    expect(await fetchBillingStatus(createServices())).toMatchObject({
      isAvailable: true,
      price: '€24.99',
    });
  });

  it("is unavailable when the server cannot verify the store's receipts", async () => {
    const services = createServices({}, { stores: ['google'] });

    expect(await fetchBillingStatus(services)).toEqual({ isAvailable: false });
  });

  it('is unavailable without a store adapter', async () => {
    const services = { ...createServices(), proBilling: unavailableProBilling };

    expect(await fetchBillingStatus(services)).toEqual({ isAvailable: false });
  });
});

describe('purchasePro', () => {
  it.each([
    ['success', 'unlocked'],
    ['cancel', 'cancelled'],
    ['failure', 'storeFailed'],
    ['pending', 'pending'],
  ])('reports the payment result %s as %s', async (paymentResult, expectedOutcome) => {
    expect(await purchasePro(createServices({ paymentResult }), 'user-1')).toBe(expectedOutcome);
  });

  it('finishes the transaction that the server has accepted', async () => {
    const services = createServices();

    await purchasePro(services, 'user-1');

    expect(services.proBilling.state.isTransactionFinished).toBe(true);
  });

  it.each([
    [409, 'purchase_claimed', 'claimed'],
    [422, 'purchase_pending', 'pending'],
    [422, 'purchase_revoked', 'revoked'],
    [422, 'receipt_invalid', 'invalid'],
    [403, 'store_not_configured', 'unverified'],
    [429, 'rate_limited', 'unverified'],
    [503, 'service_unavailable', 'unverified'],
  ])('reports %i %s as %s without finishing', async (status, code, expectedOutcome) => {
    const services = createServices({}, { refusal: { status, code } });

    expect(await purchasePro(services, 'user-1')).toBe(expectedOutcome);
    expect(services.proBilling.state.isTransactionFinished).toBe(false);
  });

  it('opens no payment dialog for an account that has Pro', async () => {
    const services = createServices({}, { isPro: true });

    expect(await purchasePro(services, 'user-1')).toBe('alreadyPro');
    expect(services.proBilling.state.paymentDialogCount).toBe(0);
  });

  it('opens no payment dialog while the server is unreachable', async () => {
    const services = createServices({}, { isReachable: false });

    await expect(purchasePro(services, 'user-1')).rejects.toMatchObject({ code: 'network_error' });
    expect(services.proBilling.state.paymentDialogCount).toBe(0);
  });
});

describe('restorePro', () => {
  it.each([
    [{ purchaseId: '1' }, 'unlocked'],
    [{ purchaseId: null }, 'nothingToRestore'],
    [{ isAvailable: false }, 'unavailable'],
  ])('reports the store state %j as %s', async (storeState, expectedOutcome) => {
    expect(await restorePro(createServices(storeState), 'user-1')).toBe(expectedOutcome);
  });
});

describe('recoverPurchase', () => {
  it('completes an interrupted verification after a restart', async () => {
    const services = createServices({}, { refusal: OUTAGE });
    await purchasePro(services, 'user-1');
    services.server.refusal = null;
    await restorePersistedStores();

    expect(await recoverPurchase(services, 'user-1')).toBe('unlocked');
  });

  it('completes a pending payment once it is paid', async () => {
    const services = createServices({ paymentResult: 'pending' });
    await purchasePro(services, 'user-1');
    services.proBilling.state.purchaseId = '1';

    expect(await recoverPurchase(services, 'user-1')).toBe('unlocked');
  });

  it('retries a transaction that the store failed to finish', async () => {
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    const services = createServices({ purchaseId: '1' });
    vi.spyOn(services.proBilling, 'purchase').mockResolvedValue({
      ...(await services.proBilling.restore()),
      finishTransaction: () => Promise.reject(new Error('Store disconnected')),
    });
    expect(await purchasePro(services, 'user-1')).toBe('unlocked');

    await recoverPurchase(services, 'user-1');

    expect(services.proBilling.state.isTransactionFinished).toBe(true);
  });

  it("does not give one user's unfinished purchase to another", async () => {
    const services = createServices({}, { refusal: OUTAGE });
    await purchasePro(services, 'user-1');
    services.server.refusal = null;

    expect(await recoverPurchase(services, 'user-2')).toBeNull();
  });

  it('does nothing after a finished purchase', async () => {
    const services = createServices();
    await purchasePro(services, 'user-1');

    expect(await recoverPurchase(services, 'user-1')).toBeNull();
  });
});
