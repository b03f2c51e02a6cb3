import { createPublicKey, type KeyObject, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { resolveInvocationPath } from '../../invocation-path.ts';

function readCertificate(path: string): X509Certificate {
  return new X509Certificate(readFileSync(resolveInvocationPath(path)));
}

function parsePublicKey(base64Der: string): KeyObject {
  return createPublicKey({ key: Buffer.from(base64Der, 'base64'), format: 'der', type: 'spki' });
}

/** For an optional variable. Reports `message` when `convertValue` throws. */
function createConversionSchema<Output>(
  convertValue: (text: string) => Output,
  message: string,
): z.ZodType<Output | undefined> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      try {
        return convertValue(text);
      } catch {
        context.addIssue(message);
        return undefined;
      }
    })
    .optional();
}

export const receiptConfigSchema = z.object({
  STORE_APP_ID: z.string().trim().default('app.whitecap.mobile'),
  PRO_PRODUCT_ID: z.string().trim().default('whitecap_pro'),
  APPLE_ROOT_CERTIFICATE_FILE: createConversionSchema(
    readCertificate,
    'Expected the path of a readable DER or PEM certificate',
  ),
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(true),
  GOOGLE_PLAY_PUBLIC_KEY: createConversionSchema(
    parsePublicKey,
    'Expected the base64 licence key from Play Console',
  ),
});
export type ReceiptConfig = z.infer<typeof receiptConfigSchema>;
