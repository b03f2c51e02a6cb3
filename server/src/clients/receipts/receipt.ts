export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export interface AppleReceipt {
  store: 'apple';
  signedTransaction: string;
}

export interface GoogleReceipt {
  store: 'google';
  purchaseData: string;
  signature: string;
}

export type Receipt = AppleReceipt | GoogleReceipt;

/** What a receipt with a valid signature states. */
export interface SignedPurchase {
  /** Unique within the store, and the same in every receipt of one purchase. */
  purchaseId: string;
  appId: string;
  productIds: string[];
  state: 'purchased' | 'pending' | 'revoked';
}
