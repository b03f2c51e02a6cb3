// prettier-ignore
const COMPASS_POINTS = [
  'n', 'nne', 'ne', 'ene', 'e', 'ese', 'se', 'sse',
  's', 'ssw', 'sw', 'wsw', 'w', 'wnw', 'nw', 'nnw',
] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

const POINT_WIDTH_DEG = 360 / COMPASS_POINTS.length;

export function getCompassPoint(directionDeg: number): CompassPoint {
  const index = Math.round(directionDeg / POINT_WIDTH_DEG) % COMPASS_POINTS.length;
  return COMPASS_POINTS.at(index) ?? 'n';
}
