import { X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import type { AppleReceipt, SignedPurchase } from './receipt.ts';

// Apple's root also certifies keys that developers hold. Only the App Store's chain has both.
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

/** Leaf, intermediate and root. The sender chooses that root, so it is never read. */
const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });

const transactionSchema = z.object({
  originalTransactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

interface AppleOptions {
  rootCertificate: X509Certificate;
  isSandboxAccepted: boolean;
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === oid) ?? false;
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

function verifyCertificate(
  base64Der: string,
  issuer: X509Certificate,
  markerOid: string,
): X509Certificate {
  const certificate = new X509Certificate(Buffer.from(base64Der, 'base64'));
  if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
    throw new Error('x5c does not chain to the configured root certificate');
  }
  if (!hasExtension(certificate, markerOid))
    throw new Error(`x5c lacks the extension ${markerOid}`);
  return certificate;
}

/** Verifies a StoreKit 2 signed transaction offline. Rejects with the reason when it is invalid. */
export async function verifyAppleReceipt(
  { signedTransaction }: AppleReceipt,
  { rootCertificate, isSandboxAccepted }: AppleOptions,
): Promise<SignedPurchase> {
  const [leafDer, intermediateDer] = headerSchema.parse(
    decodeProtectedHeader(signedTransaction),
  ).x5c;
  const intermediate = verifyCertificate(intermediateDer, rootCertificate, INTERMEDIATE_MARKER_OID);
  const leaf = verifyCertificate(leafDer, intermediate, LEAF_MARKER_OID);
  await compactVerify(signedTransaction, leaf.publicKey, { algorithms: ['ES256'] });

  const transaction = transactionSchema.parse(decodeJwt(signedTransaction));
  const chain = [leaf, intermediate, rootCertificate];
  if (!chain.every((certificate) => isValidAt(certificate, transaction.signedDate))) {
    throw new Error(`A certificate is not valid at signedDate=${transaction.signedDate}`);
  }
  if (transaction.environment === 'Sandbox' && !isSandboxAccepted) {
    throw new Error('environment=Sandbox is not accepted');
  }
  return {
    purchaseId: transaction.originalTransactionId,
    appId: transaction.bundleId,
    productIds: [transaction.productId],
    state: transaction.revocationDate === undefined ? 'purchased' : 'revoked',
  };
}
