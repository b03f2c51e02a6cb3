import { sumBy } from 'es-toolkit';

import { averageRaysBySector, type TerrainRay } from './sample-grid.ts';

/** ESA WorldCover classes. */
export const LAND_COVER = {
  trees: 10,
  shrub: 20,
  grass: 30,
  crop: 40,
  builtUp: 50,
  bare: 60,
  snow: 70,
  water: 80,
  wetland: 90,
  mangroves: 95,
  moss: 100,
} as const;

const WATER_ROUGHNESS_LENGTH_M = 0.0002;
const ROUGHNESS_LENGTHS_M = new Map<number | null, number>([
  [LAND_COVER.trees, 1],
  [LAND_COVER.shrub, 0.25],
  [LAND_COVER.grass, 0.03],
  [LAND_COVER.crop, 0.1],
  [LAND_COVER.builtUp, 1.5],
  [LAND_COVER.bare, 0.005],
  [LAND_COVER.snow, 0.001],
  [LAND_COVER.water, WATER_ROUGHNESS_LENGTH_M],
  [LAND_COVER.wetland, 0.03],
  [LAND_COVER.mangroves, 1],
  [LAND_COVER.moss, 0.01],
]);

const FORECAST_HEIGHT_M = 10;
/** Height at which the wind is taken to be independent of the local surface. */
const BLENDING_HEIGHT_M = 60;
/** Leaves 14% of the shelter after 1 km of water, which is 50 heights of a 20 m obstacle. */
const RECOVERY_LENGTH_M = 500;
export const LAND_COVER_DISTANCE_M = 4 * RECOVERY_LENGTH_M;
const MIN_KNOWN_WEIGHT_SHARE = 0.9;

/** Logarithmic wind profile: speed at `FORECAST_HEIGHT_M` over speed at `BLENDING_HEIGHT_M`. */
function computeProfileRatio(roughnessLengthM: number): number {
  return (
    Math.log(FORECAST_HEIGHT_M / roughnessLengthM) / Math.log(BLENDING_HEIGHT_M / roughnessLengthM)
  );
}

function computeWeight({ distanceM }: { distanceM: number }): number {
  return Math.exp(-distanceM / RECOVERY_LENGTH_M);
}

function computeRayFactor(ray: TerrainRay): number | null {
  const samples = ray.filter(({ distanceM }) => distanceM <= LAND_COVER_DISTANCE_M);
  const surfaces = samples.flatMap(({ distanceM, landCoverClass }) => {
    const roughnessLengthM = ROUGHNESS_LENGTHS_M.get(landCoverClass);
    return roughnessLengthM === undefined ? [] : [{ distanceM, roughnessLengthM }];
  });

  const knownWeight = sumBy(surfaces, computeWeight);
  if (knownWeight < MIN_KNOWN_WEIGHT_SHARE * sumBy(samples, computeWeight)) return null;

  const weightedRatioSum = sumBy(
    surfaces,
    (surface) => computeWeight(surface) * computeProfileRatio(surface.roughnessLengthM),
  );
  return weightedRatioSum / knownWeight / computeProfileRatio(WATER_ROUGHNESS_LENGTH_M);
}

/**
 * Returns a factor per sector from the upwind roughness, relative to open water, or `null` when
 * the land cover of any ray is incomplete.
 */
export function computeLandCoverFactors(rays: readonly TerrainRay[]): number[] | null {
  const rayFactors = rays.map(computeRayFactor);
  return rayFactors.every((factor) => factor !== null) ? averageRaysBySector(rayFactors) : null;
}
