import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { writeArrayBuffer } from 'geotiff';
import { onTestFinished } from 'vitest';

/** A launch that faces west, at the centre of the default extent of `writeRaster`. */
export const LAUNCH = { lat: 54.4, lon: 11, seawardBearingDeg: 270, waterType: 'sea' };

/** Returns an empty directory that is removed after the current test. */
export function createRasterDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'rasters-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Writes a GeoTIFF whose pixels hold `getValue({ lat, lon })` at their centres. */
export function writeRaster(path, getValue, options = {}) {
  const {
    west = 10.9,
    east = 11.1,
    south = 54.35,
    north = 54.45,
    pixelDeg = 0.001,
    tags,
  } = options;
  const width = Math.round((east - west) / pixelDeg);
  const height = Math.round((north - south) / pixelDeg);
  const values = Float32Array.from({ length: width * height }, (_value, index) =>
    getValue({
      lat: north - (Math.floor(index / width) + 0.5) * pixelDeg,
      lon: west + ((index % width) + 0.5) * pixelDeg,
    }),
  );
  const bytes = writeArrayBuffer(values, {
    width,
    height,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [pixelDeg, pixelDeg, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    ...tags,
  });
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, new Uint8Array(bytes));
}

/** Sea level, with a 600 m ridge that runs north to south 1.3 km east of `LAUNCH`. */
export function getRidgeElevationM({ lon }) {
  return lon > 11.02 && lon < 11.03 ? 600 : 0;
}
