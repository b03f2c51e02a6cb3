import { writeFile } from 'node:fs/promises';

import { isEqual, pick, sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../../db/database.ts';
import { hasPoorerData } from '../../domain/terrain/data-quality.ts';
import { SECTOR_COUNT } from '../../domain/terrain/sectors.ts';
import { readJsonFile } from '../../json-file.ts';
import type { TerrainAnalysis } from './analysis.ts';
import { deleteOtherBundledTerrain } from './queries.ts';
import { storeTerrainRecord, type TerrainOutcome, type TerrainSpot } from './service.ts';

const DATA_FILE_URL = new URL('../../../data/terrain-factors.json', import.meta.url);

const bundledTerrainSchema = z.strictObject({
  slug: z.string(),
  spotId: z.string(),
  /** The catalogue values that the factors were computed for. */
  launch: z.strictObject({ lat: z.number(), lon: z.number(), seawardBearingDeg: z.number() }),
  hasLandCover: z.boolean(),
  elevationResolutionM: z.int(),
  factors: z.array(z.number().positive().max(1)).length(SECTOR_COUNT),
});
type BundledTerrain = z.infer<typeof bundledTerrainSchema>;

export function readBundledTerrain(): BundledTerrain[] {
  return readJsonFile(DATA_FILE_URL, z.array(bundledTerrainSchema));
}

/** Writes one spot per line, so that a diff shows which spots changed. */
export async function writeBundledTerrain(entries: readonly BundledTerrain[]): Promise<void> {
  const lines = sortBy(entries, ['slug']).map((entry) => JSON.stringify(entry));
  await writeFile(DATA_FILE_URL, `[\n${lines.join(',\n')}\n]\n`);
}

/** Keeps `existing` when `analysis` has poorer or no data, unless the launch has moved since. */
export function mergeBundledTerrain(
  spot: TerrainSpot,
  analysis: TerrainAnalysis,
  existing: BundledTerrain | undefined,
): { entry: BundledTerrain | undefined; outcome: TerrainOutcome } {
  const launch = pick(spot, ['lat', 'lon', 'seawardBearingDeg']);
  const current = isEqual(existing?.launch, launch) ? existing : undefined;
  if (analysis.status !== 'computed') return { entry: current, outcome: analysis.status };
  if (current && hasPoorerData(analysis, current))
    return { entry: current, outcome: 'kept_existing' };

  const entry = {
    slug: spot.slug,
    spotId: spot.id,
    launch,
    ...pick(analysis, ['hasLandCover', 'elevationResolutionM', 'factors']),
  };
  return { entry, outcome: isEqual(entry, current) ? 'unchanged' : 'stored' };
}

/**
 * Makes the stored bundled factors equal to `entries`, which default to the data file. Factors
 * that the operator computed stay. Runs after the catalogue is loaded.
 */
export async function loadBundledTerrain(
  database: Database,
  entries = readBundledTerrain(),
): Promise<void> {
  for (const { spotId, factors, hasLandCover, elevationResolutionM } of entries) {
    await storeTerrainRecord(database, spotId, {
      origin: 'bundled',
      factors,
      hasLandCover,
      elevationResolutionM,
    });
  }
  await deleteOtherBundledTerrain(
    database,
    entries.map(({ spotId }) => spotId),
  );
}
