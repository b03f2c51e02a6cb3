import { statSync, truncateSync, writeFileSync } from 'node:fs';

import { beforeEach, expect, it } from 'vitest';

import { createRasterDirectory, writeRaster } from '../../test/raster-files.ts';
import { createRasterClient } from './raster-client.ts';

const CENTER = { lat: 54.4, lon: 11 };

let directory;
beforeEach(() => {
  directory = createRasterDirectory();
});

async function sampleElevation(...positions) {
  const samples = await createRasterClient(directory).sampleLayer('elevation', positions);
  return { ...samples, values: positions.map((position) => samples.values.get(position)) };
}

it('reads positions on both sides of a tile edge, whatever the files are named', async () => {
  writeRaster(`${directory}/elevation/first.tif`, () => 10, { east: 11 });
  writeRaster(`${directory}/elevation/nested/SECOND.TIFF`, () => 20, { west: 11 });

  const { values } = await sampleElevation(
    { lat: 54.4, lon: 10.9999 },
    { lat: 54.4, lon: 11.0001 },
  );

  expect(values).toEqual([10, 20]);
});

it('reads rows from north to south', async () => {
  writeRaster(`${directory}/elevation/tile.tif`, ({ lat }) => (lat > 54.4 ? 10 : 20));

  const { values } = await sampleElevation({ lat: 54.4001, lon: 11 }, { lat: 54.3999, lon: 11.05 });

  expect(values).toEqual([10, 20]);
});

it('takes the origin of a PixelIsPoint raster as the centre of its first pixel', async () => {
  writeRaster(`${directory}/elevation/tile.tif`, ({ lon }) => (lon < 10.901 ? 10 : 20), {
    west: 10.9,
    pixelDeg: 0.001,
    tags: { GTRasterTypeGeoKey: 2 },
  });

  const { values } = await sampleElevation(
    { lat: 54.4, lon: 10.8996 },
    { lat: 54.4, lon: 10.9006 },
  );

  expect(values).toEqual([10, 20]);
});

it('prefers the finest of overlapping tiles', async () => {
  writeRaster(`${directory}/elevation/coarse.tif`, () => 10, { pixelDeg: 0.01 });
  writeRaster(`${directory}/elevation/fine.tif`, () => 20, { pixelDeg: 0.001 });

  expect(await sampleElevation(CENTER)).toMatchObject({ values: [20], resolutionM: 111 });
});

it('fills the nodata of a fine tile from a coarser one', async () => {
  writeRaster(`${directory}/elevation/coarse.tif`, () => 10, { pixelDeg: 0.01 });
  writeRaster(`${directory}/elevation/fine.tif`, () => -99, { tags: { GDAL_NODATA: '-99\0' } });

  expect(await sampleElevation(CENTER)).toMatchObject({ values: [10], resolutionM: 1112 });
});

it.each([-32768, 32767, NaN])(
  'has no value for the undeclared nodata marker %d',
  async (marker) => {
    writeRaster(`${directory}/elevation/tile.tif`, () => marker);

    expect((await sampleElevation(CENTER)).values).toEqual([undefined]);
  },
);

it('has no value outside every tile', async () => {
  writeRaster(`${directory}/elevation/tile.tif`, () => 10, { east: 11.1 });

  expect((await sampleElevation({ lat: 54.4, lon: 11.1001 })).values).toEqual([undefined]);
});

it('treats a missing layer directory as having no tiles', async () => {
  expect(await sampleElevation(CENTER)).toMatchObject({ values: [undefined], unreadableFiles: [] });
});

it('reports a truncated file instead of reading its missing rows as 0', async () => {
  const path = `${directory}/elevation/tile.tif`;
  writeRaster(path, () => 10);
  truncateSync(path, Math.floor(statSync(path).size / 4));

  expect(await sampleElevation(CENTER)).toMatchObject({
    values: [undefined],
    unreadableFiles: [{ path }],
  });
});

it('reports a file that is no GeoTIFF and reads the others', async () => {
  const path = `${directory}/elevation/download.tif`;
  writeRaster(`${directory}/elevation/tile.tif`, () => 10);
  writeFileSync(path, '<Error>NoSuchKey</Error>');

  expect(await sampleElevation(CENTER)).toMatchObject({
    values: [10],
    unreadableFiles: [{ path }],
  });
});

it('names the required coordinate system for a projected raster', async () => {
  writeRaster(`${directory}/elevation/utm.tif`, () => 10, {
    tags: { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 32632 },
  });

  const { unreadableFiles } = await sampleElevation(CENTER);

  expect(unreadableFiles[0].reason).toContain('EPSG:4326');
});
