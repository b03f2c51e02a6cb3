import { verifyAppleReceipt } from './apple-receipt.ts';
import { verifyGoogleReceipt } from './google-receipt.ts';
import type { ReceiptConfig } from './receipt-config.ts';
import type { Receipt, SignedPurchase, Store } from './receipt.ts';

export type VerifiedPurchase = Pick<SignedPurchase, 'purchaseId' | 'state'>;

export interface ReceiptClient {
  isStoreConfigured: (store: Store) => boolean;
  /** Makes no request, so a rejection always means that `receipt` is not a valid one for Pro. */
  verifyReceipt: (receipt: Receipt) => Promise<VerifiedPurchase>;
}

export function createReceiptClient({
  STORE_APP_ID: expectedAppId,
  PRO_PRODUCT_ID: expectedProductId,
  APPLE_ROOT_CERTIFICATE_FILE: rootCertificate,
  APPLE_ACCEPT_SANDBOX: isSandboxAccepted,
  GOOGLE_PLAY_PUBLIC_KEY: googlePublicKey,
}: ReceiptConfig): ReceiptClient {
  async function verifySignature(receipt: Receipt): Promise<SignedPurchase> {
    if (receipt.store === 'apple' && rootCertificate) {
      return await verifyAppleReceipt(receipt, { rootCertificate, isSandboxAccepted });
    }
    if (receipt.store === 'google' && googlePublicKey) {
      return verifyGoogleReceipt(receipt, googlePublicKey);
    }
    throw new Error(`No key is configured for store=${receipt.store}`);
  }

  return {
    isStoreConfigured: (store) => Boolean(store === 'apple' ? rootCertificate : googlePublicKey),
    async verifyReceipt(receipt) {
      const { purchaseId, appId, productIds, state } = await verifySignature(receipt);
      if (appId !== expectedAppId) throw new Error(`Expected appId=${expectedAppId}, got ${appId}`);
      if (!productIds.includes(expectedProductId)) {
        throw new Error(`Expected productId=${expectedProductId}, got ${productIds.join(', ')}`);
      }
      return { purchaseId, state };
    },
  };
}
