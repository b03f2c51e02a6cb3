import type { ProBilling, StoreResult } from '@/services/billing/pro-billing';

/** The server's dev entry and the stub server accept a signed transaction with this prefix. */
export const TEST_RECEIPT_PREFIX = 'test-receipt:';

export interface FakeStoreState {
  isAvailable: boolean;
  /** How the payment dialog ends. */
  paymentResult: 'success' | 'cancel' | 'failure' | 'pending';
  /** The purchase that the store account owns. */
  purchaseId: string | null;
  isPaymentPending: boolean;
  paymentDialogCount: number;
  isTransactionFinished: boolean;
}

interface FakeProBilling extends ProBilling {
  /** Tests read and change its members in place. */
  state: FakeStoreState;
}

export function createFakeProBilling(initialState?: Partial<FakeStoreState>): FakeProBilling {
  const state: FakeStoreState = {
    isAvailable: true,
    paymentResult: 'success',
    purchaseId: null,
    isPaymentPending: false,
    paymentDialogCount: 0,
    isTransactionFinished: false,
    ...initialState,
  };

  function finishTransaction(): Promise<void> {
    state.isTransactionFinished = true;
    return Promise.resolve();
  }

  function readPurchase(): StoreResult {
    if (!state.isAvailable) return { status: 'unavailable' };
    if (state.purchaseId === null) {
      return { status: state.isPaymentPending ? 'pending' : 'nothingToRestore' };
    }
    const signedTransaction = TEST_RECEIPT_PREFIX + state.purchaseId;
    return {
      status: 'purchased',
      receipt: { store: 'apple', signedTransaction },
      finishTransaction,
    };
  }

  return {
    state,
    getStatus: () =>
      Promise.resolve({ isAvailable: state.isAvailable, store: 'apple', price: '€24.99' }),
    purchase() {
      state.paymentDialogCount += 1;
      if (state.paymentResult === 'failure') return Promise.reject(new Error('Payment declined'));
      if (state.paymentResult === 'cancel') return Promise.resolve({ status: 'cancelled' });
      if (state.paymentResult === 'pending') state.isPaymentPending = true;
      else state.purchaseId ??= Math.random().toString().slice(2);
      return Promise.resolve(readPurchase());
    },
    restore: () => Promise.resolve(readPurchase()),
  };
}
