import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller, UserCaller } from '../../http/caller.ts';
import { ProblemError } from '../../http/problem.ts';
import { deleteCode } from '../auth/codes.ts';
import { computeKeyedHash } from '../auth/keyed-hash.ts';
import { deleteRateLimits } from '../auth/rate-limits.ts';
import { publishOccupancy } from '../check-ins/occupancy.ts';
import { selectOpenCheckIn } from '../check-ins/queries.ts';
import { deleteGuest } from '../follows/queries.ts';
import { deleteUser, lockUser, updateUser } from './queries.ts';
import type { ProfileChanges, UserProfile } from './schemas.ts';

export function updateProfile(
  { database }: Dependencies,
  userId: string,
  changes: ProfileChanges,
): Promise<UserProfile> {
  return runInTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    await updateUser(transaction, userId, changes);
    return { ...user, ...changes };
  });
}

async function deleteAccount(
  dependencies: Dependencies,
  { user, deviceId }: UserCaller,
): Promise<void> {
  const { config, database } = dependencies;
  const deletedCheckIn = await runInTransaction(database, async (transaction) => {
    const { email } = await lockUser(transaction, user.id);
    const openCheckIn = await selectOpenCheckIn(transaction, user.id);
    if (email !== null) {
      const emailHash = computeKeyedHash(config, email);
      await deleteCode(transaction, emailHash);
      await deleteRateLimits(transaction, emailHash);
    }
    if (deviceId) await deleteGuest(transaction, deviceId);
    await deleteUser(transaction, user.id);
    return openCheckIn;
  });
  if (deletedCheckIn) await publishOccupancy(dependencies, deletedCheckIn.spotId);
}

export async function deleteCallerData(dependencies: Dependencies, caller: Caller): Promise<void> {
  if (caller.user) return deleteAccount(dependencies, caller);
  if (caller.deviceId) return deleteGuest(dependencies.database, caller.deviceId);
  throw new ProblemError(401, 'unauthenticated', 'Authorization or X-Device-Id is required');
}
