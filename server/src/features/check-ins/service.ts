import { randomUUID } from 'node:crypto';

import type { Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS } from '../../domain/time.ts';
import { requireSpot } from '../spots/queries.ts';
import { lockUser } from '../users/queries.ts';
import { publishOccupancy } from './occupancy.ts';
import { endCheckIn, insertCheckIn, selectOpenCheckIn } from './queries.ts';
import type { CheckIn, CheckInRequest } from './schemas.ts';

const CHECK_IN_DURATION_MS = 4 * HOUR_MS;

export async function getCurrentCheckIn(
  { database, clock }: Dependencies,
  userId: string,
): Promise<CheckIn | null> {
  const checkIn = await selectOpenCheckIn(database, userId);
  return checkIn && checkIn.expiresAt > clock.getTime() ? checkIn : null;
}

/** Returns the check-in that was ended. The user stays locked until `transaction` ends. */
async function endOpenCheckIn(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<CheckIn | undefined> {
  await lockUser(transaction, userId);
  const checkIn = await selectOpenCheckIn(transaction, userId);
  if (checkIn) await endCheckIn(transaction, checkIn.id, now);
  return checkIn;
}

/** Replaces the user's open check-in, also one at the same spot. */
export async function checkInUser(
  dependencies: Dependencies,
  userId: string,
  { spotId, sport }: CheckInRequest,
): Promise<CheckIn> {
  const { database, clock } = dependencies;
  const spot = await requireSpot(database, spotId);
  const startedAt = clock.getTime();
  const expiresAt = addMilliseconds(startedAt, CHECK_IN_DURATION_MS);
  const checkIn = { id: randomUUID(), spotId, spotName: spot.name, sport, startedAt, expiresAt };

  const previousCheckIn = await runInTransaction(database, async (transaction) => {
    const endedCheckIn = await endOpenCheckIn(transaction, userId, startedAt);
    await insertCheckIn(transaction, userId, checkIn);
    return endedCheckIn;
  });

  if (previousCheckIn && previousCheckIn.spotId !== spotId) {
    await publishOccupancy(dependencies, previousCheckIn.spotId);
  }
  await publishOccupancy(dependencies, spotId);
  return checkIn;
}

export async function checkOutUser(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, clock } = dependencies;
  const checkIn = await runInTransaction(database, (transaction) =>
    endOpenCheckIn(transaction, userId, clock.getTime()),
  );
  if (checkIn) await publishOccupancy(dependencies, checkIn.spotId);
}
