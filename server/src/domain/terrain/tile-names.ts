import { uniq } from 'es-toolkit';

import type { WaterType } from '../enums.ts';
import { LAND_COVER_DISTANCE_M } from './land-cover.ts';
import type { Position, TerrainRay } from './sample-grid.ts';
import { fillSeaLevel } from './terrain-factors.ts';

/** Returns the south-west corner of the tile around `position`, such as `['N45', 'E009']`. */
function formatTileCorner({ lat, lon }: Position, tileSizeDeg: number): [string, string] {
  const southDeg = Math.floor(lat / tileSizeDeg) * tileSizeDeg;
  const westDeg = Math.floor(lon / tileSizeDeg) * tileSizeDeg;
  return [
    (southDeg < 0 ? 'S' : 'N') + String(Math.abs(southDeg)).padStart(2, '0'),
    (westDeg < 0 ? 'W' : 'E') + String(Math.abs(westDeg)).padStart(3, '0'),
  ];
}

function formatCopernicusTileName(position: Position): string {
  const [south, west] = formatTileCorner(position, 1);
  return `Copernicus_DSM_COG_10_${south}_00_${west}_00_DEM.tif`;
}

function formatWorldCoverTileName(position: Position): string {
  const [south, west] = formatTileCorner(position, 3);
  return `ESA_WorldCover_10m_2021_v200_${south}${west}_Map.tif`;
}

export interface MissingTiles {
  elevation: string[];
  landCover: string[];
}

/** Returns the file names of the published tiles that hold the values missing from `rays`. */
export function listMissingTiles(rays: readonly TerrainRay[], waterType: WaterType): MissingTiles {
  const samples = rays.flat().map((sample) => fillSeaLevel(sample, waterType));
  const withoutElevation = samples.filter(({ elevationM }) => elevationM === null);
  const withoutLandCover = samples.filter(
    ({ distanceM, elevationM, landCoverClass }) =>
      landCoverClass === null &&
      (distanceM <= LAND_COVER_DISTANCE_M || (waterType === 'sea' && elevationM === null)),
  );
  return {
    elevation: uniq(withoutElevation.map(formatCopernicusTileName)),
    landCover: uniq(withoutLandCover.map(formatWorldCoverTileName)),
  };
}
