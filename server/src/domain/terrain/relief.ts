import { clamp, mean, zip } from 'es-toolkit';

import { convertToDegrees } from '../angles.ts';
import { averageRaysBySector, getCircularWindows, type TerrainRay } from './sample-grid.ts';

/** Smaller angles are dunes, or the trees in a surface model, which land cover accounts for. */
const IGNORED_ANGLE_DEG = 3;
const REDUCTION_PER_DEGREE = 0.025;
const MIN_FACTOR = 0.5;
/** Assumed upper limit of the mean gradient inside a void (45°). */
const MAX_VOID_GRADIENT = 1;
/** Accepted worst-case error of a factor due to voids: 1 kt at the 14 kt windsurf threshold. */
const VOID_TOLERANCE = 0.07;

/** Horizon angles with the voids of a ray as low and as high as they can be. */
interface HorizonBounds {
  minDeg: number;
  maxDeg: number;
}

function computeHorizonBounds(ray: TerrainRay, waterLevelM: number): HorizonBounds {
  const knownPoints = ray.flatMap(({ distanceM, elevationM }) =>
    elevationM === null ? [] : [{ distanceM, heightM: elevationM - waterLevelM }],
  );
  const voidPoints = ray
    .filter(({ elevationM }) => elevationM === null)
    .map(({ distanceM }) => ({
      distanceM,
      heightM: Math.min(
        MAX_VOID_GRADIENT * distanceM,
        ...knownPoints.map(
          (known) => known.heightM + MAX_VOID_GRADIENT * Math.abs(known.distanceM - distanceM),
        ),
      ),
    }));

  return {
    minDeg: computeHorizonAngleDeg(knownPoints),
    maxDeg: computeHorizonAngleDeg([...knownPoints, ...voidPoints]),
  };
}

function computeHorizonAngleDeg(points: readonly { distanceM: number; heightM: number }[]): number {
  const gradients = points.map(({ distanceM, heightM }) => heightM / distanceM);
  return convertToDegrees(Math.atan(Math.max(0, ...gradients)));
}

/** Terrain deflects the wind into a valley, so a sector is as open as its more open neighbour. */
function computeSectorAnglesDeg(rayAnglesDeg: readonly number[]): number[] {
  return getCircularWindows(averageRaysBySector(rayAnglesDeg), 1).map((anglesDeg) =>
    Math.min(...anglesDeg),
  );
}

/**
 * Angles count from the most open sector, because weather models already slow the wind in a valley
 * as a whole. What they miss is the difference between its directions.
 */
function convertAnglesToFactors(anglesDeg: readonly number[], mostOpenDeg: number): number[] {
  return anglesDeg.map((angleDeg) =>
    clamp(1 - REDUCTION_PER_DEGREE * (angleDeg - mostOpenDeg - IGNORED_ANGLE_DEG), MIN_FACTOR, 1),
  );
}

/**
 * Returns a factor per sector from the upwind horizon angle (Winstral's Sx), or `null` when missing
 * elevations could hide terrain that changes a factor by more than `VOID_TOLERANCE`.
 */
export function computeReliefFactors(
  rays: readonly TerrainRay[],
  waterLevelM: number,
): number[] | null {
  const bounds = rays.map((ray) => computeHorizonBounds(ray, waterLevelM));
  const minAnglesDeg = computeSectorAnglesDeg(bounds.map(({ minDeg }) => minDeg));
  const maxAnglesDeg = computeSectorAnglesDeg(bounds.map(({ maxDeg }) => maxDeg));

  const maxFactors = convertAnglesToFactors(minAnglesDeg, Math.min(...maxAnglesDeg));
  const minFactors = convertAnglesToFactors(maxAnglesDeg, Math.min(...minAnglesDeg));
  const factorBounds = zip(minFactors, maxFactors);
  const isCertain = factorBounds.every(([min, max]) => (max - min) / 2 <= VOID_TOLERANCE);
  return isCertain ? factorBounds.map(mean) : null;
}
