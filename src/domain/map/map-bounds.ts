export interface Position {
  lat: number;
  lon: number;
}

/** In degrees. `west` is greater than `east` when the area crosses the antimeridian. */
export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const KM_PER_LATITUDE_DEG = 111.2;
const MIN_FITTED_SPAN_DEG = 0.2;
/** Leaves room for the markers at the edges. */
const FITTED_SPAN_FACTOR = 1.5;

export const EUROPE_BOUNDS: MapBounds = { south: 33, west: -10, north: 61, east: 34 };

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function getLongitudeSpanDeg({ west, east }: MapBounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: MapBounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrapLongitude(bounds.west + getLongitudeSpanDeg(bounds) / 2),
  };
}

export function createBounds(center: Position, latSpanDeg: number, lonSpanDeg: number): MapBounds {
  const isGlobal = lonSpanDeg >= 360;
  return {
    south: Math.max(center.lat - latSpanDeg / 2, -90),
    west: isGlobal ? -180 : wrapLongitude(center.lon - lonSpanDeg / 2),
    north: Math.min(center.lat + latSpanDeg / 2, 90),
    east: isGlobal ? 180 : wrapLongitude(center.lon + lonSpanDeg / 2),
  };
}

export function convertKmToLatitudeDeg(distanceKm: number): number {
  return distanceKm / KM_PER_LATITUDE_DEG;
}

export function getCircleBounds(center: Position, radiusKm: number): MapBounds {
  const latSpanDeg = 2 * convertKmToLatitudeDeg(radiusKm);
  return createBounds(center, latSpanDeg, latSpanDeg / Math.cos((center.lat * Math.PI) / 180));
}

/** Returns an area that shows all `positions` with a margin, or null when there are none. */
export function getEnclosingBounds(positions: Position[]): MapBounds | null {
  if (positions.length === 0) return null;
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const bounds = {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
  return createBounds(
    getBoundsCenter(bounds),
    Math.max((bounds.north - bounds.south) * FITTED_SPAN_FACTOR, MIN_FITTED_SPAN_DEG),
    Math.max(getLongitudeSpanDeg(bounds) * FITTED_SPAN_FACTOR, MIN_FITTED_SPAN_DEG),
  );
}

export function findNearestPosition<Candidate extends Position>(
  candidates: Candidate[],
  position: Position,
  maxDistanceKm = Infinity,
): Candidate | undefined {
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  const getDistanceKm = ({ lat, lon }: Position): number =>
    KM_PER_LATITUDE_DEG * Math.hypot(lat - position.lat, (lon - position.lon) * longitudeScale);
  return candidates
    .filter((candidate) => getDistanceKm(candidate) <= maxDistanceKm)
    .sort((a, b) => getDistanceKm(a) - getDistanceKm(b))[0];
}
