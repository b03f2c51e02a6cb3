import { randomBytes } from 'node:crypto';

import { executeStatement, type Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../domain/time.ts';
import { consumeClientRateLimit } from './rate-limits.ts';

/** Covers the provider's dialog and, where the address is unproven, the e-mail code after it. */
const NONCE_LIFETIME_MS = 30 * MINUTE_MS;
const CLIENT_LIMIT = { name: 'nonces_per_client_per_hour', maxCount: 120, windowMs: HOUR_MS };

export async function createNonce(
  dependencies: Dependencies,
  clientAddress: string,
): Promise<string> {
  const { clock, database } = dependencies;
  await consumeClientRateLimit(dependencies, clientAddress, CLIENT_LIMIT);
  const nonce = randomBytes(32).toString('hex');
  await executeStatement(database, 'INSERT INTO sign_in_nonces (nonce, expires_at) VALUES (?)', [
    [nonce, addMilliseconds(clock.getTime(), NONCE_LIFETIME_MS)],
  ]);
  return nonce;
}

/** Returns false when `nonce` is unknown, used or expired. */
export async function consumeNonce(
  queryable: Queryable,
  nonce: string,
  now: Date,
): Promise<boolean> {
  const sql = 'DELETE FROM sign_in_nonces WHERE nonce = ? AND expires_at > ?';
  const { affectedRows } = await executeStatement(queryable, sql, [nonce, now]);
  return affectedRows === 1;
}
