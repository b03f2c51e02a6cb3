import { geoMercator, type GeoProjection } from 'd3-geo';

import type { MapBounds, Position } from '@/domain/map/map-bounds';
import type { MapSize } from '@/services/map-view';

/** `scale` is in points per radian of longitude. */
export interface Camera {
  center: Position;
  scale: number;
}

export interface Point {
  x: number;
  y: number;
}

const MIN_SCALE = 150;
const MAX_SCALE = 300_000;
const MAX_LATITUDE_DEG = 75;

export function createProjection(
  { center, scale }: Camera,
  { width, height }: MapSize,
): GeoProjection {
  return geoMercator()
    .precision(0)
    .center([center.lon, center.lat])
    .scale(scale)
    .translate([width / 2, height / 2]);
}

export function projectPosition(projection: GeoProjection, { lat, lon }: Position): Point {
  const [x, y] = projection([lon, lat]) ?? [0, 0];
  return { x, y };
}

function invertPoint(projection: GeoProjection, { x, y }: Point): Position {
  const [lon, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return { lat, lon };
}

export function fitCamera(
  { south, west, north, east }: MapBounds,
  { width, height }: MapSize,
): Camera {
  const projection = geoMercator().fitSize([width, height], {
    type: 'MultiPoint',
    coordinates: [
      [west, south],
      [east, north],
    ],
  });
  return {
    center: invertPoint(projection, { x: width / 2, y: height / 2 }),
    scale: projection.scale(),
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  const projection = createProjection(camera, { width: 0, height: 0 });
  const { lat, lon } = invertPoint(projection, { x: -offset.x, y: -offset.y });
  return {
    ...camera,
    center: { lat: Math.abs(lat) > MAX_LATITUDE_DEG ? camera.center.lat : lat, lon },
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, scale: Math.min(Math.max(camera.scale * factor, MIN_SCALE), MAX_SCALE) };
}

export function getVisibleBounds(camera: Camera, size: MapSize): MapBounds {
  const projection = createProjection(camera, size);
  const { lat: north, lon: west } = invertPoint(projection, { x: 0, y: 0 });
  const { lat: south, lon: east } = invertPoint(projection, { x: size.width, y: size.height });
  return { south, west, north, east };
}
