import { type KeyObject, verify } from 'node:crypto';

import { z } from 'zod';

import type { GoogleReceipt, SignedPurchase } from './receipt.ts';

/** The signed JSON numbers these differently from the Billing Library's `getPurchaseState()`. */
const STATES_BY_CODE = { 0: 'purchased', 1: 'revoked', 2: 'revoked', 4: 'pending' } as const;

const purchaseDataSchema = z.object({
  purchaseToken: z.string().min(1),
  packageName: z.string(),
  productId: z.string().optional(),
  productIds: z.array(z.string()).default([]),
  purchaseState: z.literal([0, 1, 2, 4]),
});

/** Verifies Google Play's signature offline. Throws the reason when the receipt is invalid. */
export function verifyGoogleReceipt(
  { purchaseData, signature }: GoogleReceipt,
  publicKey: KeyObject,
): SignedPurchase {
  if (!verify('RSA-SHA1', Buffer.from(purchaseData), publicKey, Buffer.from(signature, 'base64'))) {
    throw new Error('signature does not match purchaseData');
  }
  const purchase = purchaseDataSchema.parse(JSON.parse(purchaseData));
  return {
    purchaseId: purchase.purchaseToken,
    appId: purchase.packageName,
    productIds: purchase.productId ? [purchase.productId] : purchase.productIds,
    state: STATES_BY_CODE[purchase.purchaseState],
  };
}
