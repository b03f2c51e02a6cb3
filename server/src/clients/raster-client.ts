import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { mean, sortBy } from 'es-toolkit';

import { convertLatitudeSpanToMetres, type Position } from '../domain/terrain/sample-grid.ts';
import { type GeoTiffTile, isInsideTile, readTileHeader, readTileValues } from './geotiff-tile.ts';

/** Also the name of the layer's subdirectory. */
export type RasterLayer = 'elevation' | 'land-cover';

/** A value outside its range is a nodata marker that the file does not declare, such as -32768. */
const VALID_RANGES: Record<RasterLayer, { min: number; max: number }> = {
  elevation: { min: -500, max: 9000 },
  'land-cover': { min: 10, max: 100 },
};

export interface UnreadableFile {
  path: string;
  reason: string;
}

export interface RasterSamples {
  /** Keyed by the objects in `positions`. A position without data has no entry. */
  values: Map<Position, number>;
  /** Mean north-south pixel size behind `values`; `Infinity` when there are none. */
  resolutionM: number;
  unreadableFiles: UnreadableFile[];
}

export interface RasterClient {
  sampleLayer: (layer: RasterLayer, positions: readonly Position[]) => Promise<RasterSamples>;
}

async function listGeoTiffPaths(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const names = await readdir(directory, { recursive: true });
  return names
    .filter((name) => /\.tiff?$/i.test(name))
    .sort()
    .map((name) => join(directory, name));
}

/** Returns the readable tiles under `directory`, finest first. */
async function indexTiles(
  directory: string,
): Promise<{ tiles: GeoTiffTile[]; unreadableFiles: UnreadableFile[] }> {
  const tiles: GeoTiffTile[] = [];
  const unreadableFiles: UnreadableFile[] = [];
  const paths = await listGeoTiffPaths(directory).catch((error: unknown) => {
    unreadableFiles.push({ path: directory, reason: String(error) });
    return [];
  });
  for (const path of paths) {
    try {
      tiles.push(await readTileHeader(path));
    } catch (error) {
      unreadableFiles.push({ path, reason: String(error) });
    }
  }
  return { tiles: sortBy(tiles, ['pixelHeightDeg']), unreadableFiles };
}

/**
 * Reads the GeoTIFFs under `dataDirectory`, whatever their names. Each call indexes them anew, so
 * added tiles need no restart. A coarser tile supplies the values that a finer one lacks.
 */
export function createRasterClient(dataDirectory: string): RasterClient {
  return {
    async sampleLayer(layer, positions) {
      const { tiles, unreadableFiles } = await indexTiles(join(dataDirectory, layer));
      const { min, max } = VALID_RANGES[layer];
      const values = new Map<Position, number>();
      const resolutionsM: number[] = [];

      for (const tile of tiles) {
        const pendingPositions = positions.filter(
          (position) => isInsideTile(tile, position) && !values.has(position),
        );
        if (pendingPositions.length === 0) continue;

        try {
          for (const [position, value] of await readTileValues(tile, pendingPositions)) {
            if (!(value >= min && value <= max)) continue;
            values.set(position, value);
            resolutionsM.push(convertLatitudeSpanToMetres(tile.pixelHeightDeg));
          }
        } catch (error) {
          unreadableFiles.push({ path: tile.path, reason: String(error) });
        }
      }
      const resolutionM = values.size > 0 ? Math.round(mean(resolutionsM)) : Infinity;
      return { values, resolutionM, unreadableFiles };
    },
  };
}
