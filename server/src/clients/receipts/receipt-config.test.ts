import { X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import {
  configureReceiptClient,
  createAppleSigner,
  createGoogleSigner,
} from '../../../test/store-receipts.ts';

const google = createGoogleSigner();

describe('receipt configuration', () => {
  it.each([
    ['APPLE_ROOT_CERTIFICATE_FILE', 'missing.cer'],
    ['APPLE_ROOT_CERTIFICATE_FILE', 'package.json'],
    ['APPLE_ACCEPT_SANDBOX', 'sometimes'],
    ['GOOGLE_PLAY_PUBLIC_KEY', 'not a key'],
  ])('names %s when its value is "%s"', (name, value) => {
    expect(() => configureReceiptClient({ [name]: value })).toThrow(name);
  });

  it('reads a root certificate in PEM', async () => {
    const apple = await createAppleSigner();
    const path = apple.writeRootCertificate();
    writeFileSync(path, new X509Certificate(readFileSync(path)).toString());

    const { verifyReceipt } = configureReceiptClient({ APPLE_ROOT_CERTIFICATE_FILE: path });

    expect(await verifyReceipt(await apple.signReceipt())).toMatchObject({ state: 'purchased' });
  });

  it('reads a Google key that was pasted with spaces and line breaks', async () => {
    const pastedKey = google.publicKey.replaceAll(/.{64}/g, ' $&\n');

    const { verifyReceipt } = configureReceiptClient({ GOOGLE_PLAY_PUBLIC_KEY: pastedKey });

    expect(await verifyReceipt(google.signReceipt())).toMatchObject({ state: 'purchased' });
  });

  it('expects the configured app and product ids', async () => {
    const { verifyReceipt } = configureReceiptClient({
      GOOGLE_PLAY_PUBLIC_KEY: google.publicKey,
      STORE_APP_ID: 'com.example.wind',
      PRO_PRODUCT_ID: 'lifetime',
    });
    const receipt = google.signReceipt({ packageName: 'com.example.wind', productId: 'lifetime' });

    expect(await verifyReceipt(receipt)).toMatchObject({ state: 'purchased' });
  });
});
