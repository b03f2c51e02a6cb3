import { clamp } from 'es-toolkit';
import { getPosition } from 'suncalc';

import { convertToRadians } from '../angles.ts';
import type { BlendedHour } from '../forecast/blend.ts';
import { HOUR_MS } from '../time.ts';

/** Slopes warm up after the sun reaches them, so thermal wind peaks after noon. */
const HEATING_LAG_MS = 2 * HOUR_MS;
const ZENITH_SHORTWAVE_WM2 = 900;
/** Below this sine of the elevation, the ratio of radiation to its clear-sky value is noise. */
const MIN_CLEAR_SKY_ELEVATION_SINE = 0.15;
const FULL_DAYLIGHT_ELEVATION_SINE = 0.25;
const DEFAULT_CLEAR_SKY_INDEX = 0.75;

export interface SolarForcing {
  /** Lagged insolation relative to a clear sky with the sun at the zenith, in `[0, 1]`. */
  heating: number;
  /** 0 at night and 1 by day, with a ramp in the morning and in the evening. */
  daylight: number;
}

/** Returns the mean solar time at the midpoint of the hour that starts at `timeMs`. */
export function getSolarHour(timeMs: number, lon: number): number {
  return (timeMs / HOUR_MS + 0.5 + lon / 15) % 24;
}

function estimateClearSkyIndex(hour: BlendedHour, elevationSine: number): number {
  if (hour.shortwaveWm2 !== null && elevationSine >= MIN_CLEAR_SKY_ELEVATION_SINE) {
    return clamp(hour.shortwaveWm2 / (ZENITH_SHORTWAVE_WM2 * elevationSine), 0, 1);
  }
  // Kasten–Czeplak cloud model.
  if (hour.cloudCoverPct !== null) return 1 - 0.75 * (hour.cloudCoverPct / 100) ** 3.4;
  return DEFAULT_CLEAR_SKY_INDEX;
}

export function computeSolarForcing(
  hour: BlendedHour,
  { lat, lon }: { lat: number; lon: number },
): SolarForcing {
  const getElevationSine = (timeMs: number): number =>
    Math.max(0, Math.sin(convertToRadians(getPosition(new Date(timeMs), lat, lon).altitude)));
  const midpointMs = hour.timeMs + HOUR_MS / 2;
  const currentSine = getElevationSine(midpointMs);
  const laggedSine = getElevationSine(midpointMs - HEATING_LAG_MS);
  return {
    heating: laggedSine * estimateClearSkyIndex(hour, currentSine),
    daylight: Math.min(1, Math.max(currentSine, laggedSine) / FULL_DAYLIGHT_ELEVATION_SINE),
  };
}
