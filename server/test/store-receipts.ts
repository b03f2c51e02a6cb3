// @peculiar/x509 needs this polyfill to be loaded first.
import 'reflect-metadata';

import { generateKeyPairSync, sign } from 'node:crypto';
import { join } from 'node:path';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign, generateKeyPair } from 'jose';

import { createReceiptClient } from '../src/clients/receipts/receipt-client.ts';
import { receiptConfigSchema } from '../src/clients/receipts/receipt-config.ts';
import { parseConfig } from '../src/config.ts';
import { writeTemporaryFiles } from './temporary-files.ts';

const ASN1_NULL = new Uint8Array([0x05, 0x00]);

/** Without an `issuer` the certificate is self-signed. */
async function createCertificate({
  subject,
  issuer,
  isCa,
  markerOid,
  notBefore = '2020-01-01',
  notAfter = '2040-01-01',
}) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(notBefore),
    notAfter: new Date(notAfter),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(markerOid ? [new Extension(markerOid, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, privateKey };
}

/** Generates a chain shaped like the App Store's. `overrides` changes its certificates by role. */
export async function createAppleSigner(overrides = {}) {
  const root = await createCertificate({ subject: 'CN=Test Root', isCa: true, ...overrides.root });
  const intermediate = await createCertificate({
    subject: 'CN=Test Intermediate',
    issuer: root,
    isCa: true,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    subject: 'CN=Test Leaf',
    issuer: intermediate,
    isCa: false,
    markerOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  async function signReceipt(transactionChanges = {}, headerChanges = {}) {
    const transaction = {
      transactionId: '1001',
      originalTransactionId: '1001',
      bundleId: 'app.whitecap.mobile',
      productId: 'whitecap_pro',
      environment: 'Production',
      signedDate: Date.parse('2024-06-01'),
      ...transactionChanges,
    };
    const signedTransaction = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: 'ES256', x5c, ...headerChanges })
      .sign(leaf.privateKey);
    return { store: 'apple', signedTransaction };
  }

  /** Returns the path of a file that lasts for the current test. */
  function writeRootCertificate() {
    const directory = writeTemporaryFiles({ 'root.cer': Buffer.from(root.certificate.rawData) });
    return join(directory, 'root.cer');
  }

  return { x5c, signReceipt, writeRootCertificate };
}

export function createGoogleSigner() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  function signReceipt(purchaseChanges = {}) {
    const purchase = {
      packageName: 'app.whitecap.mobile',
      productId: 'whitecap_pro',
      purchaseState: 0,
      purchaseToken: 'token-1',
      ...purchaseChanges,
    };
    // Indented, so that a verifier that serialises the purchase again fails.
    const purchaseData = JSON.stringify(purchase, null, 1);
    const signature = sign('sha1', Buffer.from(purchaseData), privateKey).toString('base64');
    return { store: 'google', purchaseData, signature };
  }

  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    signReceipt,
  };
}

/** Builds the production client from environment variables. */
export function configureReceiptClient(environment) {
  return createReceiptClient(parseConfig(receiptConfigSchema, environment));
}
