import { describe, expect, it } from 'vitest';

import { configureReceiptClient, createGoogleSigner } from '../../../test/store-receipts.ts';

const { publicKey, signReceipt } = createGoogleSigner();
const { verifyReceipt } = configureReceiptClient({ GOOGLE_PLAY_PUBLIC_KEY: publicKey });

describe('Google Play purchase', () => {
  it.each([
    [0, 'purchased'],
    [1, 'revoked'],
    [2, 'revoked'],
    [4, 'pending'],
  ])('with purchaseState %i is %s', async (purchaseState, state) => {
    const receipt = signReceipt({ purchaseToken: 'token-7', purchaseState });

    expect(await verifyReceipt(receipt)).toEqual({ purchaseId: 'token-7', state });
  });

  it('may name the product in productIds', async () => {
    const receipt = signReceipt({ productId: undefined, productIds: ['tip_jar', 'whitecap_pro'] });

    expect(await verifyReceipt(receipt)).toMatchObject({ state: 'purchased' });
  });

  it.each([
    [{ packageName: 'com.example.other' }, 'Expected appId=app.whitecap.mobile'],
    [{ productId: 'tip_jar' }, 'Expected productId=whitecap_pro'],
    [{ productId: undefined }, 'Expected productId=whitecap_pro'],
    [{ purchaseState: 3 }, 'purchaseState'],
    [{ purchaseToken: '' }, 'purchaseToken'],
  ])('is refused with %o', async (changes, expectedReason) => {
    await expect(verifyReceipt(signReceipt(changes))).rejects.toThrow(expectedReason);
  });

  it('is refused when its data was changed after signing', async () => {
    const receipt = signReceipt({ purchaseToken: 'token-1' });
    const purchaseData = receipt.purchaseData.replace('token-1', 'token-2');

    await expect(verifyReceipt({ ...receipt, purchaseData })).rejects.toThrow('does not match');
  });

  it('is refused when another key signed it', async () => {
    const receipt = createGoogleSigner().signReceipt();

    await expect(verifyReceipt(receipt)).rejects.toThrow('does not match');
  });
});
