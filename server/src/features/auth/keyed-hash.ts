import { createHmac } from 'node:crypto';

import type { Config } from '../../config.ts';

/**
 * Codes and addresses are few enough to enumerate, so a plain hash would not protect them in a
 * copy of the database. The JSON input can never equal the signing input of a session token.
 */
export function computeKeyedHash(
  { SESSION_SECRET }: Pick<Config, 'SESSION_SECRET'>,
  ...values: string[]
): string {
  return createHmac('sha256', SESSION_SECRET).update(JSON.stringify(values)).digest('hex');
}
