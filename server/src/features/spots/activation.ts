import type { Dependencies } from '../../dependencies.ts';
import { requireSpot, updateCatalogueSpotToEstimating } from './queries.ts';
import type { Spot } from './schemas.ts';

export async function activateSpot(
  dependencies: Dependencies,
  spotId: string,
  userId: string,
): Promise<Spot> {
  const { database, clock } = dependencies;
  await updateCatalogueSpotToEstimating(database, { spotId, userId, addedAt: clock.getTime() });
  return requireSpot(database, spotId);
}
