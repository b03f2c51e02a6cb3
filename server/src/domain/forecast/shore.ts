import { computeAngularDistanceDeg } from '../angles.ts';
import type { ShoreAngle } from './enums.ts';
import type { ForecastSite } from './forecast-site.ts';

/** 0° is wind from the open water and 180° is wind from the land. */
export function computeShoreAngleDeg(dirDeg: number, site: ForecastSite): number {
  return computeAngularDistanceDeg(dirDeg, site.seawardBearingDeg);
}

/** `side_offshore` sets the offshore warning, and `offshore` also makes a window at sea unsafe. */
export function classifyShoreAngle(dirDeg: number | null, site: ForecastSite): ShoreAngle | null {
  if (dirDeg === null) return null;
  const angleDeg = computeShoreAngleDeg(dirDeg, site);
  if (angleDeg >= 135) return 'offshore';
  if (angleDeg >= 120) return 'side_offshore';
  if (angleDeg >= 70) return 'side_shore';
  return angleDeg >= 25 ? 'side_onshore' : 'onshore';
}
