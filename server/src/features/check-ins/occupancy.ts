import { sum } from 'es-toolkit';

import type { Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { incrementRevision, selectRevision } from '../../realtime/revisions.ts';
import { requireSpot } from '../spots/queries.ts';
import { selectCheckInCountsBySport } from './queries.ts';
import type { Occupancy } from './schemas.ts';

async function countOccupancy(
  queryable: Queryable,
  spotId: string,
  revision: number,
  now: Date,
): Promise<Occupancy> {
  const countsBySport = await selectCheckInCountsBySport(queryable, spotId, now);
  return { spotId, checkInCount: sum(Object.values(countsBySport)), countsBySport, revision };
}

export async function getOccupancy(
  { database, clock }: Dependencies,
  spotId: string,
): Promise<Occupancy> {
  await requireSpot(database, spotId);
  const revision = await selectRevision(database, 'occupancy_revisions', spotId);
  return countOccupancy(database, spotId, revision, clock.getTime());
}

/** Sends the current count to the spot's subscribers. Call it after the change has committed. */
export async function publishOccupancy(
  { database, clock, eventBus }: Pick<Dependencies, 'database' | 'clock' | 'eventBus'>,
  spotId: string,
): Promise<void> {
  const occupancy = await runInTransaction(database, async (transaction) => {
    const revision = await incrementRevision(transaction, 'occupancy_revisions', spotId);
    return countOccupancy(transaction, spotId, revision, clock.getTime());
  });
  eventBus.publishEvent(`occupancy:${spotId}`, { type: 'occupancy', ...occupancy });
}
