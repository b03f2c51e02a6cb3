import { randomUUID } from 'node:crypto';

import { partition } from 'es-toolkit';

import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Sport } from '../../domain/enums.ts';
import { addMilliseconds, DAY_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problem.ts';
import { selectSessionWindows } from '../forecasts/window-queries.ts';
import { requireSpot } from '../spots/queries.ts';
import { lockUser } from '../users/queries.ts';
import { selectStarsByWindowStart, upsertRating } from './queries.ts';
import type { NewRating, RatingList, WindowRating } from './schemas.ts';

/** Long enough to rate a weekend on Monday evening. */
const LISTED_PERIOD_MS = 3 * DAY_MS;

export async function listRatings(
  { database, clock }: Dependencies,
  spotId: string,
  userId: string | null,
  sport: Sport,
): Promise<RatingList> {
  await requireSpot(database, spotId);
  const now = clock.getTime();
  const endsAfter = addMilliseconds(now, -LISTED_PERIOD_MS);
  const windows = await selectSessionWindows(database, { spotIds: [spotId], sport, endsAfter });
  const [endedWindows, unendedWindows] = partition(windows, ({ end }) => new Date(end) <= now);

  const windowStarts = endedWindows.map(({ start }) => new Date(start));
  const starsByStart = userId
    ? await selectStarsByWindowStart(database, { spotId, userId, sport }, windowStarts)
    : undefined;
  return {
    ratings: endedWindows
      .map((window) => ({ window, stars: starsByStart?.get(window.start) ?? null }))
      .reverse(),
    runningWindow: unendedWindows.find(({ start }) => new Date(start) <= now) ?? null,
  };
}

export async function rateWindow(
  { database, clock }: Dependencies,
  spotId: string,
  userId: string,
  { sport, windowStart, stars }: NewRating,
): Promise<WindowRating> {
  await requireSpot(database, spotId);
  const ratedAt = clock.getTime();
  const start = new Date(windowStart);
  const [window] = await selectSessionWindows(database, { spotIds: [spotId], sport, start });
  if (!window) {
    const detail = `The spot has no window with sport=${sport} and windowStart=${windowStart}`;
    throw new ProblemError(404, 'window_not_found', detail);
  }
  if (new Date(window.end) > ratedAt) {
    const detail = `The window with windowStart=${windowStart} ends at ${window.end}`;
    throw new ProblemError(422, 'window_not_ended', detail);
  }

  const rating = { id: randomUUID(), spotId, userId, sport, windowStart: start, stars, ratedAt };
  await runInTransaction(database, async (transaction) => {
    // A concurrent account deletion then gives 401 instead of a foreign key error.
    await lockUser(transaction, userId);
    await upsertRating(transaction, rating);
  });
  return { window, stars };
}
