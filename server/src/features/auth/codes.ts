import { randomInt } from 'node:crypto';

import { executeStatement, type Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problem.ts';
import { buildCodeMail } from './code-mail.ts';
import { computeKeyedHash } from './keyed-hash.ts';
import { consumeClientRateLimit, consumeRateLimits, refundRateLimits } from './rate-limits.ts';
import type { CodeRequest } from './schemas.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** With MAX_ATTEMPT_COUNT, the daily limit bounds the guesses at one account. */
const ADDRESS_LIMITS = [
  { name: 'codes_per_address_per_day', maxCount: 12, windowMs: DAY_MS },
  { name: 'codes_per_address_per_15_minutes', maxCount: 5, windowMs: 15 * MINUTE_MS },
];
/** Mobile networks put many phones behind one IP address. */
const CLIENT_LIMIT = { name: 'codes_per_client_per_hour', maxCount: 60, windowMs: HOUR_MS };

/** Mails a new code, which replaces the previous one. It does not look up the account. */
export async function sendCode(
  dependencies: Dependencies,
  { email, language = 'en' }: CodeRequest,
  clientAddress: string,
): Promise<void> {
  const { config, clock, database, mail } = dependencies;
  await consumeClientRateLimit(dependencies, clientAddress, CLIENT_LIMIT);
  await consumeRateLimits(dependencies, email, ADDRESS_LIMITS);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await mail.sendMail(
      buildCodeMail({ email, language, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    );
  } catch (cause) {
    // Retries during an outage must not leave the address rate-limited after it.
    await refundRateLimits(dependencies, email);
    throw new ProblemError(503, 'mail_unavailable', 'The SMTP server did not accept the mail', {
      cause,
    });
  }

  const expiresAt = addMilliseconds(clock.getTime(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES (?)
     ON DUPLICATE KEY UPDATE
       code_hash = VALUES(code_hash), expires_at = VALUES(expires_at), attempt_count = 0`,
    [[computeKeyedHash(config, email), computeKeyedHash(config, email, code), expiresAt]],
  );
}

/**
 * Throws 400 unless `code` is the current code of `email`. Both statements are atomic, so
 * concurrent requests can neither exceed MAX_ATTEMPT_COUNT nor use one code twice.
 */
export async function consumeCode(
  { config, clock, database }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = computeKeyedHash(config, email);
  const attempt = await executeStatement(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = ? AND attempt_count < ? AND expires_at > ?`,
    [emailHash, MAX_ATTEMPT_COUNT, clock.getTime()],
  );
  if (attempt.affectedRows === 0) {
    const detail = `code has expired, was used or had ${MAX_ATTEMPT_COUNT} attempts`;
    throw new ProblemError(400, 'code_expired', detail);
  }

  const deletion = await executeStatement(
    database,
    'DELETE FROM sign_in_codes WHERE email_hash = ? AND code_hash = ?',
    [emailHash, computeKeyedHash(config, email, code)],
  );
  if (deletion.affectedRows === 0) {
    throw new ProblemError(400, 'code_incorrect', 'code is not the latest one sent to email');
  }
}

export async function deleteCode(queryable: Queryable, emailHash: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM sign_in_codes WHERE email_hash = ?', [emailHash]);
}
