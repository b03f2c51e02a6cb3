import type { RasterClient, UnreadableFile } from '../../clients/raster-client.ts';
import { buildSampleGrid, type Launch } from '../../domain/terrain/sample-grid.ts';
import { computeTerrainFactors, type TerrainResult } from '../../domain/terrain/terrain-factors.ts';
import { listMissingTiles, type MissingTiles } from '../../domain/terrain/tile-names.ts';

export type TerrainAnalysis = TerrainResult & {
  elevationResolutionM: number;
  missingTiles: MissingTiles;
  unreadableFiles: UnreadableFile[];
};

export async function analyzeTerrain(
  rasters: RasterClient,
  launch: Launch,
): Promise<TerrainAnalysis> {
  const grid = buildSampleGrid(launch);
  const elevation = await rasters.sampleLayer('elevation', grid.flat());
  const landCover = await rasters.sampleLayer('land-cover', grid.flat());
  const rays = grid.map((points) =>
    points.map((point) => ({
      elevationM: elevation.values.get(point) ?? null,
      landCoverClass: landCover.values.get(point) ?? null,
      ...point,
    })),
  );

  return {
    ...computeTerrainFactors(rays, launch.waterType),
    elevationResolutionM: elevation.resolutionM,
    missingTiles: listMissingTiles(rays, launch.waterType),
    unreadableFiles: [...elevation.unreadableFiles, ...landCover.unreadableFiles],
  };
}
