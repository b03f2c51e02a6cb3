import type { Receipt } from '../../clients/receipts/receipt.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import { lockUser } from '../users/queries.ts';
import type { UserProfile } from '../users/schemas.ts';
import { grantPro, insertClaimIfAbsent } from './queries.ts';

/** Returns the store's id of the purchase, or throws unless `receipt` proves that Pro is paid. */
async function requirePaidPurchase(
  { receipts, logger }: Dependencies,
  receipt: Receipt,
): Promise<string> {
  const { store } = receipt;
  if (!receipts.isStoreConfigured(store)) {
    throw new ProblemError(403, 'store_not_configured', `No key is configured for store=${store}`);
  }
  const { purchaseId, state } = await receipts.verifyReceipt(receipt).catch((error: unknown) => {
    logger.warn({ store, reason: String(error) }, 'Receipt refused');
    throw new ProblemError(
      422,
      'receipt_invalid',
      `The receipt is not one that store=${store} signed for Pro`,
    );
  });
  if (state !== 'purchased') {
    throw new ProblemError(422, `purchase_${state}`, `The purchase has state=${state}`);
  }
  return purchaseId;
}

/** Unlocks Pro for the first user who presents a purchase. That user may present it again. */
export async function claimPurchase(
  dependencies: Dependencies,
  userId: string,
  receipt: Receipt,
): Promise<UserProfile> {
  const { database, clock } = dependencies;
  const purchaseId = await requirePaidPurchase(dependencies, receipt);
  const claim = { store: receipt.store, purchaseId, userId, claimedAt: clock.getTime() };

  return runInTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const ownerId = await insertClaimIfAbsent(transaction, claim);
    if (ownerId !== userId) {
      throw new ProblemError(409, 'purchase_claimed', 'Another user has claimed the purchase');
    }
    await grantPro(transaction, userId);
    return { ...user, isPro: true };
  });
}
