import { selectRow } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { selectSpotIdsToRefit } from './evidence-queries.ts';
import { publishSpotFit } from './refit.ts';
import { createRefitThread } from './refit-thread.ts';

async function refitSpots(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { config, database, logger } = dependencies;
  const thread = createRefitThread(config.DATABASE_URL);
  try {
    for (const spotId of await selectSpotIdsToRefit(database)) {
      try {
        const fit = await thread.requestSpotFit(spotId, signal);
        if (fit) await publishSpotFit(dependencies, spotId, fit);
      } catch (error) {
        if (signal.aborted) return;
        logger.error({ err: error, spotId }, 'Re-fit failed');
        // Rejects during a database outage, so that the job stays due and is retried.
        await selectRow(database, 'SELECT 1');
      }
    }
  } finally {
    await thread.terminateWorker();
  }
}

export const refitSpotsJob: Job = { name: 'refit-spots', schedule: '20 1 * * *', run: refitSpots };

export const learningJobs: Job[] = [refitSpotsJob];
