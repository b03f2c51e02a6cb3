import { randomUUID } from 'node:crypto';

import type { PlatformIdentity } from '../../clients/id-token-client.ts';
import type { Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HOUR_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problem.ts';
import { mergeGuestFollows } from '../follows/queries.ts';
import { insertUserIfAbsent, lockUser, updateUser } from '../users/queries.ts';
import type { ProfileSettings } from '../users/schemas.ts';
import { consumeCode } from './codes.ts';
import { linkIdentity, selectLinkedUserId, verifyCredential } from './identities.ts';
import { consumeNonce } from './nonces.ts';
import { consumeClientRateLimit } from './rate-limits.ts';
import type { CodeSignIn, PlatformSignIn, SignInResult } from './schemas.ts';
import { createSession } from './sessions.ts';

const CLIENT_LIMIT = { name: 'sign_ins_per_client_per_hour', maxCount: 200, windowMs: HOUR_MS };

interface Client {
  clientAddress: string;
  deviceId: string | null;
}

/** Applies only if the sign-in creates the user. */
interface NewUser {
  initialSettings?: ProfileSettings;
  createdAt: Date;
}

async function findOrCreateUser(
  transaction: Queryable,
  provenEmail: string | null,
  { initialSettings = {}, createdAt }: NewUser,
): Promise<string> {
  const id = randomUUID();
  const userId = await insertUserIfAbsent(transaction, { id, email: provenEmail, createdAt });
  if (userId === id) await updateUser(transaction, userId, initialSettings);
  return userId;
}

async function findOrLinkUser(
  transaction: Queryable,
  identity: PlatformIdentity,
  newUser: NewUser,
): Promise<string> {
  const linkedUserId = await selectLinkedUserId(transaction, identity);
  if (linkedUserId) return linkedUserId;
  // Also thrown for an address without an account, so that the response reveals neither case.
  if (identity.email !== null && !identity.isEmailProven) {
    const detail = 'idToken does not prove ownership of its e-mail address';
    throw new ProblemError(409, 'email_code_required', detail);
  }
  const userId = await findOrCreateUser(transaction, identity.email, newUser);
  await linkIdentity(transaction, identity, userId);
  return userId;
}

/** The user stays locked until the session is stored, so a concurrent deletion must wait. */
function completeSignIn(
  dependencies: Dependencies,
  deviceId: string | null,
  resolveUserId: (transaction: Queryable) => Promise<string>,
): Promise<SignInResult> {
  return runInTransaction(dependencies.database, async (transaction) => {
    const userId = await resolveUserId(transaction);
    const user = await lockUser(transaction, userId);
    if (deviceId) await mergeGuestFollows(transaction, { deviceId, userId });
    return { token: await createSession({ ...dependencies, database: transaction }, userId), user };
  });
}

/** The code alone authenticates: a `credentialToLink` that is no longer valid stays unlinked. */
export async function signInWithCode(
  dependencies: Dependencies,
  { email, code, initialSettings, credentialToLink }: CodeSignIn,
  { clientAddress, deviceId }: Client,
): Promise<SignInResult> {
  const { clock, idTokens } = dependencies;
  await consumeClientRateLimit(dependencies, clientAddress, CLIENT_LIMIT);
  const identity = credentialToLink && (await verifyCredential(idTokens, credentialToLink));
  await consumeCode(dependencies, email, code);

  return completeSignIn(dependencies, deviceId, async (transaction) => {
    const now = clock.getTime();
    const userId = await findOrCreateUser(transaction, email, { initialSettings, createdAt: now });
    if (identity && (await consumeNonce(transaction, identity.nonce, now))) {
      await linkIdentity(transaction, identity, userId);
    }
    return userId;
  });
}

export async function signInWithPlatform(
  dependencies: Dependencies,
  { initialSettings, ...credential }: PlatformSignIn,
  { clientAddress, deviceId }: Client,
): Promise<SignInResult> {
  const { clock, idTokens } = dependencies;
  await consumeClientRateLimit(dependencies, clientAddress, CLIENT_LIMIT);
  const identity = await verifyCredential(idTokens, credential);
  if (!identity) throw new ProblemError(400, 'id_token_invalid', 'idToken failed verification');

  // The rollback after email_code_required restores the nonce for `credentialToLink`.
  return completeSignIn(dependencies, deviceId, async (transaction) => {
    const now = clock.getTime();
    if (!(await consumeNonce(transaction, identity.nonce, now))) {
      throw new ProblemError(400, 'nonce_invalid', 'nonce is unknown, used or expired');
    }
    return findOrLinkUser(transaction, identity, { initialSettings, createdAt: now });
  });
}
