import type { ApiSchemas } from '@/services/api/api-client';

import { TEST_RECEIPT_PREFIX } from '../../test/fake-pro-billing';
import { type CoreState, findUser, requireUser, StubError } from './core';
import type { FeatureStub } from './handlers';

export interface BillingState {
  /** The id of the user who claimed each signed transaction. */
  readonly purchaseClaims: Map<string, string>;
  /** The first one is served. */
  readonly sponsoredAds: ApiSchemas['SponsoredAd'][];
}

export function createBillingStub(core: CoreState): FeatureStub<BillingState> {
  const state: BillingState = { purchaseClaims: new Map(), sponsoredAds: [] };

  return {
    state,
    handlers: {
      listStores: () => ({ stores: ['apple'] }),
      claimPurchase(request) {
        const user = requireUser(core, request);
        const { body } = request;
        if (body.store !== 'apple' || !body.signedTransaction.startsWith(TEST_RECEIPT_PREFIX)) {
          throw new StubError(422, 'receipt_invalid');
        }
        const owner = core.users.find(
          ({ id }) => id === state.purchaseClaims.get(body.signedTransaction),
        );
        if (owner && owner !== user) throw new StubError(409, 'purchase_claimed');
        state.purchaseClaims.set(body.signedTransaction, user.id);
        return Object.assign(user, { isPro: true });
      },
      getCurrentAd(request) {
        if (findUser(core, request)?.isPro) return { ad: null };
        return { ad: state.sponsoredAds[0] ?? { kind: 'pro_promotion' } };
      },
    },
  };
}
