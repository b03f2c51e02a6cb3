import { clamp } from 'es-toolkit';
import { getPosition } from 'suncalc';

import type { WeatherLocation } from '../../src/clients/weather-client.ts';
import { convertToDegrees, convertToRadians, normalizeDegrees } from '../../src/domain/angles.ts';
import { DAY_MS } from '../../src/domain/time.ts';
import { findNearestClimate } from './climates.ts';
import { computeNoise } from './noise.ts';
import { interpolateRegime } from './regimes.ts';

/** The simulated true weather of one hour, which each sample model forecasts with its own error. */
export interface SampleConditions {
  windKt: number;
  /** The part of `windKt` that is thermal, which coarse models underestimate. */
  thermalKt: number;
  gustFactor: number;
  dirDeg: number;
  tempC: number;
  cloudCoverPct: number;
  shortwaveWm2: number;
  precipitationMm: number;
  hasThunderstorm: boolean;
}

const DAYS_PER_YEAR = 365.2425;
const WARMEST_DAY_OF_YEAR = 200;
const RAIN_CLOUD_COVER_PCT = 90;

/** Returns 1 at the height of summer and -1 in the depth of winter. */
function computeSeasonIndex(timeMs: number): number {
  return Math.cos((2 * Math.PI * (timeMs / DAY_MS - WARMEST_DAY_OF_YEAR)) / DAYS_PER_YEAR);
}

/** A flat-topped bell curve that is 1 at `centerHour` and 0.37 at `halfWidthHours` from it. */
function computePulse(
  solarHour: number,
  centerHour: number,
  halfWidthHours: number,
  steepness = 4,
): number {
  return Math.exp(-((Math.abs(solarHour - centerHour) / halfWidthHours) ** steepness));
}

function computeResultantDirDeg(winds: { speedKt: number; dirDeg: number }[]): number {
  let east = 0;
  let north = 0;
  for (const { speedKt, dirDeg } of winds) {
    east += speedKt * Math.sin(convertToRadians(dirDeg));
    north += speedKt * Math.cos(convertToRadians(dirDeg));
  }
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)));
}

export function computeSampleConditions(
  location: WeatherLocation,
  timeMs: number,
): SampleConditions {
  const climate = findNearestClimate(location);
  const solarDays = timeMs / DAY_MS + location.lon / 360;
  const solarHour = (solarDays - Math.floor(solarDays)) * 24;
  const regime = interpolateRegime(solarDays + climate.cycleOffsetDays);
  const seasonIndex = computeSeasonIndex(timeMs);
  const getNoise = (seed: number): number => computeNoise(location, timeMs, seed);

  const isThunderstormDay = regime.thunderstormSeason === (seasonIndex > 0 ? 'summer' : 'winter');
  const convection = isThunderstormDay ? computePulse(solarHour, 18, 1.3) : 0;
  const thermalPulse = computePulse(solarHour, 13.8, 3.6 + 0.5 * seasonIndex);
  const thermalKt =
    climate.thermalKt * regime.thermalShare * thermalPulse * (0.94 + 0.06 * seasonIndex);
  // Daytime mixing brings more wind to the surface, and a thermal displaces the synoptic wind.
  const synopticKt =
    regime.synopticKt *
    (0.5 + 0.5 * computePulse(solarHour, regime.peakHour, 5.5, 6)) *
    (1 - regime.thermalShare * thermalPulse);

  const cloudCoverPct = clamp(regime.cloudCoverPct + 15 * getNoise(1) + 80 * convection, 0, 100);
  const sunAltitudeDeg = getPosition(new Date(timeMs), location.lat, location.lon).altitude;
  const clearSkyWm2 = Math.max(0, 980 * Math.sin(convertToRadians(sunAltitudeDeg)));
  const diurnalCycle = Math.cos((2 * Math.PI * (solarHour - 14)) / 24);
  const diurnalRangeC = (location.waterType === 'lake' ? 5 : 3) * (1 - cloudCoverPct / 160);

  return {
    windKt: (synopticKt + thermalKt) * (1 + 0.1 * getNoise(2)) + 5 * convection,
    thermalKt,
    gustFactor: Math.max(regime.gustFactor, 1.65 * convection) + 0.05 * getNoise(3),
    dirDeg: computeResultantDirDeg([
      { speedKt: synopticKt, dirDeg: climate.synopticDirDeg + regime.veerDeg + 10 * getNoise(4) },
      { speedKt: thermalKt, dirDeg: climate.thermalDirDeg },
    ]),
    tempC: climate.annualMeanTempC + 8 * seasonIndex + diurnalRangeC * diurnalCycle + getNoise(5),
    cloudCoverPct,
    // Kasten and Czeplak's attenuation by cloud cover.
    shortwaveWm2: clearSkyWm2 * (1 - 0.75 * (cloudCoverPct / 100) ** 3.4),
    precipitationMm: Math.max(0, cloudCoverPct - RAIN_CLOUD_COVER_PCT) * (0.15 + 0.5 * convection),
    hasThunderstorm: convection > 0.5,
  };
}
