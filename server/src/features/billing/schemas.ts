import { z } from 'zod';

import { type Receipt, STORES } from '../../clients/receipts/receipt.ts';

export const storeListSchema = z
  .object({ stores: z.array(z.enum(STORES).meta({ id: 'Store' })) })
  .meta({ id: 'StoreList' });

const appleReceiptSchema = z.object({
  store: z.literal('apple'),
  signedTransaction: z.string().min(1).meta({ description: "StoreKit 2's `jwsRepresentation`." }),
});

const googleReceiptSchema = z.object({
  store: z.literal('google'),
  purchaseData: z
    .string()
    .min(1)
    .meta({ description: "The purchase's `originalJson`, unchanged." }),
  signature: z.string().min(1).meta({ description: 'In base64.' }),
});

export const receiptSchema: z.ZodType<Receipt> = z
  .discriminatedUnion('store', [appleReceiptSchema, googleReceiptSchema])
  .meta({ id: 'Receipt' });
