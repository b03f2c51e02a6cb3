import type { RasterClient } from '../../clients/raster-client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recomputeForecast } from '../forecasts/recompute.ts';
import { refitSpot } from '../learning/refit.ts';
import { analyzeTerrain } from './analysis.ts';
import { mergeBundledTerrain, readBundledTerrain, writeBundledTerrain } from './bundled-terrain.ts';
import type { SpotReport } from './report.ts';
import { storeTerrainAnalysis, type TerrainSpot } from './service.ts';

/** Returns the spots with `slugs`, or every spot when `slugs` is empty. */
export function filterSpotsBySlug(
  spots: readonly TerrainSpot[],
  slugs: readonly string[],
): TerrainSpot[] {
  const normalizedSlugs = slugs.map((slug) => slug.trim().toLowerCase());
  const unknownSlug = normalizedSlugs.find((slug) => !spots.some((spot) => spot.slug === slug));
  if (unknownSlug !== undefined) throw new Error(`No catalogue spot has slug=${unknownSlug}`);
  return spots.filter(({ slug }) => slugs.length === 0 || normalizedSlugs.includes(slug));
}

export async function updateStoredTerrain(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  rasters: RasterClient,
  spots: readonly TerrainSpot[],
): Promise<SpotReport[]> {
  const reports: SpotReport[] = [];
  for (const spot of spots) {
    const analysis = await analyzeTerrain(rasters, spot);
    const outcome = await storeTerrainAnalysis(dependencies.database, spot.id, analysis);
    if (outcome === 'stored') {
      // A spot with a learned correction keeps its previous factors until it is re-fitted.
      await refitSpot(dependencies, spot.id);
      await recomputeForecast(dependencies, spot.id);
    }
    reports.push({ slug: spot.slug, analysis, outcome });
  }
  return reports;
}

export async function updateBundledTerrain(
  rasters: RasterClient,
  spots: readonly TerrainSpot[],
): Promise<SpotReport[]> {
  const entriesBySpotId = new Map(readBundledTerrain().map((entry) => [entry.spotId, entry]));
  const reports: SpotReport[] = [];
  for (const spot of spots) {
    const analysis = await analyzeTerrain(rasters, spot);
    const { entry, outcome } = mergeBundledTerrain(spot, analysis, entriesBySpotId.get(spot.id));
    if (entry) entriesBySpotId.set(spot.id, entry);
    else entriesBySpotId.delete(spot.id);
    reports.push({ slug: spot.slug, analysis, outcome });
  }
  await writeBundledTerrain([...entriesBySpotId.values()]);
  return reports;
}
