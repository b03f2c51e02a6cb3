import { ipKeyGenerator } from 'express-rate-limit';

import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, SECOND_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problem.ts';
import { computeKeyedHash } from './keyed-hash.ts';

/** A fixed window that starts with a key's first request. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

async function countRequest(
  transaction: Queryable,
  keyHash: string,
  { name, maxCount, windowMs }: RateLimit,
  now: Date,
): Promise<void> {
  // The upsert locks the row until the transaction ends, which serialises concurrent requests.
  await executeStatement(
    transaction,
    `INSERT INTO rate_limits (key_hash, name, request_count, expires_at) VALUES (?)
     ON DUPLICATE KEY UPDATE
       request_count = IF(expires_at > ?, request_count + 1, 1),
       expires_at = IF(expires_at > ?, expires_at, VALUES(expires_at))`,
    [[keyHash, name, 1, addMilliseconds(now, windowMs)], now, now],
  );
  const exceededLimit = await selectRow<{ expiresAt: Date }>(
    transaction,
    `SELECT expires_at AS expiresAt FROM rate_limits
     WHERE key_hash = ? AND name = ? AND request_count > ?`,
    [keyHash, name, maxCount],
  );
  if (!exceededLimit) return;
  throw new ProblemError(429, 'rate_limited', `Limit ${name}=${maxCount} exceeded`, {
    retryAfterSeconds: Math.ceil((exceededLimit.expiresAt.getTime() - now.getTime()) / SECOND_MS),
  });
}

/** Counts one request towards all of `limits`, or throws 429 and counts it towards none. */
export async function consumeRateLimits(
  { config, clock, database }: Dependencies,
  key: string,
  limits: RateLimit[],
): Promise<void> {
  const keyHash = computeKeyedHash(config, key);
  await runInTransaction(database, async (transaction) => {
    for (const limit of limits) await countRequest(transaction, keyHash, limit, clock.getTime());
  });
}

/** An IPv6 client controls a whole subnet, which therefore counts as one client. */
export function consumeClientRateLimit(
  dependencies: Dependencies,
  clientAddress: string,
  limit: RateLimit,
): Promise<void> {
  return consumeRateLimits(dependencies, ipKeyGenerator(clientAddress), [limit]);
}

/** Takes one request off every limit of `key`. */
export async function refundRateLimits(
  { config, database }: Dependencies,
  key: string,
): Promise<void> {
  await runInTransaction(database, (transaction) =>
    executeStatement(
      transaction,
      'UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = ?',
      [computeKeyedHash(config, key)],
    ),
  );
}

export async function deleteRateLimits(queryable: Queryable, keyHash: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM rate_limits WHERE key_hash = ?', [keyHash]);
}
