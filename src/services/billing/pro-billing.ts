import type { ApiSchemas } from '../api/api-client';

export type BillingStatus =
  | {
      isAvailable: true;
      store: ApiSchemas['Store'];
      /** As the store formats it, with its currency. */
      price: string;
    }
  | { isAvailable: false };

export interface StorePurchase {
  status: 'purchased';
  receipt: ApiSchemas['Receipt'];
  /** Finishes or acknowledges. Called only after the server has accepted `receipt`, maybe twice. */
  finishTransaction: () => Promise<void>;
}

export type StoreResult =
  StorePurchase | { status: 'cancelled' | 'pending' | 'nothingToRestore' | 'unavailable' };

/** The app store that sells Pro as a one-time product. Each method rejects when the store fails. */
export interface ProBilling {
  getStatus: () => Promise<BillingStatus>;
  /** Shows the payment dialog. Resolves with the earlier purchase when Pro is already owned. */
  purchase: () => Promise<StoreResult>;
  /** Reads the store account's purchase. It shows no dialog, because it also runs at launch. */
  restore: () => Promise<StoreResult>;
}

/** For a build without a store adapter. */
export const unavailableProBilling: ProBilling = {
  getStatus: () => Promise.resolve({ isAvailable: false }),
  purchase: () => Promise.resolve({ status: 'unavailable' }),
  restore: () => Promise.resolve({ status: 'unavailable' }),
};
