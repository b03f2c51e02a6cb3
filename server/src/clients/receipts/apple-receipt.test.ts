import { describe, expect, it } from 'vitest';

import { TEST_RECEIPT_PREFIX } from '../../../dev/test-receipt-client.ts';
import { configureReceiptClient, createAppleSigner } from '../../../test/store-receipts.ts';

async function setUpStore({ environment, ...certificateOverrides } = {}) {
  const signer = await createAppleSigner(certificateOverrides);
  const { verifyReceipt } = configureReceiptClient({
    APPLE_ROOT_CERTIFICATE_FILE: signer.writeRootCertificate(),
    ...environment,
  });
  return { ...signer, verifyReceipt };
}

function buildReceipt(...segments) {
  return { store: 'apple', signedTransaction: segments.join('.') };
}

describe('Apple transaction', () => {
  it('identifies a restored purchase by its original transaction id', async () => {
    const { signReceipt, verifyReceipt } = await setUpStore();
    const receipt = await signReceipt({ transactionId: '2002', originalTransactionId: '1001' });

    expect(await verifyReceipt(receipt)).toEqual({ purchaseId: '1001', state: 'purchased' });
  });

  it('is revoked when it has a revocation date', async () => {
    const { signReceipt, verifyReceipt } = await setUpStore();
    const receipt = await signReceipt({ revocationDate: Date.parse('2024-05-20') });

    expect(await verifyReceipt(receipt)).toMatchObject({ state: 'revoked' });
  });

  it.each([
    [{ bundleId: 'com.example.other' }, 'Expected appId=app.whitecap.mobile'],
    [{ productId: 'tip_jar' }, 'Expected productId=whitecap_pro'],
    [{ environment: 'Xcode' }, 'environment'],
    [{ environment: 'LocalTesting' }, 'environment'],
    [{ originalTransactionId: undefined }, 'originalTransactionId'],
    [{ signedDate: undefined }, 'signedDate'],
  ])('is refused with %o', async (changes, expectedReason) => {
    const { signReceipt, verifyReceipt } = await setUpStore();

    await expect(verifyReceipt(await signReceipt(changes))).rejects.toThrow(expectedReason);
  });

  it('is accepted from the sandbox, which App Review uses', async () => {
    const { signReceipt, verifyReceipt } = await setUpStore();
    const receipt = await signReceipt({ environment: 'Sandbox' });

    expect(await verifyReceipt(receipt)).toMatchObject({ state: 'purchased' });
  });

  it('is refused from the sandbox when APPLE_ACCEPT_SANDBOX is false', async () => {
    const { signReceipt, verifyReceipt } = await setUpStore({
      environment: { APPLE_ACCEPT_SANDBOX: 'false' },
    });
    const receipt = await signReceipt({ environment: 'Sandbox' });

    await expect(verifyReceipt(receipt)).rejects.toThrow('environment=Sandbox');
  });

  it('is refused when its payload was changed after signing', async () => {
    const { signReceipt, verifyReceipt } = await setUpStore();
    const original = await signReceipt({ productId: 'tip_jar' });
    const changed = await signReceipt({ productId: 'whitecap_pro' });
    const [header, , signature] = original.signedTransaction.split('.');
    const receipt = buildReceipt(header, changed.signedTransaction.split('.')[1], signature);

    await expect(verifyReceipt(receipt)).rejects.toThrow('signature verification failed');
  });

  it('is refused when it is unsigned', async () => {
    const { x5c, signReceipt, verifyReceipt } = await setUpStore();
    const header = Buffer.from(JSON.stringify({ alg: 'none', x5c })).toString('base64url');
    const [, payload] = (await signReceipt()).signedTransaction.split('.');

    await expect(verifyReceipt(buildReceipt(header, payload, ''))).rejects.toThrow('"alg"');
  });

  it("is refused when it is the dev entry's test receipt", async () => {
    const { verifyReceipt } = await setUpStore();

    await expect(verifyReceipt(buildReceipt(`${TEST_RECEIPT_PREFIX}1`))).rejects.toThrow(
      'Invalid Token',
    );
  });
});

describe('Apple certificate chain', () => {
  it.each([
    ['the whole chain', 3],
    ['the leaf and the intermediate', 2],
    ['the leaf', 1],
  ])('is refused when another root issued %s', async (_title, foreignCount) => {
    const { x5c, verifyReceipt } = await setUpStore();
    const foreignSigner = await createAppleSigner();
    const mixedChain = [...foreignSigner.x5c.slice(0, foreignCount), ...x5c.slice(foreignCount)];
    const receipt = await foreignSigner.signReceipt({}, { x5c: mixedChain });

    await expect(verifyReceipt(receipt)).rejects.toThrow('does not chain');
  });

  it.each([
    [{ leaf: { markerOid: null } }, 'lacks the extension 1.2.840.113635.100.6.11.1'],
    [{ intermediate: { markerOid: null } }, 'lacks the extension 1.2.840.113635.100.6.2.1'],
    [{ intermediate: { isCa: false } }, 'does not chain'],
  ])('is refused with %j', async (overrides, expectedReason) => {
    const { signReceipt, verifyReceipt } = await setUpStore(overrides);

    await expect(verifyReceipt(await signReceipt())).rejects.toThrow(expectedReason);
  });

  it.each([
    { leaf: { notAfter: '2024-05-31' } },
    { leaf: { notBefore: '2024-06-02' } },
    { intermediate: { notAfter: '2024-05-31' } },
    { root: { notAfter: '2024-05-31' } },
  ])('is refused for a signature of 2024-06-01 with %j', async (overrides) => {
    const { signReceipt, verifyReceipt } = await setUpStore(overrides);
    const receipt = await signReceipt({ signedDate: Date.parse('2024-06-01') });

    await expect(verifyReceipt(receipt)).rejects.toThrow('not valid at signedDate');
  });

  it('is accepted when the leaf has expired since it signed', async () => {
    const { signReceipt, verifyReceipt } = await setUpStore({ leaf: { notAfter: '2024-06-02' } });
    const receipt = await signReceipt({ signedDate: Date.parse('2024-06-01') });

    expect(await verifyReceipt(receipt)).toMatchObject({ state: 'purchased' });
  });
});
