import { type FileHandle, open } from 'node:fs/promises';

import { groupBy } from 'es-toolkit';
import { GeoTIFF, type GeoTIFFImage } from 'geotiff';

import type { Position } from '../domain/terrain/sample-grid.ts';

const EPSG_WGS_84 = 4326;
const MODEL_TYPE_GEOGRAPHIC = 2;
const RASTER_TYPE_PIXEL_IS_POINT = 2;

type ByteSource = Parameters<typeof GeoTIFF.fromSource>[0];

/** Georeferencing of a north-up GeoTIFF. `westDeg` and `northDeg` are outer pixel edges. */
export interface GeoTiffTile {
  path: string;
  westDeg: number;
  northDeg: number;
  pixelWidthDeg: number;
  pixelHeightDeg: number;
  columnCount: number;
  rowCount: number;
}

interface Pixel {
  column: number;
  row: number;
}

/**
 * Replaces the source of geotiff's `fromFile`, which pads a truncated file with zeros that then
 * read as sea level, and leaks its file descriptor when the header is invalid.
 */
function createByteSource(file: FileHandle, fileSize: number): ByteSource {
  const fetchSlice: ByteSource['fetchSlice'] = async ({ offset, length }) => {
    const bytes = new Uint8Array(Math.min(length, fileSize));
    const { bytesRead } = await file.read(bytes, 0, bytes.length, offset);
    return { offset, length: bytesRead, data: bytes.buffer.slice(0, bytesRead) };
  };
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- geotiff does not export the BaseSource class.
  return {
    fileSize,
    fetchSlice,
    fetch: (slices) => Promise.all(slices.map(async (slice) => (await fetchSlice(slice)).data)),
    close: () => file.close(),
  };
}

async function readImage<T>(
  path: string,
  readResult: (image: GeoTIFFImage) => T | Promise<T>,
): Promise<T> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const tiff = await GeoTIFF.fromSource(createByteSource(file, size));
    return await readResult(await tiff.getImage());
  } finally {
    await file.close();
  }
}

export function readTileHeader(path: string): Promise<GeoTiffTile> {
  return readImage(path, (image) => {
    const geoKeys = image.getGeoKeys();
    if (
      geoKeys?.GTModelTypeGeoKey !== MODEL_TYPE_GEOGRAPHIC ||
      geoKeys.GeographicTypeGeoKey !== EPSG_WGS_84
    ) {
      throw new Error(`The coordinate system must be EPSG:${EPSG_WGS_84}`);
    }
    if (image.getSamplesPerPixel() !== 1) {
      throw new Error(`Expected 1 band, found ${image.getSamplesPerPixel()}`);
    }

    const [originLon = NaN, originLat = NaN] = image.getOrigin();
    const [lonStepDeg = NaN, latStepDeg = NaN] = image.getResolution();
    if (!(lonStepDeg > 0 && latStepDeg < 0)) {
      throw new Error(`Expected a north-up raster, found pixel size ${lonStepDeg}, ${latStepDeg}`);
    }

    // With PixelIsPoint the origin is the centre of the first pixel, and geotiff does not shift it.
    const shiftPixels = geoKeys.GTRasterTypeGeoKey === RASTER_TYPE_PIXEL_IS_POINT ? 0.5 : 0;
    return {
      path,
      westDeg: originLon - shiftPixels * lonStepDeg,
      northDeg: originLat - shiftPixels * latStepDeg,
      pixelWidthDeg: lonStepDeg,
      pixelHeightDeg: -latStepDeg,
      columnCount: image.getWidth(),
      rowCount: image.getHeight(),
    };
  });
}

function locatePixel(tile: GeoTiffTile, { lat, lon }: Position): Pixel {
  return {
    column: Math.floor((lon - tile.westDeg) / tile.pixelWidthDeg),
    row: Math.floor((tile.northDeg - lat) / tile.pixelHeightDeg),
  };
}

export function isInsideTile(tile: GeoTiffTile, position: Position): boolean {
  const { column, row } = locatePixel(tile, position);
  return column >= 0 && column < tile.columnCount && row >= 0 && row < tile.rowCount;
}

/** Returns the values at `positions`, which lie inside `tile`. A nodata pixel has no entry. */
export function readTileValues(
  tile: GeoTiffTile,
  positions: readonly Position[],
): Promise<Map<Position, number>> {
  return readImage(tile.path, async (image) => {
    const noDataValue = image.getGDALNoData();
    const blockWidth = image.getTileWidth();
    const blockHeight = image.getTileHeight();
    const pixelsByBlock = groupBy(
      positions.map((position) => ({ position, ...locatePixel(tile, position) })),
      ({ column, row }) => `${Math.floor(column / blockWidth)},${Math.floor(row / blockHeight)}`,
    );

    // Decoding is synchronous, so one block at a time keeps each pause of the event loop short.
    const values = new Map<Position, number>();
    for (const pixels of Object.values(pixelsByBlock)) {
      const columns = pixels.map(({ column }) => column);
      const rows = pixels.map(({ row }) => row);
      const left = Math.min(...columns);
      const top = Math.min(...rows);
      const raster = await image.readRasters({
        window: [left, top, Math.max(...columns) + 1, Math.max(...rows) + 1],
        interleave: true,
      });

      for (const { position, column, row } of pixels) {
        const value = raster[(row - top) * raster.width + (column - left)];
        if (value !== undefined && value !== noDataValue) values.set(position, value);
      }
    }
    return values;
  });
}
