import { STORES } from '../../clients/receipts/receipt.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { userProfileSchema } from '../users/schemas.ts';
import { receiptSchema, storeListSchema } from './schemas.ts';
import { claimPurchase } from './service.ts';

export const billingRoutes: Route[] = [
  defineRoute({
    operationId: 'listStores',
    summary: 'Lists the stores whose receipts the server can verify',
    method: 'get',
    path: '/billing/stores',
    access: 'public',
    response: storeListSchema,
    handleRequest: ({ receipts }) =>
      Promise.resolve({ stores: STORES.filter(receipts.isStoreConfigured) }),
  }),
  defineRoute({
    operationId: 'claimPurchase',
    summary: 'Verifies a store receipt and unlocks Pro. Repeating it for the same user succeeds',
    method: 'post',
    path: '/me/purchases',
    access: 'user',
    body: receiptSchema,
    response: userProfileSchema,
    errors: {
      403: ['store_not_configured'],
      409: ['purchase_claimed'],
      422: ['receipt_invalid', 'purchase_pending', 'purchase_revoked'],
    },
    handleRequest: (dependencies, { caller, body }) =>
      claimPurchase(dependencies, caller.user.id, body),
  }),
];
