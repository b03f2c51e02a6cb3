import type { ReceiptClient } from '../src/clients/receipts/receipt-client.ts';

/** The app's fake store sends this prefix, followed by a purchase id, as its signed transaction. */
export const TEST_RECEIPT_PREFIX = 'test-receipt:';

export const testReceiptClient: ReceiptClient = {
  isStoreConfigured: (store) => store === 'apple',
  verifyReceipt(receipt) {
    if (receipt.store !== 'apple' || !receipt.signedTransaction.startsWith(TEST_RECEIPT_PREFIX)) {
      return Promise.reject(new Error(`signedTransaction must start with ${TEST_RECEIPT_PREFIX}`));
    }
    return Promise.resolve({ purchaseId: receipt.signedTransaction, state: 'purchased' });
  },
};
