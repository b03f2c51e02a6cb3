import { normalizeDegrees } from '../angles.ts';

export const SECTOR_COUNT = 36;
const SECTOR_WIDTH_DEG = 360 / SECTOR_COUNT;

function getDirectionSector(dirDeg: number): number {
  return Math.floor(normalizeDegrees(dirDeg) / SECTOR_WIDTH_DEG);
}

/** Returns 1 when `factors` are not computed or `dirDeg` is unknown. */
export function getTerrainFactor(factors: readonly number[] | null, dirDeg: number | null): number {
  return dirDeg === null ? 1 : (factors?.[getDirectionSector(dirDeg)] ?? 1);
}
