import type { Store } from '../../clients/receipts/receipt.ts';
import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';

interface PurchaseClaim {
  store: Store;
  purchaseId: string;
  userId: string;
  claimedAt: Date;
}

/** Returns the id of the user who then holds the claim. Concurrent inserts wait on its key. */
export async function insertClaimIfAbsent(
  transaction: Queryable,
  { store, purchaseId, userId, claimedAt }: PurchaseClaim,
): Promise<string | undefined> {
  await executeStatement(
    transaction,
    `INSERT INTO purchase_claims (store, purchase_hash, user_id, claimed_at)
     VALUES (?, SHA2(?, 256), ?, ?) ON DUPLICATE KEY UPDATE user_id = user_id`,
    [store, purchaseId, userId, claimedAt],
  );
  const claim = await selectRow<{ userId: string }>(
    transaction,
    'SELECT user_id AS userId FROM purchase_claims WHERE store = ? AND purchase_hash = SHA2(?, 256)',
    [store, purchaseId],
  );
  return claim?.userId;
}

export async function grantPro(queryable: Queryable, userId: string): Promise<void> {
  await executeStatement(queryable, 'UPDATE users SET is_pro = TRUE WHERE id = ?', [userId]);
}
