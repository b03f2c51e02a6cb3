import type { Database, Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Sport } from '../../domain/enums.ts';
import { getFollowLimit } from '../../domain/follow-limit.ts';
import { rankPromotedWindows } from '../../domain/promotion.ts';
import type { Caller } from '../../http/caller.ts';
import { ProblemError } from '../../http/problem.ts';
import { selectCheckInCounts } from '../check-ins/queries.ts';
import { selectForecastOverviews } from '../forecasts/queries.ts';
import { selectSessionWindows } from '../forecasts/window-queries.ts';
import { requireSpot } from '../spots/queries.ts';
import { lockUser } from '../users/queries.ts';
import type { UserProfile } from '../users/schemas.ts';
import {
  deleteFollow,
  type FollowOwner,
  lockGuest,
  selectFollowedSpots,
  upsertFollow,
} from './queries.ts';
import type { FollowList, FollowOptions } from './schemas.ts';

function requireOwner({ user, deviceId }: Caller): FollowOwner {
  if (user) return { column: 'user_id', id: user.id };
  if (deviceId) return { column: 'device_id', id: deviceId };
  throw new ProblemError(401, 'unauthenticated', 'Authorization or X-Device-Id is required');
}

/** Returns the current profile of an account, or null for a guest. */
async function lockOwner(transaction: Queryable, owner: FollowOwner): Promise<UserProfile | null> {
  if (owner.column === 'user_id') return lockUser(transaction, owner.id);
  await lockGuest(transaction, owner.id);
  return null;
}

export async function listFollows(
  { database, clock, weather }: Dependencies,
  caller: Caller,
  sport: Sport,
): Promise<FollowList> {
  const now = clock.getTime();
  const followLimit = getFollowLimit(caller.user);
  const followedSpots = await selectFollowedSpots(database, requireOwner(caller));
  const spotIds = followedSpots.slice(0, followLimit ?? undefined).map(({ id }) => id);
  const [overviews, windows, checkInCounts] = await Promise.all([
    selectForecastOverviews(database, spotIds, sport),
    selectSessionWindows(database, { spotIds, sport, usableAfter: now }),
    selectCheckInCounts(database, spotIds, now),
  ]);

  const follows = followedSpots.map(({ alertMinGrade, ...spot }) => {
    const overview = overviews.find(({ spotId }) => spotId === spot.id);
    return {
      spotId: spot.id,
      spot,
      alertMinGrade,
      isLocked: !spotIds.includes(spot.id),
      checkInCount: checkInCounts.get(spot.id) ?? 0,
      updatedAt: overview?.updatedAt ?? null,
      days: overview?.days ?? [],
    };
  });
  const promotedWindows = rankPromotedWindows(windows, now.getTime());
  return { follows, promotedWindows, followLimit, source: weather.source };
}

export async function followSpot(
  database: Database,
  caller: Caller,
  { spotId, ...options }: FollowOptions & { spotId: string },
): Promise<void> {
  const owner = requireOwner(caller);
  if (options.alertMinGrade && !caller.user) {
    throw new ProblemError(401, 'unauthenticated', 'alertMinGrade requires a signed-in user');
  }
  await requireSpot(database, spotId);

  await runInTransaction(database, async (transaction) => {
    const followLimit = getFollowLimit(await lockOwner(transaction, owner));
    const followedSpots = await selectFollowedSpots(transaction, owner);
    const existingFollow = followedSpots.find(({ id }) => id === spotId);
    if (!existingFollow && followLimit !== null && followedSpots.length >= followLimit) {
      throw new ProblemError(403, 'follow_limit_reached', `The follow limit is ${followLimit}`);
    }
    const { alertMinGrade = existingFollow?.alertMinGrade ?? null } = options;
    await upsertFollow(transaction, owner, { spotId, alertMinGrade });
  });
}

export async function unfollowSpot(
  database: Database,
  caller: Caller,
  spotId: string,
): Promise<void> {
  await deleteFollow(database, requireOwner(caller), spotId);
}
