import type { IdTokenClient, PlatformIdentity } from '../../clients/id-token-client.ts';
import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';
import type { PlatformCredential } from './schemas.ts';

/** Returns `null` when the ID token is invalid or was issued for another nonce. */
export async function verifyCredential(
  idTokens: IdTokenClient,
  { provider, idToken, nonce }: PlatformCredential,
): Promise<PlatformIdentity | null> {
  if (!idTokens.isProviderConfigured(provider)) {
    const detail = `No client id is configured for provider=${provider}`;
    throw new ProblemError(403, 'provider_not_configured', detail);
  }
  const identity = await idTokens.verifyIdToken(provider, idToken).catch((cause: unknown) => {
    const detail = `The signing keys of provider=${provider} are unavailable`;
    throw new ProblemError(503, 'provider_unavailable', detail, { cause });
  });
  return identity?.nonce === nonce ? identity : null;
}

export async function selectLinkedUserId(
  queryable: Queryable,
  { provider, subject }: PlatformIdentity,
): Promise<string | undefined> {
  const row = await selectRow<{ userId: string }>(
    queryable,
    'SELECT user_id AS userId FROM platform_identities WHERE provider = ? AND subject = ?',
    [provider, subject],
  );
  return row?.userId;
}

/** An identity that is already linked stays with its user. */
export async function linkIdentity(
  queryable: Queryable,
  { provider, subject }: PlatformIdentity,
  userId: string,
): Promise<void> {
  await executeStatement(
    queryable,
    `INSERT INTO platform_identities (provider, subject, user_id) VALUES (?)
     ON DUPLICATE KEY UPDATE user_id = user_id`,
    [[provider, subject, userId]],
  );
}
