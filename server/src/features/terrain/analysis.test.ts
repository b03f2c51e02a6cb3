import { describe, expect, it } from 'vitest';

import {
  createRasterDirectory,
  getRidgeElevationM,
  LAUNCH,
  writeRaster,
} from '../../../test/raster-files.ts';
import { createRasterClient } from '../../clients/raster-client.ts';
import { LAND_COVER } from '../../domain/terrain/land-cover.ts';
import { analyzeTerrain } from './analysis.ts';

const SECTOR = { north: 0, east: 9, south: 18, west: 27 };

function analyzeRasters({
  getElevationM = () => 0,
  getLandCover,
  elevationExtent,
  landCoverExtent,
  launch,
}) {
  const directory = createRasterDirectory();
  writeRaster(`${directory}/elevation/tile.tif`, getElevationM, elevationExtent);
  if (getLandCover) writeRaster(`${directory}/land-cover/tile.tif`, getLandCover, landCoverExtent);
  return analyzeTerrain(createRasterClient(directory), { ...LAUNCH, ...launch });
}

/** Water west of `shoreLon`, and `landCoverClass` east of it. */
function createShore(landCoverClass, shoreLon = LAUNCH.lon) {
  return ({ lon }) => (lon > shoreLon ? landCoverClass : LAND_COVER.water);
}

describe('relief', () => {
  it('gives a flat coast 36 factors of 1', async () => {
    const { factors } = await analyzeRasters({ getElevationM: () => 0 });

    expect(factors).toEqual(Array(36).fill(1));
  });

  it('weakens only the wind that comes over a ridge', async () => {
    const { factors } = await analyzeRasters({ getElevationM: getRidgeElevationM });

    expect(factors[SECTOR.east]).toBeCloseTo(0.57, 1);
    expect(factors[SECTOR.west]).toBe(1);
  });

  it('keeps the wind along a valley lake, although mountains close both ends', async () => {
    const isLake = ({ lat, lon }) => Math.abs(lat - 54.4) < 0.035 && Math.abs(lon - 10.995) < 0.02;

    const { factors } = await analyzeRasters({
      getElevationM: (position) => (isLake(position) ? 1800 : 2400),
      launch: { waterType: 'lake' },
    });

    expect([factors[SECTOR.north], factors[SECTOR.south]]).toEqual([1, 1]);
    expect(factors[SECTOR.east]).toBeLessThan(0.75);
  });

  it('limits the shelter of a cliff to half the wind', async () => {
    const { factors } = await analyzeRasters({ getElevationM: ({ lon }) => (lon > 11 ? 1000 : 0) });

    expect(factors[SECTOR.east]).toBe(0.5);
  });
});

describe('land cover', () => {
  it.each([
    { surface: 'grass', expectedFactor: 0.94 },
    { surface: 'trees', expectedFactor: 0.81 },
    { surface: 'builtUp', expectedFactor: 0.78 },
  ])(
    'gives offshore wind over $surface a factor of $expectedFactor',
    async ({ surface, expectedFactor }) => {
      const { factors } = await analyzeRasters({ getLandCover: createShore(LAND_COVER[surface]) });

      expect(factors[SECTOR.east]).toBe(expectedFactor);
      expect(factors[SECTOR.west]).toBe(1);
    },
  );

  it('lets the wind recover over 1.6 km of water behind a forest', async () => {
    const { factors } = await analyzeRasters({
      getLandCover: createShore(LAND_COVER.trees, 11.02),
    });

    expect(factors[SECTOR.east]).toBe(0.99);
  });

  it('multiplies the effects of a ridge and a forest', async () => {
    const { factors } = await analyzeRasters({
      getElevationM: getRidgeElevationM,
      getLandCover: createShore(LAND_COVER.trees),
    });

    expect(factors[SECTOR.east]).toBeCloseTo(0.57 * 0.81, 1);
  });

  it('uses elevation alone when land cover is missing on one side', async () => {
    const analysis = await analyzeRasters({
      getLandCover: createShore(LAND_COVER.trees),
      landCoverExtent: { north: 54.402 },
    });

    expect(analysis).toMatchObject({ hasLandCover: false, factors: Array(36).fill(1) });
  });
});

describe('missing elevation', () => {
  it('ignores a void that is too small to hide an obstacle', async () => {
    const { factors } = await analyzeRasters({
      getElevationM: ({ lon }) => (lon > 11.03 && lon < 11.032 ? -32768 : 0),
    });

    expect(factors).toEqual(Array(36).fill(1));
  });

  it('computes nothing when a void could hide a mountain', async () => {
    const { status } = await analyzeRasters({
      getElevationM: ({ lon }) => (lon > 11.01 && lon < 11.03 ? -32768 : 0),
    });

    expect(status).toBe('incomplete_elevation');
  });

  it('computes nothing when the raster ends nearby in every direction', async () => {
    const { status } = await analyzeRasters({
      elevationExtent: { west: 10.98, east: 11.01, south: 54.391, north: 54.409 },
    });

    expect(status).toBe('incomplete_elevation');
  });

  it('takes a missing tile as open sea where land cover shows water', async () => {
    const { factors, missingTiles } = await analyzeRasters({
      elevationExtent: { west: 11 },
      getLandCover: createShore(LAND_COVER.grass),
    });

    expect(factors[SECTOR.west]).toBe(1);
    expect(missingTiles.elevation).toEqual([]);
  });

  it('lists the tiles that could show whether a missing tile is open sea', async () => {
    const analysis = await analyzeRasters({ elevationExtent: { west: 11 } });

    expect(analysis).toMatchObject({
      status: 'incomplete_elevation',
      missingTiles: {
        elevation: ['Copernicus_DSM_COG_10_N54_00_E010_00_DEM.tif'],
        landCover: ['ESA_WorldCover_10m_2021_v200_N54E009_Map.tif'],
      },
    });
  });

  it('names tiles west of Greenwich by their south-west corner', async () => {
    const { missingTiles } = await analyzeRasters({ launch: { lat: 38.73, lon: -9.47 } });

    expect(missingTiles).toEqual({
      elevation: ['Copernicus_DSM_COG_10_N38_00_W010_00_DEM.tif'],
      landCover: ['ESA_WorldCover_10m_2021_v200_N36W012_Map.tif'],
    });
  });
});

describe('riding area', () => {
  it('computes nothing on a slope', async () => {
    const { status } = await analyzeRasters({
      getElevationM: ({ lat, lon }) => 10_000 * (lat - 54.35 + lon - 10.9),
      launch: { waterType: 'lake' },
    });

    expect(status).toBe('riding_area_on_land');
  });

  it('computes nothing for a sea spot 10 m above sea level', async () => {
    const { status } = await analyzeRasters({ getElevationM: () => 10 });

    expect(status).toBe('riding_area_on_land');
  });

  it('computes nothing when the seaward bearing points into a forest', async () => {
    const { status } = await analyzeRasters({
      getLandCover: createShore(LAND_COVER.trees),
      launch: { seawardBearingDeg: 90 },
    });

    expect(status).toBe('riding_area_on_land');
  });
});
