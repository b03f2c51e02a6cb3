import type { Job } from '../../jobs/job.ts';
import { selectAddedSpotsWithoutTerrain } from './queries.ts';
import { computeSpotTerrain } from './service.ts';

/**
 * Covers an activation whose background task was interrupted, or whose tiles arrived later. The
 * spot's next refresh applies the factors.
 */
export const computeMissingTerrainJob: Job = {
  name: 'compute-missing-terrain',
  schedule: '10 * * * *',
  async run(dependencies, signal) {
    for (const spot of await selectAddedSpotsWithoutTerrain(dependencies.database)) {
      if (signal.aborted) return;
      await computeSpotTerrain(dependencies, spot);
    }
  },
};

export const terrainJobs: Job[] = [computeMissingTerrainJob];
