import { convertToRadians } from './angles.ts';
import type { Position } from './terrain/sample-grid.ts';

const EARTH_RADIUS_KM = 6371;
export const KM_PER_LATITUDE_DEG = EARTH_RADIUS_KM * convertToRadians(1);

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(convertToRadians(to.lat - from.lat) / 2);
  const lonSine = Math.sin(convertToRadians(to.lon - from.lon) / 2);
  const cosineProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  // Rounding can exceed 1 at the antipode.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
