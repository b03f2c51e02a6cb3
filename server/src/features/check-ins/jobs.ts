import { addMilliseconds, DAY_MS } from '../../domain/time.ts';
import type { Job } from '../../jobs/job.ts';
import { publishOccupancy } from './occupancy.ts';
import {
  deleteCheckInsEndedBefore,
  endExpiredCheckIns,
  selectSpotIdsWithExpiredCheckIns,
} from './queries.ts';

/** Ended check-ins are a history of the user's locations, which no feature needs. */
const RETENTION_MS = DAY_MS;

export const expireCheckInsJob: Job = {
  name: 'expire-check-ins',
  schedule: '* * * * *',
  async run(dependencies, signal) {
    const { database, clock } = dependencies;
    const now = clock.getTime();
    for (const spotId of await selectSpotIdsWithExpiredCheckIns(database, now)) {
      if (signal.aborted) return;
      await endExpiredCheckIns(database, spotId, now);
      await publishOccupancy(dependencies, spotId);
    }
    await deleteCheckInsEndedBefore(database, addMilliseconds(now, -RETENTION_MS));
  },
};

export const checkInJobs: Job[] = [expireCheckInsJob];
