import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { refreshSpots } from '../forecasts/refresh.ts';
import { updateLearningStatus } from '../reports/service.ts';
import { computeSpotTerrain } from '../terrain/service.ts';
import { lockUser } from '../users/queries.ts';
import { requireSpot, updateCatalogueSpotToEstimating } from './queries.ts';
import type { Spot } from './schemas.ts';

/**
 * Returns without waiting for the terrain and the first forecast. If that task fails or the server
 * stops first, the refresh job computes the forecast.
 */
export async function activateSpot(
  dependencies: Dependencies,
  spotId: string,
  userId: string,
): Promise<Spot> {
  const { database, clock, backgroundTasks } = dependencies;
  const isActivated = await runInTransaction(database, async (transaction) => {
    // A concurrent account deletion then gives 401 instead of a foreign key error.
    await lockUser(transaction, userId);
    return updateCatalogueSpotToEstimating(transaction, {
      spotId,
      userId,
      addedAt: clock.getTime(),
    });
  });
  // A catalogue spot can already have enough reports.
  if (isActivated) await updateLearningStatus(database, spotId);
  const spot = await requireSpot(database, spotId);
  if (isActivated) {
    backgroundTasks.startTask('compute-first-forecast', async (signal) => {
      await computeSpotTerrain(dependencies, spot);
      await refreshSpots(dependencies, [spot], signal);
    });
  }
  return spot;
}
