import { hash } from 'node:crypto';

import { range } from 'es-toolkit';

import type { Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { fitSpot } from '../../domain/learning/spot-fit.ts';
import { floorToHourMs, HOUR_MS } from '../../domain/time.ts';
import { selectArchivedModelHours } from '../forecasts/archive-queries.ts';
import { recomputeForecast } from '../forecasts/recompute.ts';
import { requireSpot } from '../spots/queries.ts';
import { selectSpotTerrain } from '../terrain/queries.ts';
import { selectObservations, selectRatings } from './evidence-queries.ts';
import { selectSpotFit, type SpotFitRecord, upsertSpotFit } from './queries.ts';
import { loadThermalPrior } from './thermal-prior-file.ts';

type RefitDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Returns `null` when the stored fit has the same inputs. Blocks the thread while it fits. */
export async function computeSpotFit(
  queryable: Queryable,
  spotId: string,
): Promise<SpotFitRecord | null> {
  const { lat, lon, thermal, timeZone, variantId } = await requireSpot(queryable, spotId);
  const terrain = (await selectSpotTerrain(queryable, spotId)) ?? null;
  const evidence = {
    site: { lat, lon, thermal, timeZone },
    terrainFactors: terrain?.factors ?? null,
    thermalPrior: loadThermalPrior(),
    observations: await selectObservations(queryable, spotId),
    ratings: await selectRatings(queryable, spotId),
  };
  const evidenceHash = hash('sha256', JSON.stringify(evidence));
  if ((await selectSpotFit(queryable, spotId))?.evidenceHash === evidenceHash) return null;

  const modelHours = await selectArchivedModelHours(queryable, spotId, [
    ...evidence.observations.map(({ timeMs }) => floorToHourMs(timeMs)),
    ...evidence.ratings.flatMap(({ startMs, endMs }) => range(startMs, endMs, HOUR_MS)),
  ]);
  const fit = fitSpot({ ...evidence, modelHours, currentVariantId: variantId });
  return { ...fit, terrain, evidenceHash };
}

/** If the process ends between the two steps, the next hourly refresh applies the fit. */
export async function publishSpotFit(
  dependencies: RefitDependencies,
  spotId: string,
  fit: SpotFitRecord,
): Promise<void> {
  const fittedAt = dependencies.clock.getTime();
  await runInTransaction(dependencies.database, (transaction) =>
    upsertSpotFit(transaction, { spotId, fit, fittedAt }),
  );
  await recomputeForecast(dependencies, spotId);
}

/** Re-fits one spot on the calling thread, so it suits commands and not a serving process. */
export async function refitSpot(dependencies: RefitDependencies, spotId: string): Promise<void> {
  const fit = await computeSpotFit(dependencies.database, spotId);
  if (fit) await publishSpotFit(dependencies, spotId, fit);
}
