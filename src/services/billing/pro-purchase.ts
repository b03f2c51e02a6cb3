import { z } from 'zod';

import { unwrapResponse, type ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';
import { createPersistedStore } from '../storage/persisted-store';
import type { BillingStatus, ProBilling, StorePurchase, StoreResult } from './pro-billing';

export type PurchaseProblem =
  | Exclude<StoreResult['status'], 'purchased'>
  | 'storeFailed'
  | 'unverified'
  | 'claimed'
  | 'revoked'
  | 'invalid';

export type PurchaseOutcome = 'unlocked' | 'alreadyPro' | PurchaseProblem;

export interface PurchaseServices {
  api: ApiClient;
  proBilling: ProBilling;
}

const PROBLEMS_BY_ERROR_CODE: Record<string, PurchaseProblem> = {
  purchase_claimed: 'claimed',
  purchase_pending: 'pending',
  purchase_revoked: 'revoked',
  receipt_invalid: 'invalid',
};

/** After these outcomes the store may hold a payment that has not unlocked Pro. */
const RECOVERABLE_OUTCOMES: PurchaseOutcome[] = ['pending', 'storeFailed', 'unverified'];

/** The id of the user whose transaction is not finished. Google refunds it after three days. */
export const unfinishedPurchaseStore = createPersistedStore({
  name: 'unfinished-purchase',
  schema: z.string().nullable(),
  getDefaultState: () => null,
});

export function isPurchaseProblem(outcome: PurchaseOutcome | null): outcome is PurchaseProblem {
  return outcome !== null && outcome !== 'unlocked' && outcome !== 'alreadyPro';
}

/** Pro is not offered through a store whose receipts the server would refuse. */
export async function fetchBillingStatus({
  api,
  proBilling,
}: PurchaseServices): Promise<BillingStatus> {
  const status = await proBilling.getStatus();
  if (!status.isAvailable) return status;
  const { stores } = await unwrapResponse(api.GET('/billing/stores'));
  return stores.includes(status.store) ? status : { isAvailable: false };
}

async function submitReceipt(api: ApiClient, { receipt }: StorePurchase): Promise<PurchaseOutcome> {
  try {
    await unwrapResponse(api.POST('/me/purchases', { body: receipt }));
    return 'unlocked';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return PROBLEMS_BY_ERROR_CODE[error.code] ?? 'unverified';
  }
}

async function runStoreRequest(
  api: ApiClient,
  userId: string,
  requestResult: () => Promise<StoreResult>,
): Promise<PurchaseOutcome> {
  await unfinishedPurchaseStore.saveState(userId);
  const result = await requestResult().catch(() => ({ status: 'storeFailed' }) as const);
  const outcome = result.status === 'purchased' ? await submitReceipt(api, result) : result.status;
  if (RECOVERABLE_OUTCOMES.includes(outcome)) return outcome;

  try {
    if (result.status === 'purchased' && outcome === 'unlocked') await result.finishTransaction();
    await unfinishedPurchaseStore.saveState(null);
  } catch (error) {
    console.warn('Could not finish the transaction; recoverPurchase retries it', error);
  }
  return outcome;
}

/** Reads the profile first, so nobody pays twice or while the server is unreachable. */
export async function purchasePro(
  { api, proBilling }: PurchaseServices,
  userId: string,
): Promise<PurchaseOutcome> {
  const { isPro } = await unwrapResponse(api.GET('/me'));
  return isPro ? 'alreadyPro' : runStoreRequest(api, userId, proBilling.purchase);
}

export function restorePro(
  { api, proBilling }: PurchaseServices,
  userId: string,
): Promise<PurchaseOutcome> {
  return runStoreRequest(api, userId, proBilling.restore);
}

/** Resolves with `null` unless `userId` has an unfinished purchase on this device. */
export async function recoverPurchase(
  services: PurchaseServices,
  userId: string,
): Promise<PurchaseOutcome | null> {
  return unfinishedPurchaseStore.getState() === userId ? await restorePro(services, userId) : null;
}
