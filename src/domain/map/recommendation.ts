import { getForecastStatus } from '../forecast/forecast-status';
import { getEpochMs } from '../time/time';
import { convertKmToLatitudeDeg, type MapBounds } from './map-bounds';

export const RADIUS_OPTIONS_KM = [25, 50, 100, 250, 500];
export const DEFAULT_RADIUS_KM = 100;

/** Returns the radius option whose circle comes closest to the height of `bounds`. */
export function findMatchingRadiusKm({ south, north }: MapBounds): number {
  const computeMismatch = (radiusKm: number): number =>
    Math.abs(Math.log((north - south) / (2 * convertKmToLatitudeDeg(radiusKm))));
  return RADIUS_OPTIONS_KM.reduce((bestKm, radiusKm) =>
    computeMismatch(radiusKm) < computeMismatch(bestKm) ? radiusKm : bestKm,
  );
}

/** A cached recommendation is stale once its window ends or its forecast expires. */
export function isRecommendationCurrent(
  { window, updatedAt }: { window: { end: string }; updatedAt: string },
  nowMs: number,
): boolean {
  return getEpochMs(window.end) > nowMs && getForecastStatus(updatedAt, nowMs) === 'current';
}
