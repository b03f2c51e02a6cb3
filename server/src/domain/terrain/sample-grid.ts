import { mean, range, windowed } from 'es-toolkit';

import { convertToRadians } from '../angles.ts';
import type { WaterType } from '../enums.ts';
import { SECTOR_COUNT } from './sectors.ts';

const METRES_PER_DEGREE = 111_195;
/** Distance from the launch, along the seaward bearing, at which the wind is evaluated. */
const RIDING_AREA_OFFSET_M = 300;
const SEARCH_DISTANCE_M = 5000;
/** The cell size of Copernicus GLO-30. */
const SAMPLE_SPACING_M = 30;
const RAYS_PER_SECTOR = 2;
const RAY_COUNT = SECTOR_COUNT * RAYS_PER_SECTOR;

export interface Position {
  lat: number;
  lon: number;
}

export interface Launch extends Position {
  seawardBearingDeg: number;
  waterType: WaterType;
}

export interface SamplePoint extends Position {
  /** From the riding area. */
  distanceM: number;
}

/** `null` is a missing value. */
export interface TerrainSample extends SamplePoint {
  elevationM: number | null;
  /** ESA WorldCover class. */
  landCoverClass: number | null;
}

/** Samples along one upwind bearing, nearest first. */
export type TerrainRay = readonly TerrainSample[];

export function convertLatitudeSpanToMetres(spanDeg: number): number {
  return spanDeg * METRES_PER_DEGREE;
}

/** Planar approximation, which is accurate to a few metres within `SEARCH_DISTANCE_M`. */
function offsetPosition({ lat, lon }: Position, bearingDeg: number, distanceM: number): Position {
  const bearingRad = convertToRadians(bearingDeg);
  const distanceDeg = distanceM / METRES_PER_DEGREE;
  return {
    lat: lat + distanceDeg * Math.cos(bearingRad),
    lon: lon + (distanceDeg * Math.sin(bearingRad)) / Math.cos(convertToRadians(lat)),
  };
}

/** Returns `RAYS_PER_SECTOR` rays for each sector, clockwise from north around the riding area. */
export function buildSampleGrid(launch: Launch): SamplePoint[][] {
  const ridingArea = offsetPosition(launch, launch.seawardBearingDeg, RIDING_AREA_OFFSET_M);
  const distancesM = range(SAMPLE_SPACING_M, SEARCH_DISTANCE_M, SAMPLE_SPACING_M);

  return range(RAY_COUNT).map((rayIndex) => {
    const bearingDeg = ((rayIndex + 0.5) * 360) / RAY_COUNT;
    return distancesM.map((distanceM) => ({
      distanceM,
      ...offsetPosition(ridingArea, bearingDeg, distanceM),
    }));
  });
}

/** Returns, for each sector, its values together with those of both adjacent sectors. */
export function getCircularWindows(values: readonly number[], valuesPerSector: number): number[][] {
  const wrapped = [
    ...values.slice(-valuesPerSector),
    ...values,
    ...values.slice(0, valuesPerSector),
  ];
  return windowed(wrapped, 3 * valuesPerSector, valuesPerSector);
}

/** Averages over 30° around each sector, because the wind direction fluctuates within an hour. */
export function averageRaysBySector(rayValues: readonly number[]): number[] {
  return getCircularWindows(rayValues, RAYS_PER_SECTOR).map(mean);
}
