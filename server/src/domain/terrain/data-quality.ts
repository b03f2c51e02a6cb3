/** Separates 30 m from 90 m data, and ignores a few voids filled from a coarser tile. */
const COARSER_RESOLUTION_RATIO = 1.25;

export interface TerrainDataQuality {
  hasLandCover: boolean;
  elevationResolutionM: number;
}

export function hasPoorerData(
  candidate: TerrainDataQuality,
  existing: TerrainDataQuality,
): boolean {
  return (
    (existing.hasLandCover && !candidate.hasLandCover) ||
    candidate.elevationResolutionM > COARSER_RESOLUTION_RATIO * existing.elevationResolutionM
  );
}
