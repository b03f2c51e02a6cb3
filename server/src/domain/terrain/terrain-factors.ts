import { median, round } from 'es-toolkit';

import type { WaterType } from '../enums.ts';
import { computeLandCoverFactors, LAND_COVER } from './land-cover.ts';
import { computeReliefFactors } from './relief.ts';
import type { TerrainRay, TerrainSample } from './sample-grid.ts';

const RIDING_AREA_RADIUS_M = 60;
/** Noise of an elevation model over water. */
const WATER_LEVEL_TOLERANCE_M = 3;
/** Land cover maps tidal flats as bare ground or wetland. */
const RIDEABLE_CLASSES: readonly number[] = [LAND_COVER.water, LAND_COVER.bare, LAND_COVER.wetland];

export interface SpotTerrain {
  /** One factor in `(0, 1]` for each sector that the wind comes from. */
  factors: number[];
  /** False when the factors account for elevation only. */
  hasLandCover: boolean;
}

export type TerrainResult =
  | ({ status: 'computed' } & SpotTerrain)
  | { status: 'incomplete_elevation' | 'riding_area_on_land' };

/**
 * Elevation models have no tiles over open sea. A tile that was not downloaded looks the same, so
 * only land cover can prove that a missing elevation is sea level.
 */
export function fillSeaLevel(sample: TerrainSample, waterType: WaterType): TerrainSample {
  const isOpenSea =
    waterType === 'sea' && sample.elevationM === null && sample.landCoverClass === LAND_COVER.water;
  return isOpenSea ? { ...sample, elevationM: 0 } : sample;
}

function isLand({ elevationM, landCoverClass }: TerrainSample, waterLevelM: number): boolean {
  return (
    (elevationM !== null && Math.abs(elevationM - waterLevelM) > WATER_LEVEL_TOLERANCE_M) ||
    (landCoverClass !== null && !RIDEABLE_CLASSES.includes(landCoverClass))
  );
}

/** `sampledRays` hold the raster values at the points of `buildSampleGrid`. */
export function computeTerrainFactors(
  sampledRays: readonly TerrainRay[],
  waterType: WaterType,
): TerrainResult {
  const rays = sampledRays.map((ray) => ray.map((sample) => fillSeaLevel(sample, waterType)));

  const ridingArea = rays.flat().filter(({ distanceM }) => distanceM <= RIDING_AREA_RADIUS_M);
  const elevationsM = ridingArea.flatMap(({ elevationM }) => elevationM ?? []);
  if (elevationsM.length < ridingArea.length / 2) return { status: 'incomplete_elevation' };

  const waterLevelM = waterType === 'sea' ? 0 : median(elevationsM);
  const landSamples = ridingArea.filter((sample) => isLand(sample, waterLevelM));
  if (landSamples.length > ridingArea.length / 4) return { status: 'riding_area_on_land' };

  const reliefFactors = computeReliefFactors(rays, waterLevelM);
  if (!reliefFactors) return { status: 'incomplete_elevation' };

  const landCoverFactors = computeLandCoverFactors(rays);
  return {
    status: 'computed',
    factors: reliefFactors.map((factor, sector) =>
      round(factor * (landCoverFactors?.[sector] ?? 1), 2),
    ),
    hasLandCover: landCoverFactors !== null,
  };
}
