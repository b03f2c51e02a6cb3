import { isEqual } from 'es-toolkit';

import { createRasterClient } from '../../clients/raster-client.ts';
import type { Database } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hasPoorerData } from '../../domain/terrain/data-quality.ts';
import type { Launch } from '../../domain/terrain/sample-grid.ts';
import { analyzeTerrain, type TerrainAnalysis } from './analysis.ts';
import {
  lockSpotTerrain,
  replaceTerrainRecord,
  selectTerrainRecord,
  type TerrainRecord,
} from './queries.ts';

export interface TerrainSpot extends Launch {
  id: string;
  slug: string;
}

type StoreOutcome = 'stored' | 'unchanged' | 'kept_existing';
export type TerrainOutcome = StoreOutcome | Exclude<TerrainAnalysis['status'], 'computed'>;

/** Bundled factors replace only bundled ones. Computed factors replace any from no better data. */
function isReplaceable(existing: TerrainRecord, candidate: TerrainRecord): boolean {
  return candidate.origin === 'bundled'
    ? existing.origin === 'bundled'
    : !hasPoorerData(candidate, existing);
}

export function storeTerrainRecord(
  database: Database,
  spotId: string,
  record: TerrainRecord,
): Promise<StoreOutcome> {
  return runInTransaction(database, async (transaction) => {
    await lockSpotTerrain(transaction, spotId);
    const existing = await selectTerrainRecord(transaction, spotId);
    if (isEqual(existing, record)) return 'unchanged';
    if (existing && !isReplaceable(existing, record)) return 'kept_existing';
    await replaceTerrainRecord(transaction, spotId, record);
    return 'stored';
  });
}

export async function storeTerrainAnalysis(
  database: Database,
  spotId: string,
  analysis: TerrainAnalysis,
): Promise<TerrainOutcome> {
  if (analysis.status !== 'computed') return analysis.status;
  const { factors, hasLandCover, elevationResolutionM } = analysis;
  return storeTerrainRecord(database, spotId, {
    origin: 'computed',
    factors,
    hasLandCover,
    elevationResolutionM,
  });
}

/** Computes and stores the factors of `spot`. Missing or corrupt rasters are logged, not thrown. */
export async function computeSpotTerrain(
  { config, database, logger }: Pick<Dependencies, 'config' | 'database' | 'logger'>,
  spot: TerrainSpot,
): Promise<void> {
  if (config.TERRAIN_DATA_DIRECTORY === undefined) return;

  const analysis = await analyzeTerrain(createRasterClient(config.TERRAIN_DATA_DIRECTORY), spot);
  for (const file of analysis.unreadableFiles) logger.warn(file, 'Terrain raster is unreadable');
  const outcome = await storeTerrainAnalysis(database, spot.id, analysis);
  logger.info(
    { slug: spot.slug, outcome, missingTiles: analysis.missingTiles },
    'Terrain analysed',
  );
}
