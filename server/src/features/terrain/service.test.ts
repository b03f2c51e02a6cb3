import { truncateSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import {
  createRasterDirectory,
  getRidgeElevationM,
  LAUNCH,
  writeRaster,
} from '../../../test/raster-files.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { loadBundledTerrain } from './bundled-terrain.ts';
import { computeMissingTerrainJob } from './jobs.ts';
import { selectSpotTerrain } from './queries.ts';
import { computeSpotTerrain, storeTerrainRecord } from './service.ts';

const server = setUpTestServer();

function buildRecord(factor, overrides = {}) {
  return {
    origin: 'computed',
    hasLandCover: true,
    elevationResolutionM: 31,
    factors: Array(36).fill(factor),
    ...overrides,
  };
}

async function selectFirstFactor(spot) {
  return (await selectSpotTerrain(server.database, spot.id))?.factors[0];
}

async function configureRasterDirectory() {
  const directory = createRasterDirectory();
  await server.restartServer({ environment: { TERRAIN_DATA_DIRECTORY: directory } });
  return directory;
}

describe('computeSpotTerrain', () => {
  it('stores the factors in sector order', async () => {
    writeRaster(`${await configureRasterDirectory()}/elevation/tile.tif`, getRidgeElevationM);
    const spot = await createSpot(server, LAUNCH);

    await computeSpotTerrain(server, spot);

    const { factors } = await selectSpotTerrain(server.database, spot.id);
    expect(factors).toHaveLength(36);
    expect([factors[9], factors[27]]).toEqual([expect.closeTo(0.57, 1), 1]);
  });

  it('stores nothing without TERRAIN_DATA_DIRECTORY', async () => {
    const spot = await createSpot(server, LAUNCH);

    await computeSpotTerrain(server, spot);

    expect(await selectSpotTerrain(server.database, spot.id)).toBeUndefined();
  });

  it('logs a corrupt tile and keeps the stored factors', async () => {
    const path = `${await configureRasterDirectory()}/elevation/tile.tif`;
    writeRaster(path, getRidgeElevationM);
    truncateSync(path, 5000);
    const spot = await createSpot(server, LAUNCH);
    await storeTerrainRecord(server.database, spot.id, buildRecord(0.8));

    await computeSpotTerrain(server, spot);

    expect(await selectFirstFactor(spot)).toBe(0.8);
    expect(server.logLines).toContainEqual(expect.stringContaining(path));
  });
});

describe('storeTerrainRecord', () => {
  it.each([
    { data: 'equal data', overrides: {}, expectedFactor: 0.6 },
    { data: 'no land cover', overrides: { hasLandCover: false }, expectedFactor: 0.8 },
    { data: 'coarser elevation', overrides: { elevationResolutionM: 93 }, expectedFactor: 0.8 },
  ])(
    'leaves $expectedFactor when 0.6 from $data follows 0.8',
    async ({ overrides, expectedFactor }) => {
      const spot = await createSpot(server);
      await storeTerrainRecord(server.database, spot.id, buildRecord(0.8, { origin: 'bundled' }));

      await storeTerrainRecord(server.database, spot.id, buildRecord(0.6, overrides));

      expect(await selectFirstFactor(spot)).toBe(expectedFactor);
    },
  );
});

describe('loadBundledTerrain', () => {
  it('stores each factor once when two instances start together', async () => {
    const spot = await createSpot(server);
    const entries = [buildRecord(0.8, { spotId: spot.id })];

    await Promise.all([
      loadBundledTerrain(server.database, entries),
      loadBundledTerrain(server.database, entries),
    ]);

    expect(await selectSpotTerrain(server.database, spot.id)).toEqual({
      factors: Array(36).fill(0.8),
      hasLandCover: true,
    });
  });

  it('updates the factors of an earlier data file', async () => {
    const spot = await createSpot(server);
    await loadBundledTerrain(server.database, [buildRecord(0.8, { spotId: spot.id })]);

    await loadBundledTerrain(server.database, [buildRecord(0.6, { spotId: spot.id })]);

    expect(await selectFirstFactor(spot)).toBe(0.6);
  });

  it('keeps the factors that the operator computed', async () => {
    const spot = await createSpot(server);
    await storeTerrainRecord(server.database, spot.id, buildRecord(0.8, { origin: 'computed' }));

    await loadBundledTerrain(server.database, [buildRecord(0.6, { spotId: spot.id })]);

    expect(await selectFirstFactor(spot)).toBe(0.8);
  });

  it.each([
    { origin: 'bundled', expectedFactor: undefined },
    { origin: 'computed', expectedFactor: 0.8 },
  ])(
    'leaves $expectedFactor of $origin factors that the data file lacks',
    async ({ origin, expectedFactor }) => {
      const spot = await createSpot(server);
      await storeTerrainRecord(server.database, spot.id, buildRecord(0.8, { origin }));

      await loadBundledTerrain(server.database, []);

      expect(await selectFirstFactor(spot)).toBe(expectedFactor);
    },
  );
});

describe('computeMissingTerrainJob', () => {
  it('computes the factors of an added spot that has none', async () => {
    writeRaster(`${await configureRasterDirectory()}/elevation/tile.tif`, () => 0);
    const spot = await createSpot(server, { ...LAUNCH, addedAt: server.clock.getTime() });

    await server.runJob(computeMissingTerrainJob);

    expect(await selectFirstFactor(spot)).toBe(1);
  });

  it('skips a spot that nobody has added', async () => {
    writeRaster(`${await configureRasterDirectory()}/elevation/tile.tif`, () => 0);
    const spot = await createSpot(server, { ...LAUNCH, status: 'catalogue' });

    await server.runJob(computeMissingTerrainJob);

    expect(await selectFirstFactor(spot)).toBeUndefined();
  });
});
